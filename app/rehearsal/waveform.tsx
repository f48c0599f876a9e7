import { useState } from 'react';
import { View } from 'react-native';

import { getMeterFraction } from '@/lib/rehearsal/silence-detector';

import type { MicrophoneMonitor } from './microphone-monitor';
import { useLevelListener } from './use-microphone';

const BAR_COUNT = 34;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

/** Draws the last seconds of the microphone's level. It holds that state itself, so a chunk renders nothing else. */
export function Waveform({ monitor }: { monitor: MicrophoneMonitor }) {
  const [fractions, setFractions] = useState<number[]>([]);
  useLevelListener(monitor, (levelDb) =>
    setFractions((previous) => [...previous, getMeterFraction(levelDb)].slice(-BAR_COUNT)),
  );
  return (
    <View
      aria-hidden
      style={{ direction: 'ltr' }}
      className="h-7 max-w-52 flex-1 flex-row items-center justify-between"
    >
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <View
          key={index}
          className={`w-[3px] rounded-full ${index < fractions.length ? 'bg-accent' : 'bg-accent/25'}`}
          style={{ height: MIN_BAR_HEIGHT + (fractions[index] ?? 0) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}
