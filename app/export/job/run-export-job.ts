import { insertExport } from '@/db/exports';
import { getOrCreateRequiredFileId } from '@/db/required-files';
import type { ExportedFile } from '@/db/schema';
import { findMainClip, getClipsDurationMs, type Clip } from '@/lib/export-job/clips';
import { listJoinedCues } from '@/lib/export-job/draft-edits';
import { createTaskPlan, type CoverTask, type ExportJob, type VideoTask } from '@/lib/export-job/export-job';
import type { ProgressUpdate } from '@/lib/export-job/job-progress';
import { getRequiredFreeBytes } from '@/lib/export/plan';
import { createId } from '@/lib/id';
import { sum } from '@/lib/math';
import type { ExportedVideo } from '@/lib/media/media-types';
import { getProjectPath } from '@/lib/project/paths';
import { formatSubtitleFile } from '@/lib/subtitles/subtitle-file';
import { throwIfCancelled, UserError } from '@/lib/user-error';
import type { Services } from '@/services/services';
import type { Ratio } from '@/shared/ratio';
import { MEGABYTE, SECOND_MS } from '@/shared/units';

import { trackClip, type TrackingServices } from './track-clip';

/** Covers the cover, thumbnails, subtitle files and database rows. */
const RESERVED_FREE_BYTES = 10 * MEGABYTE;

type JobServices = TrackingServices & Pick<Services, 'thumbnails'>;

interface JobCallbacks {
  signal: AbortSignal;
  onProgress(update: ProgressUpdate): void;
  /** Called once the file and its row exist. */
  onFileFinished(exportedFile: ExportedFile): void;
}

type JobContext = JobCallbacks & { services: JobServices; job: ExportJob };

const createOutputPath = (job: ExportJob, extension: string) =>
  getProjectPath(job.projectId, 'exports', `${createId()}.${extension}`);

async function assertFreeSpace({ services: { files }, job }: JobContext): Promise<void> {
  const plans = job.videos.map((task) => createTaskPlan(task, job, files.getUri));
  const requiredBytes = sum(plans.map(getRequiredFreeBytes)) + RESERVED_FREE_BYTES;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes >= requiredBytes) return;
  throw new UserError('exporting.job.notEnoughSpace', {
    requiredMegabytes: Math.ceil(requiredBytes / MEGABYTE),
    freeMegabytes: Math.floor(freeBytes / MEGABYTE),
  });
}

/** Runs `insertRow`, and removes the files at `paths` if it fails, so that no file is left without a row. */
async function commitFile(context: JobContext, paths: string[], insertRow: () => ExportedFile | Promise<ExportedFile>) {
  try {
    context.onFileFinished(await insertRow());
  } catch (error) {
    await Promise.allSettled(paths.map(context.services.files.remove));
    throw error;
  }
}

function saveVideo(context: JobContext, task: VideoTask, video: ExportedVideo, fileName: string): Promise<void> {
  const { job, services } = context;
  const { database, files, thumbnails } = services;
  const [thumbnailPath, subtitlePath] = [createOutputPath(job, 'jpg'), createOutputPath(job, 'srt')];
  const cues = listJoinedCues(task.clips.map((clip) => clip.content));
  const hasSubtitleFile = job.writesSubtitleFile && cues.length > 0;

  return commitFile(context, [video.path, thumbnailPath, subtitlePath], async () => {
    if (hasSubtitleFile) await files.writeBytes(subtitlePath, formatSubtitleFile(cues, 'srt'));
    // A video without a thumbnail is still worth keeping.
    const thumbnailTimeMs = Math.min(SECOND_MS, video.durationMs / 2);
    const [thumbnail] = await Promise.allSettled([
      thumbnails.save(files.getUri(video.path), thumbnailTimeMs, thumbnailPath),
    ]);
    return insertExport(database, {
      ...video,
      projectId: job.projectId,
      requiredFileId: getOrCreateRequiredFileId(database, job.projectId, task.requiredFileId),
      draftId: findMainClip(task.clips)?.id,
      fileName,
      thumbnailPath: thumbnail.status === 'fulfilled' ? thumbnailPath : null,
      subtitlePath: hasSubtitleFile ? subtitlePath : null,
      // The container rounds up to a whole frame, which must not fail a take trimmed to exactly the limit.
      durationMs: Math.round(Math.min(video.durationMs, getClipsDurationMs(task.clips))),
      hasBurntInSubtitles: job.burnsInSubtitles && cues.length > 0,
      isRoomCopy: job.isRoomCopy,
      hasSlate: task.clips.some((clip) => clip.take.kind === 'slate'),
    });
  });
}

async function trackClips({ services, signal, onProgress }: JobContext, clips: Clip[], outputs: VideoTask['outputs']) {
  const ratios = outputs.map((output) => output.ratio);
  const trackedClips: Clip[] = [];
  for (const [clipIndex, clip] of clips.entries()) {
    const reportProgress = (clipFraction: number) => {
      const fraction = (clipIndex + clipFraction) / clips.length;
      for (const { fileName } of outputs) onProgress({ fileName, stage: 'tracking', fraction });
    };
    trackedClips.push(await trackClip(services, clip, ratios, { signal, onProgress: reportProgress }));
  }
  return trackedClips;
}

async function exportVideos(context: JobContext, task: VideoTask): Promise<void> {
  const { services, job, signal, onProgress } = context;
  const getFileName = (ratio: Ratio) => task.outputs.find((output) => output.ratio === ratio)?.fileName ?? '';
  const clips = await trackClips(context, task.clips, task.outputs);
  const plan = createTaskPlan({ ...task, clips }, job, services.files.getUri);
  const outputId = createId();
  await services.mediaEngine.exportVideos(plan, {
    signal,
    getOutputPath: (ratio) => getProjectPath(job.projectId, 'exports', `${outputId}-${ratio.replace(':', 'x')}.mp4`),
    onProgress: ({ ratio, fraction, passIndex }) =>
      onProgress({ fileName: getFileName(ratio), stage: passIndex > 0 ? 'refitting' : 'encoding', fraction }),
    onFileFinished: (video) => saveVideo(context, task, video, getFileName(video.ratio)),
  });
}

async function exportCover(context: JobContext, { clip, fileName, ...request }: CoverTask): Promise<void> {
  const { services, job, signal, onProgress } = context;
  const { database, files, mediaEngine } = services;
  const [{ content } = clip] = await trackClips(context, [clip], [{ ratio: request.ratio, fileName }]);
  onProgress({ fileName, stage: 'encoding', fraction: 0 });
  const source = { uri: files.getUri(clip.take.filePath), crop: content.crop[request.ratio] };
  const outputPath = createOutputPath(job, 'jpg');
  const cover = await mediaEngine.renderCover({ ...request, ...source, outputPath }, { signal });
  const values = { ...cover, projectId: job.projectId, draftId: clip.id, fileName, durationMs: 0 };
  await commitFile(context, [cover.path], () => insertExport(database, { ...values, ratio: 'cover' }));
}

/** Writes the job's files and their rows. After a failure the finished files stay, and nothing else does. */
export async function runExportJob(services: JobServices, job: ExportJob, callbacks: JobCallbacks): Promise<void> {
  const context = { ...callbacks, services, job };
  await assertFreeSpace(context);
  for (const task of job.videos) {
    throwIfCancelled(callbacks.signal);
    await exportVideos(context, task);
  }
  if (!job.cover) return;
  throwIfCancelled(callbacks.signal);
  await exportCover(context, job.cover);
}
