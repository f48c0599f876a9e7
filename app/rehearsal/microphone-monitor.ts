import { measureLevels } from '@/lib/audio/levels';
import type { Microphone, PcmChunk } from '@/services/voice/types';

export type LevelListener = (levelDb: number, chunk: PcmChunk) => void;

/** Shares one microphone stream among listeners. Starts and stops run in order, so the stream never opens twice. */
export function createMicrophoneMonitor(microphone: Microphone) {
  const listeners = new Set<LevelListener>();
  let shouldListen = false;
  let stopStream: (() => Promise<void>) | null = null;
  let lastChange: Promise<unknown> = Promise.resolve();

  function publishChunk(chunk: PcmChunk) {
    if (!shouldListen) return;
    const { rmsDb } = measureLevels(chunk.samples);
    for (const listener of [...listeners]) listener(rmsDb, chunk);
  }

  async function applyChange() {
    if (shouldListen && !stopStream) {
      try {
        stopStream = await microphone.listen(publishChunk);
      } catch (error) {
        // A start that is already queued would ask for the denied permission again.
        shouldListen = false;
        throw error;
      }
    } else if (!shouldListen && stopStream) {
      const stop = stopStream;
      stopStream = null;
      await stop();
    }
  }

  function setListening(isListening: boolean): Promise<void> {
    shouldListen = isListening;
    const change = lastChange.then(applyChange);
    lastChange = Promise.allSettled([change]);
    return change;
  }

  return {
    start: () => setListening(true),
    stop: () => setListening(false),
    subscribe(listener: LevelListener): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type MicrophoneMonitor = ReturnType<typeof createMicrophoneMonitor>;
