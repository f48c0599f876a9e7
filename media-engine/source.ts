import {
  Input,
  IsobmffInputFormat,
  MATROSKA,
  MP4,
  QTFF,
  WEBM,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  type Source,
} from 'mediabunny';

import { MAX_FRAME_RATE } from '@/lib/export/bitrate';
import type { Size } from '@/lib/export/crop';
import { UserError } from '@/lib/user-error';

import { isAacTrack } from './audio/decode-audio';

/** Muxers count the delay of B-frames and the last frame's length differently, so a declared duration is inexact. */
const MAX_MISSING_FRAME_COUNT = 8;

/** An open, complete video file that this device can decode. */
export interface MediaSource {
  videoTrack: InputVideoTrack;
  audioTrack: InputAudioTrack | null;
  /** The upright display size. */
  size: Size;
  /** The time of the first frame, and the end of the last. */
  startSec: number;
  endSec: number;
  /** MAX_FRAME_RATE for a variable frame rate that follows no grid. */
  frameRate: number;
  close(): void;
}

export const createDamagedError = (cause?: unknown) => new UserError('media.error.truncated', {}, { cause });

async function createUndecodableError(track: InputTrack): Promise<UserError> {
  const codec = (await track.getCodec()) ?? (await track.getInternalCodecId()) ?? '?';
  return new UserError('media.error.undecodable', { codec: String(codec).toUpperCase() });
}

/** Returns whether the frames in the file end well before the duration that its header declares. */
async function isTruncated(input: Input, videoTrack: InputVideoTrack, frameRate: number): Promise<boolean> {
  // MP4 declares a duration for each track, and Matroska one for the whole file.
  const media = (await input.getFormat()) instanceof IsobmffInputFormat ? videoTrack : input;
  const missingSec = ((await media.getDurationFromMetadata()) ?? 0) - (await media.computeDuration());
  return missingSec > MAX_MISSING_FRAME_COUNT / Math.min(frameRate, MAX_FRAME_RATE);
}

/** Returns the first audio track that can be decoded: an iPhone adds a spatial track that only Apple's players read. */
async function findAudioTrack(input: Input): Promise<InputAudioTrack | null> {
  const primaryTrack = await input.getPrimaryAudioTrack();
  if (!primaryTrack) return null;
  for (const track of [primaryTrack, ...(await input.getAudioTracks())]) {
    if ((await isAacTrack(track)) || (await track.canDecode())) return track;
  }
  throw await createUndecodableError(primaryTrack);
}

async function readSource(input: Input): Promise<MediaSource> {
  if (!(await input.canRead())) throw new UserError('media.error.notVideo');
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) {
    // A camera writes the index last, so an MP4 file that was cut short has no tracks at all.
    const isIndexMissing =
      (await input.getFormat()) instanceof IsobmffInputFormat && (await input.getTracks()).length === 0;
    throw isIndexMissing ? createDamagedError() : new UserError('media.error.notVideo');
  }
  if (!(await videoTrack.canDecode())) throw await createUndecodableError(videoTrack);
  const audioTrack = await findAudioTrack(input);
  const endSec = await videoTrack.computeDuration();
  const frameRate = (await videoTrack.computeFrameRateMetrics()).underlyingFrameRate ?? MAX_FRAME_RATE;
  if (endSec <= 0 || (await isTruncated(input, videoTrack, frameRate))) throw createDamagedError();
  return {
    videoTrack,
    audioTrack,
    size: { width: await videoTrack.getDisplayWidth(), height: await videoTrack.getDisplayHeight() },
    startSec: await videoTrack.getFirstTimestamp(),
    endSec,
    frameRate,
    close: () => input.dispose(),
  };
}

/** Opens a video file, or rejects with a UserError that names why it is unusable. */
export async function openSource(source: Source): Promise<MediaSource> {
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    return await readSource(input);
  } catch (error) {
    input.dispose();
    throw error instanceof UserError ? error : createDamagedError(error);
  }
}

export async function withSource<Result>(source: Source, read: (source: MediaSource) => Promise<Result>) {
  const mediaSource = await openSource(source);
  try {
    return await read(mediaSource);
  } finally {
    mediaSource.close();
  }
}
