import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, mergeClassNames } from '@/components/ui';

/** The same position as in the public page's crop of the cover. */
const CONTENT_POSITION = { top: '25%', left: '50%' } as const;

export const PORTRAIT_SIZE = { width: 4, height: 5 };
export const PORTRAIT_RATIO = PORTRAIT_SIZE.width / PORTRAIT_SIZE.height;

interface ProfilePhotoProps extends Pick<ViewProps, 'className' | 'children'>, Pick<ImageProps, 'onLoad'> {
  uri: string | undefined;
  aspectRatio?: number;
}

/** A local or hosted photo. An icon shows while the image is unavailable. */
export function ProfilePhoto({ uri, aspectRatio = PORTRAIT_RATIO, className, onLoad, children }: ProfilePhotoProps) {
  return (
    <View
      style={{ aspectRatio }}
      className={mergeClassNames('w-full items-center justify-center overflow-hidden bg-surfaceMuted', className)}
    >
      <Icon name="image-outline" size={24} color="textMuted" />
      {/* No disk cache, so that no copy outlasts the account. */}
      <Image
        accessibilityLabel=""
        source={uri}
        onLoad={onLoad}
        cachePolicy="memory"
        contentPosition={CONTENT_POSITION}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
