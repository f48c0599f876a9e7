import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Crop } from '@/lib/draft/draft';
import { getCropRect, getPictureRect, type Size } from '@/lib/export/crop';
import { ASPECT_RATIOS, type Ratio } from '@/shared/ratio';

interface CropPreviewProps {
  /** The take's upright display size. */
  source: Size;
  crop: Crop;
  ratio: Ratio;
  /** Source time. A shared value moves a keyframed crop without a React render. */
  atMs: number | SharedValue<number>;
  /** The frame's width in points. Its height follows from `ratio`. */
  width: number;
  /** The whole source picture: an image or a video view that fills its parent. */
  picture: ReactNode;
  /** Drawn over the frame, such as a caption. */
  children?: ReactNode;
}

/** Shows what the export of `ratio` shows, through the crop function that the export uses. */
export function CropPreview({ source, crop, ratio, atMs, width, picture, children }: CropPreviewProps) {
  const frame = { width, height: width / ASPECT_RATIOS[ratio] };
  // A worklet copies what it captures, and `source` may be a whole take.
  const sourceSize = { width: source.width, height: source.height };
  const pictureRect = getPictureRect(getCropRect(crop, sourceSize, ratio, 0), frame);
  const offsetStyle = useAnimatedStyle(() => {
    const cropRect = getCropRect(crop, sourceSize, ratio, typeof atMs === 'number' ? atMs : atMs.get());
    const { x, y } = getPictureRect(cropRect, frame);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <View className="overflow-hidden bg-scrim" style={{ ...frame, direction: 'ltr' }}>
      <Animated.View
        style={[{ position: 'absolute', width: pictureRect.width, height: pictureRect.height }, offsetStyle]}
      >
        {picture}
      </Animated.View>
      {children}
    </View>
  );
}
