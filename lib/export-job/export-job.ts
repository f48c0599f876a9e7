import type { DraftContent } from '@/lib/draft/draft';
import { createExportPlan, type ExportPlan } from '@/lib/export/plan';
import { toVideoSource } from '@/lib/export/plan-source';
import { getFileBaseName, getProjectBaseName, getRatioSuffix } from '@/lib/file-name/export-names';
import { findUnusedFileName } from '@/lib/file-name/safe-file-name';
import { clamp } from '@/lib/math';
import type { Ratio } from '@/shared/ratio';

import type { Clip } from './clips';
import { getTargetSizeBytes, listIncludedFiles, type ExportOptions } from './export-options';
import { findPreviewClip, type ExportSetup, type SetupFile } from './export-setup';
import { getLastKeptMs } from './frame-time';

/** One required file in each of its ratios. */
export interface VideoTask {
  requiredFileId: string | null;
  clips: Clip[];
  outputs: { ratio: Ratio; fileName: string }[];
}

export interface CoverTask {
  clip: Clip;
  atMs: number;
  ratio: Ratio;
  fileName: string;
  name?: string;
  role?: string;
}

/** Everything that one export writes. Its file names differ, so a name identifies a file. */
export interface ExportJob extends Pick<ExportOptions, 'burnsInSubtitles' | 'writesSubtitleFile' | 'isRoomCopy'> {
  projectId: string;
  maxSizeBytes: number | null;
  videos: VideoTask[];
  cover: CoverTask | null;
}

export interface JobLabels {
  performerName: string;
  getFileLabel(file: SetupFile): string;
}

/** Returns the source time of the cover, kept inside the trim. */
export function getCoverTimeMs({ trimInMs, trimOutMs }: DraftContent, coverAtMs: number | null): number {
  return clamp(coverAtMs ?? Math.round((trimInMs + trimOutMs) / 2), trimInMs, getLastKeptMs(trimOutMs));
}

export function createExportJob(setup: ExportSetup, options: ExportOptions, labels: JobLabels): ExportJob {
  const { projectId, title, role, requirements } = setup;
  const { performerName, getFileLabel } = labels;
  const naming = { performerName, title, role, fileNameRule: requirements.fileNameRule };
  const files = listIncludedFiles(setup, options);
  const usedNames: string[] = [];

  function reserveName(preferredName: string): string {
    const fileName = findUnusedFileName(preferredName, usedNames);
    usedNames.push(fileName);
    return fileName;
  }

  function createVideoTask(file: SetupFile): VideoTask {
    const baseName = getFileBaseName(naming, { ...file, label: getFileLabel(file) }, setup.files.length);
    const outputs = options.ratios.map((ratio) => ({
      ratio,
      fileName: reserveName(`${baseName}${getRatioSuffix(ratio, options.ratios, requirements)}.mp4`),
    }));
    return { requiredFileId: file.id, clips: file.clips, outputs };
  }

  function createCoverTask(clip: Clip): CoverTask {
    const onlyFile = setup.files.length === 1 ? setup.files[0] : undefined;
    const baseName = onlyFile ? getFileBaseName(naming, onlyFile, 1) : getProjectBaseName(naming);
    const caption = options.coverShowsName ? { name: performerName, role } : {};
    const atMs = getCoverTimeMs(clip.content, options.coverAtMs);
    return { clip, atMs, ratio: options.coverRatio, fileName: `${baseName}_cover.jpg`, ...caption };
  }

  const coverClip = options.hasCover ? findPreviewClip(files) : undefined;
  return {
    projectId,
    maxSizeBytes: getTargetSizeBytes(options.sizeTarget, requirements),
    burnsInSubtitles: options.burnsInSubtitles,
    writesSubtitleFile: options.writesSubtitleFile,
    isRoomCopy: options.isRoomCopy,
    videos: options.ratios.length > 0 ? files.map(createVideoTask) : [],
    cover: coverClip ? createCoverTask(coverClip) : null,
  };
}

/** Returns the part of `job` that a retry has to run. */
export function omitFinishedFiles(job: ExportJob, finishedNames: readonly string[]): ExportJob {
  const isUnfinished = ({ fileName }: { fileName: string }) => !finishedNames.includes(fileName);
  const videos = job.videos.map((task) => ({ ...task, outputs: task.outputs.filter(isUnfinished) }));
  const cover = job.cover && isUnfinished(job.cover) ? job.cover : null;
  return { ...job, videos: videos.filter((task) => task.outputs.length > 0), cover };
}

/** Returns the engine's plan for `task`. Throws SizeLimitError. `getUri` resolves a stored path. */
export function createTaskPlan(
  task: VideoTask,
  { maxSizeBytes, burnsInSubtitles }: Pick<ExportJob, 'maxSizeBytes' | 'burnsInSubtitles'>,
  getUri: (path: string) => string,
): ExportPlan {
  const clips = task.clips.map(({ take, content }) => ({
    source: toVideoSource(take, getUri(take.filePath)),
    draft: burnsInSubtitles ? content : { ...content, subtitles: [] },
  }));
  return createExportPlan({ clips, ratios: task.outputs.map((output) => output.ratio), maxSizeBytes });
}
