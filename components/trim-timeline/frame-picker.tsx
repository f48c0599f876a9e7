import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { snapToFrame } from '@/lib/export-job/frame-time';
import { clamp } from '@/lib/math';

import { getAdjustableProps, type AdjustableTime } from './adjustable-time';
import { Filmstrip, FILMSTRIP_HEIGHT } from './filmstrip';
import { createScrubGesture } from './scrub-gesture';
import { VideoFrame } from './video-frame';

const THUMB_SIZE = FILMSTRIP_HEIGHT + 8;

/** A filmstrip on which a tap or a drag chooses one frame. `onChange` is called when the finger lifts. */
export function FramePicker({
  uri,
  frameDurationMs,
  ...time
}: AdjustableTime & { uri: string; frameDurationMs: number }) {
  const { valueMs, minMs, maxMs, onChange } = time;
  const [width, setWidth] = useState(0);
  const pointsPerMs = Math.max(1, width - THUMB_SIZE) / Math.max(1, maxMs - minMs);
  const positionMs = useSharedValue(valueMs);
  useEffect(() => positionMs.set(valueMs), [positionMs, valueMs]);

  const gesture = createScrubGesture(
    (x) => {
      'worklet';
      positionMs.set(clamp(snapToFrame(minMs + (x - THUMB_SIZE / 2) / pointsPerMs, frameDurationMs), minMs, maxMs));
    },
    () => {
      'worklet';
      scheduleOnRN(onChange, positionMs.get());
    },
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (positionMs.get() - minMs) * pointsPerMs }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(time)}
        collapsable={false}
        style={{ direction: 'ltr', height: THUMB_SIZE, justifyContent: 'center' }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View className="pointer-events-none opacity-60">
          <Filmstrip uri={uri} startMs={minMs} endMs={maxMs} />
        </View>
        <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, thumbStyle]}>
          <View
            className="overflow-hidden rounded-[14px] border-[3px] border-accent bg-surfaceMuted"
            style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
          >
            <VideoFrame uri={uri} atMs={valueMs} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
