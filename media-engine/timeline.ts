import { EncodedPacketSink } from 'mediabunny';

import type { DraftContent } from '@/lib/draft/draft';
import { selectFrameRate } from '@/lib/export/bitrate';
import { SECOND_MS } from '@/shared/units';

import { TIME_TOLERANCE_SEC } from './frames';
import type { MediaSource } from './source';

export interface OpenClip {
  source: MediaSource;
  draft: DraftContent;
}

/** A range of a source and its position in the output. */
export interface Segment {
  source: MediaSource;
  sourceStartSec: number;
  outputStartSec: number;
  outputEndSec: number;
}

export interface VideoSegment extends Segment, OpenClip {
  /** The source time that each output frame shows. */
  frameTimesSec: number[];
}

/** Returns the start of the frame that is on screen at the trim's start, so that audio and video start together. */
async function findStartSec({ source, draft }: OpenClip, frameRate: number): Promise<number> {
  const trimInSec = draft.trimInMs / SECOND_MS;
  const sink = new EncodedPacketSink(source.videoTrack);
  const packet = await sink.getPacket(trimInSec + TIME_TOLERANCE_SEC, { metadataOnly: true });
  return packet && trimInSec - packet.timestamp < 1 / frameRate ? packet.timestamp : trimInSec;
}

/** Lays `clips` end to end at one constant frame rate. Rounding to frames does not add up across joins. */
export async function createTimeline(clips: OpenClip[]) {
  const frameRate = selectFrameRate(Math.max(...clips.map(({ source }) => source.frameRate)));
  const segments: VideoSegment[] = [];
  let elapsedSec = 0;
  let frameCount = 0;
  for (const clip of clips) {
    const { source, draft } = clip;
    elapsedSec += (draft.trimOutMs - draft.trimInMs) / SECOND_MS;
    const length = Math.max(1, Math.round(elapsedSec * frameRate) - frameCount);
    const sourceStartSec = await findStartSec(clip, frameRate);
    // Sampling inside a source frame, not at its edge, keeps uneven timestamps from repeating or dropping frames.
    const firstTimeSec = sourceStartSec + 0.4 / source.frameRate;
    const lastTimeSec = draft.trimOutMs / SECOND_MS - TIME_TOLERANCE_SEC;
    segments.push({
      ...clip,
      sourceStartSec,
      outputStartSec: frameCount / frameRate,
      outputEndSec: (frameCount + length) / frameRate,
      frameTimesSec: Array.from({ length }, (_, index) => Math.min(firstTimeSec + index / frameRate, lastTimeSec)),
    });
    frameCount += length;
  }
  return { segments, frameRate, frameCount, durationSec: frameCount / frameRate };
}
