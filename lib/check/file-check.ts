import type { Requirements } from '@/lib/requirements/requirements';
import { RATIOS } from '@/shared/ratio';
import { MEGABYTE, SECOND_MS } from '@/shared/units';

import type { CheckStatus, FileLine, Submission } from './check-types';

export const getMaxSizeBytes = ({ maxFileMB }: Pick<Requirements, 'maxFileMB'>) =>
  maxFileMB === null ? null : Math.round(maxFileMB * MEGABYTE);

const findMaximum = (values: number[]) => (values.length > 0 ? Math.max(...values) : null);

function checkDuration({ file, videos }: Submission, requirements: Requirements, plannedMs: number | null): FileLine {
  const durationMs = findMaximum(videos.map((video) => video.durationMs)) ?? plannedMs;
  const maxDurationMs = (requirements.maxDurationSec ?? Infinity) * SECOND_MS;
  // A minimum describes the performance, so a slate in a file of its own is exempt.
  const minDurationMs = file.kind === 'scene' ? (requirements.minDurationSec ?? 0) * SECOND_MS : 0;
  let status: CheckStatus = 'pass';
  if (durationMs === null || durationMs < minDurationMs) status = 'warn';
  if (durationMs !== null && durationMs > maxDurationMs) status = 'fail';
  return { kind: 'duration', file, status, durationMs };
}

function checkSize({ file, videos }: Submission, requirements: Requirements): FileLine {
  const sizeBytes = findMaximum(videos.map((video) => video.sizeBytes));
  if (sizeBytes === null) return { kind: 'size', file, status: 'warn', sizeBytes };
  const status = sizeBytes > (getMaxSizeBytes(requirements) ?? Infinity) ? 'fail' : 'pass';
  return { kind: 'size', file, status, sizeBytes };
}

/** A brief that lists several ratios may offer a choice, so having only some of them warns. */
function checkRatio({ file, videos }: Submission, { ratios }: Requirements): FileLine {
  const exportedRatios = RATIOS.filter((ratio) => videos.some((video) => video.ratio === ratio));
  const missingCount = ratios.filter((ratio) => !exportedRatios.includes(ratio)).length;
  let status: CheckStatus = 'pass';
  if (missingCount > 0) status = missingCount === ratios.length ? 'fail' : 'warn';
  if (videos.length === 0) status = 'fail';
  return { kind: 'ratio', file, status, exportedRatios };
}

function checkSubtitles({ file, videos }: Submission, { subtitlesRequired }: Requirements): FileLine {
  const hasSubtitles = videos.length > 0 && videos.every((video) => video.hasBurntInSubtitles || video.subtitlePath);
  if (hasSubtitles) {
    const subtitles = videos.every((video) => video.hasBurntInSubtitles) ? 'burntIn' : 'file';
    return { kind: 'subtitles', file, status: 'pass', subtitles };
  }
  const status = subtitlesRequired && file.kind === 'scene' ? 'fail' : 'pass';
  return { kind: 'subtitles', file, status, subtitles: 'none' };
}

/** Checks one required file. `plannedDurationMs`, the length of its trimmed takes, stands in until it is exported. */
export function checkFile(
  submission: Submission,
  requirements: Requirements,
  plannedDurationMs: number | null = null,
): FileLine[] {
  return [
    checkDuration(submission, requirements, plannedDurationMs),
    checkSize(submission, requirements),
    checkRatio(submission, requirements),
    checkSubtitles(submission, requirements),
  ];
}

export type BriefVerdict = 'meets' | FileLine['kind'];

/** Returns the first requirement that the submission fails, `meets` if there is none, or null if nothing is required. */
export function getBriefVerdict(submission: Submission, requirements: Requirements): BriefVerdict | null {
  const { maxDurationSec, maxFileMB, ratios, subtitlesRequired } = requirements;
  if (maxDurationSec === null && maxFileMB === null && ratios.length === 0 && !subtitlesRequired) return null;
  return checkFile(submission, requirements).find((line) => line.status === 'fail')?.kind ?? 'meets';
}
