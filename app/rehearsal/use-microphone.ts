import { useEffect, useEffectEvent, useState } from 'react';

import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useServices } from '@/hooks/use-services';

import { createMicrophoneMonitor, type LevelListener, type MicrophoneMonitor } from './microphone-monitor';

/** Keeps the microphone open while `isListening`. A failure to open it is shown, then `onFailure` runs. */
export function useMicrophone(isListening: boolean, onFailure: () => void): MicrophoneMonitor {
  const { microphone } = useServices();
  const reportError = useErrorReporter();
  const [monitor] = useState(() => createMicrophoneMonitor(microphone));
  const handleFailure = useEffectEvent((error: unknown) => {
    reportError(error);
    onFailure();
  });
  useEffect(() => {
    if (!isListening) return;
    monitor.start().catch((error) => handleFailure(error));
    return () => void monitor.stop().catch(console.warn);
  }, [monitor, isListening]);
  return monitor;
}

/** Calls `onLevel` about ten times a second while the microphone is open. */
export function useLevelListener(monitor: MicrophoneMonitor, onLevel: LevelListener): void {
  const handleLevel = useEffectEvent(onLevel);
  useEffect(() => monitor.subscribe((levelDb, chunk) => handleLevel(levelDb, chunk)), [monitor]);
}
