import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns the playhead's time as React state, which changes only when the playhead enters another `stepMs`. */
export function usePlayheadTime(playheadMs: SharedValue<number>, stepMs: number): number {
  const [atMs, setAtMs] = useState(() => playheadMs.get());
  useAnimatedReaction(
    () => Math.floor(playheadMs.get() / stepMs),
    (stepIndex, previousStepIndex) => {
      if (stepIndex !== previousStepIndex) scheduleOnRN(setAtMs, playheadMs.get());
    },
  );
  return atMs;
}
