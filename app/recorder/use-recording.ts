import { useEffect, useRef, useState, type RefObject } from 'react';

import type { Take } from '@/db/schema';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useServices } from '@/hooks/use-services';
import { createId } from '@/lib/id';
import { runCountdown } from '@/lib/recorder/countdown';
import { computeRecordingLimits, type RecordingLimits } from '@/lib/recorder/recording-limits';
import type { Camera } from '@/services/capture/types';

import {
  getPendingVideoPath,
  writePendingDetails,
  type PendingRecording,
  type RecordingDetails,
} from './pending-recordings';
import { useRecorderSettings } from './use-recorder-settings';
import { useSaveRecording } from './use-save-recording';
import type { TakeReader } from './use-take-reader';

export type RecordingState =
  | { phase: 'idle' }
  | { phase: 'countdown'; secondsLeft: number }
  | { phase: 'recording'; startedAtMs: number }
  | { phase: 'saving' }
  | { phase: 'saveFailed'; error: unknown; retry(): void }
  | { phase: 'review'; take: Take; wasInterrupted: boolean };

interface RecordingOptions {
  projectId: string;
  cameraRef: RefObject<Camera | null>;
  reader: TakeReader;
  details: RecordingDetails;
}

/** One take from the tap to the end of its file. */
interface Attempt {
  countdown: AbortController;
  isStoppedByUser: boolean;
}

/** Runs a take: the countdown, the recording and the save. Whatever ends a recording, what it holds is saved. */
export function useRecording({ projectId, cameraRef, reader, details }: RecordingOptions) {
  const { audioOutput, capture, files } = useServices();
  const reportError = useErrorReporter();
  const saveRecording = useSaveRecording();
  const countdownSec = useRecorderSettings((settings) => settings.countdownSec);
  const [state, setState] = useState<RecordingState>({ phase: 'idle' });
  const attemptRef = useRef<Attempt>(null);

  async function save(recording: PendingRecording, wasInterrupted: boolean): Promise<void> {
    setState({ phase: 'saving' });
    try {
      setState({ phase: 'review', take: await saveRecording(recording), wasInterrupted });
    } catch (error) {
      setState({ phase: 'saveFailed', error, retry: () => save(recording, wasInterrupted) });
    }
  }

  async function record(limits: RecordingLimits): Promise<PendingRecording> {
    const camera = cameraRef.current;
    if (!camera) throw new Error('The camera preview is not mounted');
    const recordingUri = camera.record(limits);
    setState({ phase: 'recording', startedAtMs: Date.now() });
    reader.start();
    const uri = await recordingUri;
    const cueTimes = reader.stop();

    const recording = { projectId, recordingId: createId() };
    await capture.moveRecording(uri, getPendingVideoPath(recording));
    // The video matters more than its details, which may not fit on a full disk.
    await writePendingDetails(files, recording, { ...details, cueTimes }).catch(console.warn);
    return recording;
  }

  async function start(): Promise<void> {
    if (attemptRef.current) return;
    const attempt = { countdown: new AbortController(), isStoppedByUser: false };
    attemptRef.current = attempt;
    try {
      const limits = computeRecordingLimits(await files.getFreeBytes());
      await audioOutput.activate();
      await runCountdown(countdownSec, attempt.countdown.signal, (secondsLeft) => {
        setState({ phase: 'countdown', secondsLeft });
        capture.playCountdownTone(secondsLeft === 1 ? 'final' : 'tick');
      });
      const recording = await record(limits);
      await save(recording, !attempt.isStoppedByUser);
    } catch (error) {
      reader.stop();
      setState({ phase: 'idle' });
      reportError(error);
    }
    attemptRef.current = null;
  }

  /** Each call reaches the camera, which ignores a stop that arrives before its recording has begun. */
  function stop({ isByUser }: { isByUser: boolean }): void {
    if (!attemptRef.current) return;
    if (isByUser) attemptRef.current.isStoppedByUser = true;
    attemptRef.current.countdown.abort();
    cameraRef.current?.stopRecording();
  }

  // Stopping as soon as a call or another app takes over lets the camera finish a valid file.
  useAppStateChange((status) => {
    if (status !== 'active') stop({ isByUser: false });
  });
  useEffect(() => () => attemptRef.current?.countdown.abort(), []);

  return { state, start, stop: () => stop({ isByUser: true }), reset: () => setState({ phase: 'idle' }) };
}
