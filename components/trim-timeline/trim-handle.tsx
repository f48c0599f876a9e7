import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { mergeClassNames } from '@/components/ui';
import { getLastKeptMs, snapToFrame } from '@/lib/export-job/frame-time';
import { clamp } from '@/lib/math';

import { getAdjustableProps, type AdjustableTime } from './adjustable-time';
import { FILMSTRIP_HEIGHT } from './filmstrip';
import { createHorizontalPan } from './scrub-gesture';

export const HANDLE_WIDTH = 16;
const TOUCH_WIDTH = 44;
const TOUCH_PADDING = (TOUCH_WIDTH - HANDLE_WIDTH) / 2;

interface TrimHandleProps extends AdjustableTime {
  edge: 'start' | 'end';
  /** Follows the finger; `valueMs` catches up when it lifts. */
  positionMs: SharedValue<number>;
  pointsPerMs: number;
  frameDurationMs: number;
  /** A worklet, called when the handle reaches another frame. */
  onDrag(atMs: number): void;
}

export function TrimHandle({ edge, positionMs, pointsPerMs, frameDurationMs, onDrag, ...time }: TrimHandleProps) {
  const { minMs, maxMs, onChange } = time;
  const dragOriginMs = useSharedValue(0);
  const pan = createHorizontalPan()
    .onStart(() => {
      'worklet';
      dragOriginMs.set(positionMs.get());
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      const atMs = clamp(snapToFrame(dragOriginMs.get() + translationX / pointsPerMs, frameDurationMs), minMs, maxMs);
      if (atMs === positionMs.get()) return;
      positionMs.set(atMs);
      onDrag(edge === 'start' ? atMs : getLastKeptMs(atMs));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onChange, positionMs.get());
    });
  // The filmstrip is inset by one handle, and each handle sits outside the range.
  const offset = (edge === 'start' ? 0 : HANDLE_WIDTH) - TOUCH_PADDING;
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: positionMs.get() * pointsPerMs + offset }] }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        {...getAdjustableProps(time)}
        style={[{ position: 'absolute', width: TOUCH_WIDTH, alignItems: 'center' }, style]}
      >
        <View
          className={mergeClassNames(
            'items-center justify-center bg-accent',
            edge === 'start' ? 'rounded-l-[10px]' : 'rounded-r-[10px]',
          )}
          style={{ width: HANDLE_WIDTH, height: FILMSTRIP_HEIGHT }}
        >
          <View className="h-4 w-[3px] rounded-full bg-onAccent" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
