import type { CaptionStyle, Crop } from '@/lib/draft/draft';
import type { Size } from '@/lib/export/crop';
import type { Ratio } from '@/shared/ratio';
import { SECOND_MS } from '@/shared/units';

/** The sample rate of extracted audio, which is mono. */
export const PCM_SAMPLE_RATE = 16_000;
/** The longest window that one `extractAudio` call returns. */
export const MAX_AUDIO_WINDOW_MS = 60_000;

/** `width` and `height` are the upright display size, after rotation and pixel aspect ratio. */
export interface MediaInfo extends Size {
  durationMs: number;
  sizeBytes: number;
  frameRate: number;
  hasAudio: boolean;
}

/** A range of a video file, in source time. */
export interface SourceRange {
  uri: string;
  startMs: number;
  endMs: number;
}

export interface CoverRequest {
  uri: string;
  /** Source time. The cover is the frame that is on screen then. */
  atMs: number;
  ratio: Ratio;
  crop: Crop;
  name?: string;
  role?: string;
}

export interface CaptionRequest {
  text: string;
  lang: string;
  ratio: Ratio;
  style: Pick<CaptionStyle, 'preset' | 'scale'>;
}

/** `width` and `height` are fractions of the output frame: pass them to `getCaptionRect` for the placement. */
export interface CaptionImage extends Size {
  /** A PNG data URI. */
  uri: string;
}

export interface RenderedFile extends Size {
  path: string;
  sizeBytes: number;
}

export interface ExportedVideo extends RenderedFile {
  ratio: Ratio;
  durationMs: number;
  isPacketCopy: boolean;
}

export const getPcmSampleCount = ({ startMs, endMs }: Omit<SourceRange, 'uri'>) =>
  Math.round(((endMs - startMs) * PCM_SAMPLE_RATE) / SECOND_MS);
