import type { Size } from '@/lib/export/crop';
import type { ExportClip, OutputPlan } from '@/lib/export/plan';
import type { SubjectSample } from '@/lib/subject/subject';

import type { CaptionImage, CaptionRequest, CoverRequest, MediaInfo, SourceRange } from './media-types';

/** The most file data in one message: 1 MB as base64. */
export const MAX_CHUNK_BYTES = 750_000;

/** The engine sees no path or URI: it reads and writes only the files that the app opened for a call. */
export interface InputFile {
  fileId: number;
  sizeBytes: number;
}

type WithInput<Request> = Omit<Request, 'uri'> & { input: InputFile };

export interface RenderClip extends Pick<ExportClip, 'draft'> {
  input: InputFile;
}

export interface RenderOutput extends OutputPlan {
  fileId: number;
}

/** One pass over the clips, which writes every output. */
export interface RenderRequest {
  clips: RenderClip[];
  audioBitrate: number;
  outputs: RenderOutput[];
}

export interface RenderResult extends Size {
  fileId: number;
  durationMs: number;
  isPacketCopy: boolean;
}

/** What the app calls in the engine. */
export type EngineMethods = {
  probe: { parameters: { input: InputFile }; result: MediaInfo };
  locateSubject: { parameters: WithInput<SourceRange>; result: SubjectSample[] };
  renderCover: { parameters: WithInput<CoverRequest> & { fileId: number }; result: Size };
  /** Writes 16-bit samples to `fileId`. */
  extractAudio: { parameters: WithInput<SourceRange> & { fileId: number }; result: void };
  renderCaption: { parameters: CaptionRequest; result: CaptionImage };
  renderVideos: { parameters: RenderRequest; result: RenderResult[] };
};

/** What the engine calls in the app. File data is base64. */
export type HostMethods = {
  reportReady: { parameters: { hasWebCodecs: boolean }; result: void };
  readFile: { parameters: { fileId: number; offset: number; length: number }; result: string };
  writeFile: { parameters: { fileId: number; offset: number; data: string }; result: void };
};
