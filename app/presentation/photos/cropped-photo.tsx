import { Image } from 'expo-image';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/ui';
import type { PresentationPhoto } from '@/db/schema';
import { useServices } from '@/hooks/use-services';
import { getCoverRect } from '@/lib/presentation/photo';

interface CroppedPhotoProps {
  photo: PresentationPhoto;
  width: number;
  height: number;
  className?: string;
}

/** Crops `photo` around its focal point, as the PDF does. */
export function CroppedPhoto({ photo, width, height, className }: CroppedPhotoProps) {
  const { files } = useServices();
  const { left, top, ...size } = getCoverRect(photo, width, height);
  return (
    <View
      className={mergeClassNames('overflow-hidden bg-surfaceMuted', className)}
      style={{ width, height, direction: 'ltr' }}
    >
      <Image
        accessibilityLabel=""
        source={files.getUri(photo.path)}
        style={{ ...size, transform: [{ translateX: left }, { translateY: top }] }}
      />
    </View>
  );
}
