import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useI18n } from '@/hooks/use-i18n';
import type { TrimRange } from '@/lib/export-job/draft-edits';
import { getLastKeptMs, snapToFrame } from '@/lib/export-job/frame-time';
import { clamp } from '@/lib/math';

import type { AdjustableTime } from './adjustable-time';
import { Filmstrip, FILMSTRIP_HEIGHT } from './filmstrip';
import { RangeOverlay } from './range-overlay';
import { createScrubGesture } from './scrub-gesture';
import { HANDLE_WIDTH, TrimHandle } from './trim-handle';

const MIN_TRIMMED_DURATION_MS = 500;
const PLAYHEAD_OVERHANG = 6;

export interface TrimProps {
  durationMs: number;
  frameDurationMs: number;
  range: TrimRange;
  /** Called when a handle is released, never during a drag. */
  onRangeChange(range: TrimRange): void;
  /** Called for each frame that a drag reaches. It should seek the player and set no React state. */
  onSeek(atMs: number): void;
}

/** Returns the two ends of the range with their limits, for the handles and the frame steppers. */
export function useTrimEdges({ durationMs, range, onRangeChange, onSeek }: TrimProps) {
  const { t } = useI18n();
  const start: AdjustableTime = {
    label: t('exporting.trim.start'),
    valueMs: range.trimInMs,
    minMs: 0,
    maxMs: Math.max(0, range.trimOutMs - MIN_TRIMMED_DURATION_MS),
    onChange(trimInMs) {
      onRangeChange({ trimInMs, trimOutMs: range.trimOutMs });
      onSeek(trimInMs);
    },
  };
  const end: AdjustableTime = {
    label: t('exporting.trim.end'),
    valueMs: range.trimOutMs,
    minMs: Math.min(durationMs, range.trimInMs + MIN_TRIMMED_DURATION_MS),
    maxMs: durationMs,
    onChange(trimOutMs) {
      onRangeChange({ trimInMs: range.trimInMs, trimOutMs });
      onSeek(getLastKeptMs(trimOutMs));
    },
  };
  return { start, end };
}

/** A filmstrip with trim handles and a playhead. A drag runs on the UI thread and causes no React render. */
export function TrimTimeline({
  uri,
  playheadMs,
  ...props
}: TrimProps & { uri: string; playheadMs: SharedValue<number> }) {
  const { durationMs, frameDurationMs, range, onSeek } = props;
  const edges = useTrimEdges(props);
  const [trackWidth, setTrackWidth] = useState(0);
  const pointsPerMs = trackWidth / durationMs;
  const startMs = useSharedValue(range.trimInMs);
  const endMs = useSharedValue(range.trimOutMs);
  useEffect(() => startMs.set(range.trimInMs), [startMs, range.trimInMs]);
  useEffect(() => endMs.set(range.trimOutMs), [endMs, range.trimOutMs]);

  function movePlayhead(atMs: number) {
    'worklet';
    if (atMs === playheadMs.get()) return;
    playheadMs.set(atMs);
    scheduleOnRN(onSeek, atMs);
  }
  const scrubGesture = createScrubGesture((x) => {
    'worklet';
    movePlayhead(clamp(snapToFrame(x / pointsPerMs, frameDurationMs), startMs.get(), getLastKeptMs(endMs.get())));
  });
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: HANDLE_WIDTH + playheadMs.get() * pointsPerMs - 1.5 }],
  }));
  const handleProps = { pointsPerMs, frameDurationMs, onDrag: movePlayhead };

  return (
    <View style={{ direction: 'ltr', marginVertical: PLAYHEAD_OVERHANG }}>
      <GestureDetector gesture={scrubGesture}>
        <View
          collapsable={false}
          style={{ marginHorizontal: HANDLE_WIDTH }}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        >
          <Filmstrip uri={uri} startMs={0} endMs={durationMs} />
          <RangeOverlay startMs={startMs} endMs={endMs} pointsPerMs={pointsPerMs} />
        </View>
      </GestureDetector>
      <TrimHandle edge="start" positionMs={startMs} {...edges.start} {...handleProps} />
      <TrimHandle edge="end" positionMs={endMs} {...edges.end} {...handleProps} />
      <Animated.View style={[{ position: 'absolute', top: -PLAYHEAD_OVERHANG, pointerEvents: 'none' }, playheadStyle]}>
        <View className="w-[3px] rounded-full bg-text" style={{ height: FILMSTRIP_HEIGHT + 2 * PLAYHEAD_OVERHANG }} />
      </Animated.View>
    </View>
  );
}
