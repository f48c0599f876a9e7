import { Image } from 'expo-image';
import { View } from 'react-native';

import type { PresentationPhoto } from '@/db/schema';
import { useServices } from '@/hooks/use-services';
import { getCoverRect } from '@/lib/presentation/photo';

/** Crops `photo` around its focal point, as the PDF does. */
export function CroppedPhoto({ photo, width, height }: { photo: PresentationPhoto; width: number; height: number }) {
  const { files } = useServices();
  const { left, top, ...size } = getCoverRect(photo, width, height);
  return (
    <View className="overflow-hidden rounded-xl bg-surfaceMuted" style={{ width, height, direction: 'ltr' }}>
      <Image
        accessibilityLabel=""
        source={files.getUri(photo.path)}
        style={{ ...size, transform: [{ translateX: left }, { translateY: top }] }}
      />
    </View>
  );
}
