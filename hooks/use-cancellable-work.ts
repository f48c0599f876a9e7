import { useEffect, useRef, useState } from 'react';

import { CancelledError } from '@/lib/user-error';
import type { Services } from '@/services/services';

import { useLocalMutation } from './use-local-data';
import { useScreenAwake } from './use-screen-awake';

export interface WorkControls {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface WorkProgressState {
  percent: number;
  /** Null until enough of the work has run to tell. */
  remainingMs: number | null;
}

const INITIAL_PROGRESS: WorkProgressState = { percent: 0, remainingMs: null };
const MIN_FRACTION_FOR_ESTIMATE = 0.03;

/** Runs one long job with the screen awake. Unmounting cancels it. The caller shows `error`. */
export function useCancellableWork<Input, Result>(
  work: (services: Services, input: Input, controls: WorkControls) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) {
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  function startWork(services: Services, input: Input): Promise<Result> {
    const startMs = Date.now();
    function onProgress(fraction: number) {
      const percent = Math.floor(fraction * 100);
      const remainingMs =
        fraction < MIN_FRACTION_FOR_ESTIMATE ? null : ((Date.now() - startMs) * (1 - fraction)) / fraction;
      setProgress((current) => (current.percent === percent ? current : { percent, remainingMs }));
    }
    controllerRef.current = new AbortController();
    setProgress(INITIAL_PROGRESS);
    return work(services, input, { signal: controllerRef.current.signal, onProgress });
  }

  const { mutate, reset, isPending, error, data } = useLocalMutation(startWork, { onSuccess, showsErrorInline: true });
  useScreenAwake(isPending);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    start: mutate,
    reset,
    cancel: () => controllerRef.current?.abort(),
    isRunning: isPending,
    progress,
    result: data,
    error: error instanceof CancelledError ? null : error,
  };
}
