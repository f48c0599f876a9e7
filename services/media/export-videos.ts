import { getAlignedFrameSize } from '@/lib/export/bitrate';
import { SizeLimitError, type ExportPlan, type OutputPlan } from '@/lib/export/plan';
import { selectNextSetting, suggestDurationMs, type MeasuredPass } from '@/lib/export/size-fit';
import type { ExportedVideo } from '@/lib/media/media-types';
import type { RenderResult } from '@/lib/media/protocol';
import { UserError } from '@/lib/user-error';
import type { FileStore, FileWriter } from '@/services/core/file-store';

import type { ExportOptions, ProgressOptions } from './types';

/** One version of a file, written but not yet committed. */
export type RenderedVersion = Omit<RenderResult, 'fileId'> & { sizeBytes: number };

/** Writes each output to its writer in one pass over the plan's clips, and returns the versions in the same order. */
export type RenderPass = (
  outputs: { output: OutputPlan; writer: FileWriter }[],
  options: ProgressOptions,
) => Promise<RenderedVersion[]>;

/** The state of one ratio's file across passes. */
interface PendingFile {
  /** The setting for the next pass. */
  output: OutputPlan;
  path: string;
  passes: MeasuredPass[];
  /** The largest version so far that is within the estimate, else the first that is within the plan's limit. */
  best?: { version: RenderedVersion; writer: FileWriter };
}

const isEncoderRefusal = (error: unknown) =>
  error instanceof UserError && error.messageKey === 'media.error.encoderUnavailable';

/** Renders `plan`, measures each file, and renders it again until it fits. A file is committed once it is final. */
export async function exportVideos(files: FileStore, renderPass: RenderPass, plan: ExportPlan, options: ExportOptions) {
  const { getOutputPath, onProgress, onFileFinished, signal } = options;
  const uncommittedWriters = new Set<FileWriter>();
  const videos: ExportedVideo[] = [];
  let pendingFiles = plan.outputs.map((output): PendingFile => ({
    output,
    path: getOutputPath(output.ratio),
    passes: [],
  }));
  const sizeLimitBytes = plan.sizeLimitBytes ?? Infinity;
  let allowsSeveralEncoders = true;
  let needsAlignedSize = false;
  let sizeLimitError: SizeLimitError | undefined;

  async function discardWriter(writer: FileWriter): Promise<void> {
    uncommittedWriters.delete(writer);
    await writer.abort();
  }

  async function finishFile(file: PendingFile, lastPass: MeasuredPass): Promise<void> {
    const { best, output, path } = file;
    pendingFiles = pendingFiles.filter((other) => other !== file);
    if (!best) {
      // The other ratios may still fit, so this is thrown after them.
      sizeLimitError ??= new SizeLimitError(sizeLimitBytes, suggestDurationMs(plan, sizeLimitBytes, lastPass));
      return;
    }
    await best.writer.commit();
    uncommittedWriters.delete(best.writer);
    const video = { ...best.version, ratio: output.ratio, path };
    videos.push(video);
    onProgress?.({ ratio: output.ratio, fraction: 1, passIndex: Math.max(0, file.passes.length - 1) });
    await onFileFinished?.(video);
  }

  async function reviewVersion(file: PendingFile, version: RenderedVersion, writer: FileWriter): Promise<void> {
    const { output, best } = file;
    const isWithinEstimate = ({ sizeBytes }: RenderedVersion) => sizeBytes <= output.maxSizeBytes;
    const isBest = best
      ? isWithinEstimate(version) && (!isWithinEstimate(best.version) || version.sizeBytes > best.version.sizeBytes)
      : version.sizeBytes <= sizeLimitBytes;
    if (isBest) file.best = { version, writer };
    const unusedWriter = isBest ? best?.writer : writer;
    if (unusedWriter) await discardWriter(unusedWriter);

    const { width, height, videoBitrate } = output;
    const pass = { setting: { width, height, videoBitrate }, sizeBytes: version.sizeBytes };
    if (!version.isPacketCopy) file.passes.push(pass);
    else if (isWithinEstimate(version)) return finishFile(file, pass);
    // A packet copy that came out too large is followed by the planned setting.
    const nextSetting = version.isPacketCopy ? pass.setting : selectNextSetting(plan, output, file.passes);
    if (!nextSetting) return finishFile(file, pass);
    file.output = { ...output, ...nextSetting, allowsPacketCopy: false };
  }

  async function runPass(batch: PendingFile[]): Promise<void> {
    const entries = [];
    for (const file of batch) {
      const writer = await files.openWriter(file.path);
      uncommittedWriters.add(writer);
      const alignedSize = needsAlignedSize ? getAlignedFrameSize(file.output.ratio, file.output) : {};
      entries.push({ file, writer, output: { ...file.output, ...alignedSize } });
    }
    const reportProgress = (fraction: number) =>
      batch.forEach(({ output, passes }) => onProgress?.({ ratio: output.ratio, fraction, passIndex: passes.length }));
    let versions: RenderedVersion[];
    try {
      versions = await renderPass(entries, { signal, onProgress: reportProgress });
    } catch (error) {
      if (!isEncoderRefusal(error) || (batch.length === 1 && needsAlignedSize)) throw error;
      if (batch.length > 1) allowsSeveralEncoders = false;
      else needsAlignedSize = true;
      for (const { writer } of entries) await discardWriter(writer);
      return;
    }
    for (const [index, version] of versions.entries()) {
      const entry = entries[index];
      if (entry) await reviewVersion(entry.file, version, entry.writer);
    }
  }

  try {
    while (pendingFiles.length > 0) await runPass(allowsSeveralEncoders ? pendingFiles : pendingFiles.slice(0, 1));
  } finally {
    await Promise.allSettled([...uncommittedWriters].map(discardWriter));
  }
  if (sizeLimitError) throw sizeLimitError;
  return videos;
}
