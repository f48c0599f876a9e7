import type { ComponentType } from 'react';

import type { ExportPlan } from '@/lib/export/plan';
import type {
  CaptionImage,
  CaptionRequest,
  CoverRequest,
  ExportedVideo,
  MediaInfo,
  RenderedFile,
  SourceRange,
} from '@/lib/media/media-types';
import type { SubjectSample } from '@/lib/subject/subject';
import type { Ratio } from '@/shared/ratio';

export interface CancelOptions {
  /** Aborting rejects the call with CancelledError, after its unfinished files are removed. */
  signal?: AbortSignal;
}

export interface ProgressOptions extends CancelOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface ExportProgress {
  ratio: Ratio;
  /** From 0 to 1. It starts again at 0 with each pass. */
  fraction: number;
  /** 0 at first, and one more each time that the file is encoded again to fit its size. */
  passIndex: number;
}

export interface ExportOptions extends CancelOptions {
  /** Returns the FileStore path of the file for `ratio`. Nothing appears there until the file is complete. */
  getOutputPath(ratio: Ratio): string;
  onProgress?(progress: ExportProgress): void;
  /** Called, and awaited, as each file is complete. That file stays whatever happens afterwards. */
  onFileFinished?(video: ExportedVideo): void | Promise<void>;
}

/** Calls run concurrently. An expected failure is a UserError that names the cause, and leaves no partial file. */
export interface MediaEngine {
  /** Rejects a file that is no video, is truncated, cannot be decoded on this device or exceeds TAKE_LIMITS. */
  probe(uri: string, options?: CancelOptions): Promise<MediaInfo>;
  /** Samples small frames of `range` and returns where the subject is in each. The frames stay in the engine. */
  locateSubject(range: SourceRange, options?: ProgressOptions): Promise<SubjectSample[]>;
  /** Writes an exact frame as a JPEG to the FileStore path `outputPath`. */
  renderCover(request: CoverRequest & { outputPath: string }, options?: CancelOptions): Promise<RenderedFile>;
  /** Returns at most MAX_AUDIO_WINDOW_MS as mono PCM at PCM_SAMPLE_RATE, with silence where the file has no audio. */
  extractAudio(range: SourceRange, options?: CancelOptions): Promise<Int16Array>;
  /** Returns the image that the export burns in for one cue. */
  renderCaption(request: CaptionRequest, options?: CancelOptions): Promise<CaptionImage>;
  /** Writes one MP4 file per output of `plan`. Rejects with SizeLimitError when a measured file cannot be made to fit. */
  exportVideos(plan: ExportPlan, options: ExportOptions): Promise<ExportedVideo[]>;
}

export const THUMBNAIL_MAX_SIDE = 480;
export const THUMBNAIL_QUALITY = 0.8;

/** Small upright JPEGs for lists and filmstrips. Android snaps `atMs` to a key frame. */
export interface Thumbnails {
  /** Returns the URI of a cache file, which the system removes when it needs the space. */
  create(videoUri: string, atMs: number): Promise<string>;
  /** Writes the thumbnail to the FileStore path `outputPath`. */
  save(videoUri: string, atMs: number, outputPath: string): Promise<void>;
}

export interface MediaServices {
  mediaEngine: MediaEngine;
  thumbnails: Thumbnails;
  /** The hidden view in which the engine runs. The app's root keeps it mounted. */
  MediaEngineHost: ComponentType;
}
