import { CancelledError, throwIfCancelled } from '@/lib/user-error';
import { SECOND_MS } from '@/shared/units';

/** Calls `onTick` once a second, from `durationSec` down to 1. Rejects with CancelledError once `signal` aborts. */
export function runCountdown(durationSec: number, signal: AbortSignal, onTick: (secondsLeft: number) => void) {
  return new Promise<void>((resolve, reject) => {
    throwIfCancelled(signal);
    let secondsLeft = durationSec;
    onTick(secondsLeft);
    const timer = setInterval(() => {
      secondsLeft -= 1;
      if (secondsLeft > 0) return onTick(secondsLeft);
      clearInterval(timer);
      resolve();
    }, SECOND_MS);
    signal.addEventListener('abort', () => {
      clearInterval(timer);
      reject(new CancelledError());
    });
  });
}
