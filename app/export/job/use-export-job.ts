import { useEffect, useRef, useState } from 'react';

import type { ExportedFile } from '@/db/schema';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useLocalRefresh } from '@/hooks/use-local-data';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useServices } from '@/hooks/use-services';
import { omitFinishedFiles, type ExportJob } from '@/lib/export-job/export-job';
import {
  applyProgressUpdate,
  createJobProgress,
  resetUnfinishedFiles,
  type FileProgress,
  type ProgressUpdate,
} from '@/lib/export-job/job-progress';
import { CancelledError, UserError } from '@/lib/user-error';

import { runExportJob } from './run-export-job';

export interface JobState {
  job: ExportJob;
  status: 'running' | 'finished' | 'stopped';
  /** Why the job stopped. Null when the user cancelled it. */
  error: unknown;
  files: FileProgress[];
  finishedFiles: ExportedFile[];
}

interface Attempt {
  controller: AbortController;
  /** Set when the app, and not the user, aborts. */
  interruption?: UserError;
}

function applyUpdate(state: JobState, update: ProgressUpdate, nowMs: number): JobState {
  const files = applyProgressUpdate(state.files, update, nowMs);
  return files === state.files ? state : { ...state, files };
}

/** A job that the user cancelled before it finished any file leaves nothing to show. */
function applyStop(state: JobState, error: unknown): JobState | null {
  const isCancelled = error instanceof CancelledError;
  if (isCancelled && state.finishedFiles.length === 0) return null;
  return { ...state, status: 'stopped', error: isCancelled ? null : error, files: resetUnfinishedFiles(state.files) };
}

/** Runs one export job at a time with the screen awake. `state` is null while there is none to show. */
export function useExportJob() {
  const services = useServices();
  const refreshQueries = useLocalRefresh();
  const [state, setState] = useState<JobState | null>(null);
  const attemptRef = useRef<Attempt | null>(null);
  const updateState = (update: (current: JobState) => JobState | null) =>
    setState((current) => current && update(current));

  function handleProgress(update: ProgressUpdate) {
    const nowMs = Date.now();
    updateState((current) => applyUpdate(current, update, nowMs));
  }

  function handleFileFinished(exportedFile: ExportedFile) {
    handleProgress({ fileName: exportedFile.fileName, stage: 'finished', fraction: 1 });
    updateState((current) => ({ ...current, finishedFiles: [...current.finishedFiles, exportedFile] }));
  }

  async function runAttempt(job: ExportJob, files: FileProgress[], finishedFiles: ExportedFile[]) {
    if (attemptRef.current) return;
    const attempt: Attempt = { controller: new AbortController() };
    attemptRef.current = attempt;
    setState({ job, status: 'running', error: null, files, finishedFiles });
    const finishedNames = finishedFiles.map((file) => file.fileName);
    const [result] = await Promise.allSettled([
      runExportJob(services, omitFinishedFiles(job, finishedNames), {
        signal: attempt.controller.signal,
        onProgress: handleProgress,
        onFileFinished: handleFileFinished,
      }),
    ]);
    await refreshQueries();
    attemptRef.current = null;
    if (result.status === 'fulfilled') return updateState((current) => ({ ...current, status: 'finished' }));
    const error: unknown = attempt.interruption ?? result.reason;
    if (!(error instanceof UserError || error instanceof CancelledError)) console.warn(error);
    updateState((current) => applyStop(current, error));
  }

  const cancel = () => attemptRef.current?.controller.abort();

  useScreenAwake(state?.status === 'running');
  useEffect(() => () => attemptRef.current?.controller.abort(), []);
  // The system takes the video codecs from an app in the background.
  useAppStateChange((status) => {
    if (status !== 'background' || !attemptRef.current) return;
    attemptRef.current.interruption = new UserError('exporting.job.backgrounded');
    cancel();
  });

  return {
    state,
    cancel,
    start: (job: ExportJob) => runAttempt(job, createJobProgress(job), []),
    retry: () => state && runAttempt(state.job, state.files, state.finishedFiles),
    dismiss: () => setState(null),
  };
}
