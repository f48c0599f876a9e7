import { Image } from 'expo-image';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/lib/export/crop';
import { getCaptionRect, SAFE_ZONES } from '@/lib/export/safe-zone';
import { clamp } from '@/lib/math';
import type { CaptionImage } from '@/lib/media/media-types';
import type { Ratio } from '@/shared/ratio';

const MIN_TOUCH_HEIGHT = 44;

export function SafeZoneOverlay({ ratio, frame }: { ratio: Ratio; frame: Size }) {
  const { x, y, width, height } = SAFE_ZONES[ratio];
  return (
    <View
      className="pointer-events-none absolute rounded border border-dashed border-onScrim/80"
      style={{
        left: x * frame.width,
        top: y * frame.height,
        width: width * frame.width,
        height: height * frame.height,
      }}
    />
  );
}

interface CaptionOverlayProps {
  image: CaptionImage;
  text: string;
  ratio: Ratio;
  frame: Size;
  positionY: number;
  isDraggable: boolean;
  onMove(positionY: number): void;
}

/** Draws the engine's caption image where the export draws it. A drag moves it inside the safe zone. */
export function CaptionOverlay({ image, text, ratio, frame, positionY, isDraggable, onMove }: CaptionOverlayProps) {
  // A worklet copies what it captures, and `image` holds a whole PNG.
  const size = { width: image.width, height: image.height };
  const height = size.height * frame.height;
  const touchPadding = Math.max(0, (MIN_TOUCH_HEIGHT - height) / 2);
  const travelPoints = Math.max(1, (SAFE_ZONES[ratio].height - size.height) * frame.height);
  const draggedY = useSharedValue(positionY);
  useEffect(() => draggedY.set(positionY), [draggedY, positionY]);

  const pan = Gesture.Pan()
    .enabled(isDraggable)
    .minDistance(2)
    .onUpdate(({ translationY }) => {
      'worklet';
      draggedY.set(clamp(positionY + translationY / travelPoints, 0, 1));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onMove, draggedY.get());
    });
  const style = useAnimatedStyle(() => {
    const { x, y } = getCaptionRect(size, ratio, draggedY.get());
    return { transform: [{ translateX: x * frame.width }, { translateY: y * frame.height - touchPadding }] };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[{ position: 'absolute', paddingVertical: touchPadding }, style]}>
        <View className="pointer-events-none">
          <Image
            accessibilityLabel={text}
            source={image.uri}
            contentFit="fill"
            style={{ width: size.width * frame.width, height }}
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
