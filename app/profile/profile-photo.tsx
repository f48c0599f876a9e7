import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, mergeClassNames } from '@/components/ui';

/** The same crop as on the public page. */
const CONTENT_POSITION = { top: '25%', left: '50%' } as const;

interface ProfilePhotoProps extends Pick<ViewProps, 'className' | 'children'>, Pick<ImageProps, 'onLoad'> {
  uri: string | undefined;
}

/** A local or hosted photo at 4:5. An icon shows while the image is unavailable. */
export function ProfilePhoto({ uri, className, onLoad, children }: ProfilePhotoProps) {
  return (
    <View
      className={mergeClassNames(
        'aspect-[4/5] w-full items-center justify-center overflow-hidden bg-surfaceMuted',
        className,
      )}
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
