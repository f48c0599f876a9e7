import { computeMaxDurationMs, getShortSide } from '@/lib/export/bitrate';
import { SizeLimitError } from '@/lib/export/plan';
import { SECOND_MS } from '@/shared/units';

import { createTaskPlan, type ExportJob } from './export-job';

export type JobEstimate =
  | { kind: 'tooLong'; error: SizeLimitError }
  /** Less than a second fits, so trimming cannot help. */
  | { kind: 'limitTooSmall' }
  | {
      kind: 'fits';
      /** An upper bound for the largest video. */
      maxSizeBytes: number;
      /** The lowest resolution among the videos. */
      shortSide: number;
      /** The length of the longest video. */
      durationMs: number;
      videoCount: number;
    };

/** Returns null for a job without videos. */
export function estimateJob(job: ExportJob): JobEstimate | null {
  if (job.videos.length === 0) return null;
  try {
    // Planning reads no file, so a path serves as its URI.
    const plans = job.videos.map((task) => createTaskPlan(task, job, (path) => path));
    const outputs = plans.flatMap((plan) => plan.outputs);
    return {
      kind: 'fits',
      maxSizeBytes: Math.max(...outputs.map((output) => output.maxSizeBytes)),
      shortSide: Math.min(...outputs.map(getShortSide)),
      durationMs: Math.max(...plans.map((plan) => plan.durationMs)),
      videoCount: outputs.length,
    };
  } catch (error) {
    if (!(error instanceof SizeLimitError)) throw error;
    return error.suggestedDurationMs < SECOND_MS ? { kind: 'limitTooSmall' } : { kind: 'tooLong', error };
  }
}

/**
 * Returns the length to trim a file to: `maxDurationSec`, or less where its `untrimmedDurationMs` does not fit in
 * `maxSizeBytes`. Returns null if neither limits it.
 */
export function getTrimLimitSec(
  untrimmedDurationMs: number,
  maxDurationSec: number | null,
  maxSizeBytes: number | null,
): number | null {
  const fittingDurationMs = computeMaxDurationMs(maxSizeBytes ?? Infinity);
  if (fittingDurationMs >= untrimmedDurationMs || fittingDurationMs < SECOND_MS) return maxDurationSec;
  return Math.min(maxDurationSec ?? Infinity, Math.floor(fittingDurationMs / SECOND_MS));
}
