import {
  EncodedPacketSink,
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

/** Returns whether the file holds the data of the last packets that its index lists. */
async function hasFinalPackets(track: InputTrack): Promise<boolean> {
  const sink = new EncodedPacketSink(track);
  if (!(await sink.getPacket(Infinity, { metadataOnly: true }))) return true;
  let packet = await sink.getPacket(Infinity);
  // B-frames are stored after the packet that is shown last.
  while (packet && (await sink.getNextPacket(packet, { metadataOnly: true })))
    packet = await sink.getNextPacket(packet);
  return packet !== null;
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
  const isComplete =
    endSec > 0 && (await hasFinalPackets(videoTrack)) && (!audioTrack || (await hasFinalPackets(audioTrack)));
  if (!isComplete) throw createDamagedError();
  return {
    videoTrack,
    audioTrack,
    size: { width: await videoTrack.getDisplayWidth(), height: await videoTrack.getDisplayHeight() },
    startSec: await videoTrack.getFirstTimestamp(),
    endSec,
    frameRate: (await videoTrack.computeFrameRateMetrics()).underlyingFrameRate ?? MAX_FRAME_RATE,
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
