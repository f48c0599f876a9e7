import { getMaxSizeBytes } from '@/lib/check/file-check';
import type { Requirements } from '@/lib/requirements/requirements';
import { ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';
import { findNearestRatio, RATIOS, type Ratio } from '@/shared/ratio';

import { findPreviewClip, type ExportSetup } from './export-setup';

export type SizeTarget = { kind: 'brief' | 'room' | 'best' } | { kind: 'custom'; maxSizeBytes: number };

/** The choices that last for one visit to the Export screen. Trims, crops and subtitles belong to the drafts. */
export interface ExportOptions {
  ratios: Ratio[];
  sizeTarget: SizeTarget;
  /** Required files that this export leaves out. */
  skippedFileIds: (string | null)[];
  burnsInSubtitles: boolean;
  writesSubtitleFile: boolean;
  hasCover: boolean;
  coverRatio: Ratio;
  /** Source time. Null is the middle of the trimmed clip. */
  coverAtMs: number | null;
  coverShowsName: boolean;
  isRoomCopy?: boolean;
}

/** Returns the brief's ratios, else the one nearest the source's, and the brief's size limit if it has one. */
export function createDefaultOptions({ requirements, files }: ExportSetup): ExportOptions {
  const take = findPreviewClip(files)?.take;
  const briefRatios = RATIOS.filter((ratio) => requirements.ratios.includes(ratio));
  const mainRatio = briefRatios[0] ?? (take ? findNearestRatio(take) : RATIOS[0]);
  return {
    ratios: briefRatios.length > 0 ? briefRatios : [mainRatio],
    sizeTarget: { kind: requirements.maxFileMB === null ? 'best' : 'brief' },
    skippedFileIds: [],
    burnsInSubtitles: true,
    writesSubtitleFile: false,
    hasCover: true,
    coverRatio: mainRatio,
    coverAtMs: null,
    coverShowsName: false,
  };
}

/** The export that a room refused. */
export interface RoomCopySource {
  ratio: Ratio;
  requiredFileId: string | null;
}

/** Returns the options that export only the file and ratio of `source`, within a room's size limit. */
export function createRoomCopyOptions({ files }: ExportSetup, source: RoomCopySource): Partial<ExportOptions> {
  const otherFileIds = files.map((file) => file.id).filter((id) => id !== source.requiredFileId);
  const hasSourceFile = otherFileIds.length < files.length;
  return {
    ratios: [source.ratio],
    sizeTarget: { kind: 'room' },
    skippedFileIds: hasSourceFile ? otherFileIds : [],
    hasCover: false,
    isRoomCopy: true,
  };
}

/** Returns the size limit of each file, or null for the best quality. */
export function getTargetSizeBytes(target: SizeTarget, requirements: Requirements): number | null {
  if (target.kind === 'custom') return target.maxSizeBytes;
  return { brief: getMaxSizeBytes(requirements), room: ROOM_VIDEO_LIMITS.maxSizeBytes, best: null }[target.kind];
}

/** Returns the longest length that both the brief and the target accept, or null if neither limits it. */
export function getMaxDurationSec(target: SizeTarget, { maxDurationSec }: Requirements): number | null {
  if (target.kind !== 'room') return maxDurationSec;
  return Math.min(maxDurationSec ?? Infinity, ROOM_VIDEO_LIMITS.maxDurationSec);
}

export const listIncludedFiles = ({ files }: ExportSetup, { skippedFileIds }: ExportOptions) =>
  files.filter((file) => file.clips.length > 0 && !skippedFileIds.includes(file.id));
