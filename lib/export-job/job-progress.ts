import { sum } from '@/lib/math';
import type { Ratio } from '@/shared/ratio';

import { findMainClip, getClipsDurationMs, type Clip } from './clips';
import type { ExportJob } from './export-job';

/** `refitting` is a further pass at a lower setting, after the file came out too large. */
export type FileStage = 'waiting' | 'tracking' | 'encoding' | 'refitting' | 'finished';

export interface FileProgress {
  fileName: string;
  ratio: Ratio;
  isCover: boolean;
  clip: Clip | undefined;
  /** The file's share of the work, as milliseconds of video. */
  weight: number;
  stage: FileStage;
  /** How much of the stage is done, from 0 to 1. */
  fraction: number;
  stageStartedAtMs: number;
  /** The time that the stage still needs. Null until enough of it has run to tell. */
  remainingMs: number | null;
}

export type ProgressUpdate = Pick<FileProgress, 'fileName' | 'stage' | 'fraction'>;

const COVER_WEIGHT = 200;
const TRACKING_SHARE = 0.1;
const MIN_FRACTION_FOR_ESTIMATE = 0.03;
const WAITING = { stage: 'waiting', fraction: 0, stageStartedAtMs: 0, remainingMs: null } as const;

export function createJobProgress({ videos, cover }: ExportJob): FileProgress[] {
  const videoFiles = videos.flatMap(({ clips, outputs }) => {
    const common = { ...WAITING, isCover: false, clip: findMainClip(clips), weight: getClipsDurationMs(clips) };
    return outputs.map((output) => ({ ...common, ...output }));
  });
  if (!cover) return videoFiles;
  const { fileName, ratio, clip } = cover;
  return [...videoFiles, { ...WAITING, fileName, ratio, clip, isCover: true, weight: COVER_WEIGHT }];
}

export const resetUnfinishedFiles = (files: FileProgress[]): FileProgress[] =>
  files.map((file) => (file.stage === 'finished' ? file : { ...file, ...WAITING }));

const toPercent = (fraction: number) => Math.floor(fraction * 100);

/** Returns `files` itself unless the update changes a stage or a whole percent, which spares renders. */
export function applyProgressUpdate(files: FileProgress[], update: ProgressUpdate, nowMs: number): FileProgress[] {
  const file = files.find(({ fileName }) => fileName === update.fileName);
  if (!file || (file.stage === update.stage && toPercent(file.fraction) === toPercent(update.fraction))) return files;
  const isSameStage = file.stage === update.stage && update.fraction > file.fraction;
  const stageStartedAtMs = isSameStage ? file.stageStartedAtMs : nowMs;
  const canEstimate = isSameStage && update.fraction >= MIN_FRACTION_FOR_ESTIMATE;
  const remainingMs = canEstimate ? ((nowMs - stageStartedAtMs) * (1 - update.fraction)) / update.fraction : null;
  return files.map((other) => (other === file ? { ...file, ...update, stageStartedAtMs, remainingMs } : other));
}

/** Returns how much of the job is done. A second pass counts as done, so the figure never falls. */
export function getJobFraction(files: readonly FileProgress[]): number {
  const getDoneWeight = ({ stage, fraction, weight }: FileProgress) => {
    const tracking = TRACKING_SHARE * fraction;
    const encoding = TRACKING_SHARE + (1 - TRACKING_SHARE) * fraction;
    return weight * { waiting: 0, tracking, encoding, refitting: 1, finished: 1 }[stage];
  };
  return sum(files.map(getDoneWeight)) / sum(files.map((file) => file.weight));
}
