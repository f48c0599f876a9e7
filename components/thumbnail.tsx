import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, mergeClassNames, type IconName } from '@/components/ui';
import { useServices } from '@/hooks/use-services';

/** A face is in the upper part of a portrait picture, so a crop removes more from the bottom. */
export const FACE_POSITION = { top: '35%', left: '50%' } as const;

interface ThumbnailProps extends Pick<ViewProps, 'className' | 'style' | 'children'> {
  /** The stored image's path. Null shows `fallbackIcon`. */
  path: string | null;
  fallbackIcon?: IconName;
}

/** A stored image, cropped to fill the size that `className` gives. Children lie on top of it. */
export function Thumbnail({ path, fallbackIcon = 'film-outline', className, style, children }: ThumbnailProps) {
  const { files } = useServices();
  return (
    <View
      className={mergeClassNames('items-center justify-center overflow-hidden rounded-xl bg-surfaceMuted', className)}
      style={style}
    >
      {path ? (
        <Image
          accessibilityLabel=""
          source={files.getUri(path)}
          recyclingKey={path}
          contentFit="cover"
          contentPosition={FACE_POSITION}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} size={22} color="textMuted" />
      )}
      {children}
    </View>
  );
}
