import { useEffect, useEffectEvent, useState } from 'react';

import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useServices } from '@/hooks/use-services';
import { measureLevels, MIN_LEVEL_DB, type Levels } from '@/lib/audio/levels';
import { MIC_CHECK_DURATION_MS, summarizeMicCheck, type MicCheckResult } from '@/lib/coach/mic-check';

const INITIAL_READING = { levelDb: MIN_LEVEL_DB, elapsedMs: 0 };

/** Measures the microphone's levels for a few seconds after `start`. It keeps no audio. */
export function useMicCheck(onResult: (result: MicCheckResult) => void) {
  const { microphone } = useServices();
  const handleError = useEffectEvent(useErrorReporter());
  const handleResult = useEffectEvent(onResult);
  const [isRunning, setIsRunning] = useState(false);
  const [reading, setReading] = useState(INITIAL_READING);

  useEffect(() => {
    if (!isRunning) return;
    const startedAtMs = Date.now();
    const chunkLevels: Levels[] = [];
    const listening = microphone.listen(({ samples }) => {
      const levels = measureLevels(samples);
      chunkLevels.push(levels);
      setReading({ levelDb: levels.peakDb, elapsedMs: Date.now() - startedAtMs });
    });
    listening.catch((error: unknown) => {
      setIsRunning(false);
      handleError(error);
    });
    const timer = setTimeout(() => {
      setIsRunning(false);
      handleResult(summarizeMicCheck(chunkLevels));
    }, MIC_CHECK_DURATION_MS);
    return () => {
      clearTimeout(timer);
      listening.then((stopListening) => stopListening()).catch(console.warn);
    };
  }, [isRunning, microphone]);

  return {
    isRunning,
    ...reading,
    start() {
      setReading(INITIAL_READING);
      setIsRunning(true);
    },
  };
}
