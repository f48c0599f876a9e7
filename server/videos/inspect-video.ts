import { FilePathSource, Input, MP4, type InputVideoTrack } from 'mediabunny';

import { ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';
import { findNearestRatio, type Ratio } from '@/shared/ratio';
import { MEGABYTE } from '@/shared/units';

import { hasCompleteBoxes } from './mp4-boxes';

export type VideoInspection =
  | { isValid: true; durationSec: number; ratio: Ratio }
  | { isValid: false; code: 'not_mp4' | 'unsupported_codec' | 'video_too_long' };

/** H.264 Baseline, Main and High, which are 8-bit 4:2:0. No other codec plays in every browser. */
const PLAYABLE_VIDEO_CODEC_PATTERN = /^avc[13]\.(42|4d|64)/i;
const PLAYABLE_AUDIO_CODECS = ['aac', 'mp3', 'opus'];
/** Encoder padding makes an audio track slightly longer than its video. */
const AUDIO_PADDING_SEC = 0.1;

async function hasPlayableCodecs(input: Input, videoTrack: InputVideoTrack): Promise<boolean> {
  const audioTrack = await input.getPrimaryAudioTrack();
  const isAudioPlayable = !audioTrack || PLAYABLE_AUDIO_CODECS.includes((await audioTrack.getCodec()) ?? '');
  return isAudioPlayable && PLAYABLE_VIDEO_CODEC_PATTERN.test((await videoTrack.getCodecParameterString()) ?? '');
}

async function inspectInput(input: Input): Promise<VideoInspection> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) return { isValid: false, code: 'not_mp4' };
  if (!(await hasPlayableCodecs(input, videoTrack))) return { isValid: false, code: 'unsupported_codec' };

  // Durations come from the sample tables, not from the duration that the header states.
  const durationSec = Number((await videoTrack.computeDuration()).toFixed(3));
  if (!(durationSec > 0)) return { isValid: false, code: 'not_mp4' };
  const longestDurationSec = Math.max(durationSec, (await input.computeDuration()) - AUDIO_PADDING_SEC);
  if (longestDurationSec > ROOM_VIDEO_LIMITS.maxDurationSec) return { isValid: false, code: 'video_too_long' };

  const ratio = findNearestRatio({
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
  });
  return { isValid: true, durationSec, ratio };
}

/** Measures the file at `filePath` from its content, without decoding any frame. */
export async function inspectVideo(filePath: string): Promise<VideoInspection> {
  if (!(await hasCompleteBoxes(filePath))) return { isValid: false, code: 'not_mp4' };
  const input = new Input({ formats: [MP4], source: new FilePathSource(filePath, { maxCacheSize: MEGABYTE }) });
  try {
    return await inspectInput(input);
  } catch {
    return { isValid: false, code: 'not_mp4' };
  } finally {
    input.dispose();
  }
}
