import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlayheadTime } from '@/app/editor/use-playhead-time';
import { createHorizontalPan, HANDLE_WIDTH } from '@/components/trim-timeline';
import { SCREEN_MARGIN } from '@/constants/design-tokens';
import { getLastKeptMs } from '@/lib/export-job/frame-time';
import { clamp } from '@/lib/math';
import { getCueBounds, updateCue, type TimeRange } from '@/lib/subtitles/cue-edits';

import { CUE_HEIGHT, CueBlock } from './cue-block';
import type { TrackProps } from './use-subtitle-track';

const MIN_POINTS_PER_MS = 0.06;
/** The lane is at least this many times as long as the filmstrip, so that a drag always scrolls it. */
const MIN_MAGNIFICATION = 1.5;
const WINDOW_STEP_MS = 2000;
/** Further than a cue needs to start its own drag, which therefore wins. */
const SCRUB_THRESHOLD = 12;
const FILMSTRIP_INSET = SCREEN_MARGIN + HANDLE_WIDTH;

/**
 * The cues, magnified around the playhead: the lane scrolls so that the filmstrip's playhead is true for it too.
 * Only the cues near the playhead are mounted.
 */
export function CueLane({ editor, track, onEditCue }: TrackProps & { onEditCue(): void }) {
  const { playheadMs, seekTo } = editor;
  const { durationMs } = editor.source;
  const { trimInMs, trimOutMs } = editor.content;
  const { cues, currentIndex } = track;
  const [width, setWidth] = useState(0);
  const filmstripPointsPerMs = Math.max(0, width - 2 * FILMSTRIP_INSET) / durationMs;
  const pointsPerMs = Math.max(MIN_POINTS_PER_MS, filmstripPointsPerMs * MIN_MAGNIFICATION);
  const scrollPointsPerMs = pointsPerMs - filmstripPointsPerMs;
  const centerMs = usePlayheadTime(playheadMs, WINDOW_STEP_MS);
  const radiusMs = width / pointsPerMs + WINDOW_STEP_MS;

  const dragOriginMs = useSharedValue(0);
  const scrub = createHorizontalPan()
    .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .onStart(() => {
      'worklet';
      dragOriginMs.set(playheadMs.get());
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      const atMs = clamp(dragOriginMs.get() - translationX / scrollPointsPerMs, trimInMs, getLastKeptMs(trimOutMs));
      playheadMs.set(atMs);
      scheduleOnRN(seekTo, atMs);
    });
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: FILMSTRIP_INSET - playheadMs.get() * scrollPointsPerMs }],
  }));
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: FILMSTRIP_INSET + playheadMs.get() * filmstripPointsPerMs - 1.5 }],
  }));

  function retimeCurrentCue(range: TimeRange) {
    track.setCues(updateCue(cues, currentIndex, range));
    track.selectTime(clamp(playheadMs.get(), range.startMs, range.endMs - 1));
  }

  return (
    <GestureDetector gesture={scrub}>
      <View
        collapsable={false}
        className="-mx-4"
        style={{ direction: 'ltr', height: CUE_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View className="flex-1 overflow-hidden">
          <Animated.View style={[{ width: durationMs * pointsPerMs, height: CUE_HEIGHT }, scrollStyle]}>
            {cues.map(
              (cue, index) =>
                cue.endMs > centerMs - radiusMs &&
                cue.startMs < Math.min(durationMs, centerMs + radiusMs) && (
                  <CueBlock
                    key={index}
                    cue={cue}
                    isCurrent={index === currentIndex}
                    bounds={getCueBounds(cues, index, durationMs)}
                    pointsPerMs={pointsPerMs}
                    onPress={index === currentIndex ? onEditCue : () => track.selectTime(cue.startMs)}
                    onRetime={retimeCurrentCue}
                  />
                ),
            )}
          </Animated.View>
        </View>
        <Animated.View style={[{ position: 'absolute', top: -12, bottom: -4, pointerEvents: 'none' }, playheadStyle]}>
          <View className="w-[3px] flex-1 rounded-full bg-text" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
