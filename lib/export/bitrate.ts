import type { Ratio } from '@/shared/ratio';
import { SECOND_MS } from '@/shared/units';

import type { Size } from './crop';
import { FULL_SIZES } from './safe-zone';

export const MAX_FRAME_RATE = 30;
const MIN_SMOOTH_FRAME_RATE = 23.9;
export const MAX_SHORT_SIDE = 1080;

/** `bitrate` applies without a size limit. Below `minBitrate` the picture breaks up, so the next level takes over. */
const QUALITY_LEVELS = [
  { shortSide: 1080, bitrate: 8_000_000, minBitrate: 2_000_000 },
  { shortSide: 720, bitrate: 5_000_000, minBitrate: 1_000_000 },
  { shortSide: 540, bitrate: 3_000_000, minBitrate: 550_000 },
  { shortSide: 360, bitrate: 1_500_000, minBitrate: 200_000 },
] as const;
type QualityLevel = { shortSide: number; bitrate: number; minBitrate: number };
const LOWEST_LEVEL: QualityLevel = QUALITY_LEVELS[3];

/** The lowest video bitrate that is watchable at any size. */
export const MIN_VIDEO_BITRATE = LOWEST_LEVEL.minBitrate;
export const MIN_AUDIO_BITRATE = 64_000;
export const MAX_AUDIO_BITRATE = 160_000;

/** The MP4 index, which is reserved at the start of the file, expressed as a bitrate and a constant. */
const CONTAINER_BITRATE = 32_000;
const CONTAINER_HEADER_BYTES = 8000;
/** The share of a size limit that the first pass aims at, since encoders overshoot. */
const TARGET_FILL = 0.92;

export interface VideoSetting extends Size {
  videoBitrate: number;
}

const roundToEven = (value: number) => Math.max(2, 2 * Math.round(value / 2));

export const getShortSide = ({ width, height }: Size) => Math.min(width, height);

/** Returns the even frame size of `ratio` whose short side is at most `shortSide`. */
export function getFrameSize(ratio: Ratio, shortSide: number): Size {
  const scale = (shortSide - (shortSide % 2)) / MAX_SHORT_SIDE;
  return { width: roundToEven(FULL_SIZES[ratio].width * scale), height: roundToEven(FULL_SIZES[ratio].height * scale) };
}

/** Returns the levels for a source of `maxShortSide`, best first. A source between two levels keeps its own size. */
function getQualityLevels(maxShortSide: number): QualityLevel[] {
  const shortSide = Math.min(maxShortSide, MAX_SHORT_SIDE);
  const levelBelow = QUALITY_LEVELS.find((level) => level.shortSide <= shortSide) ?? LOWEST_LEVEL;
  return [{ ...levelBelow, shortSide }, ...QUALITY_LEVELS.filter((level) => level.shortSide < shortSide)];
}

/** Returns the best setting within `maxVideoBitrate` and `maxShortSide`, or null if none is watchable. */
export function selectVideoSetting(ratio: Ratio, maxShortSide: number, maxVideoBitrate: number): VideoSetting | null {
  const level = getQualityLevels(maxShortSide).find(({ minBitrate }) => minBitrate <= maxVideoBitrate);
  if (!level) return null;
  return {
    ...getFrameSize(ratio, level.shortSide),
    videoBitrate: Math.floor(Math.min(level.bitrate, maxVideoBitrate)),
  };
}

/** Returns the short side of the level below `shortSide`, or null at the lowest level. */
export const getLowerShortSide = (shortSide: number) => getQualityLevels(shortSide)[1]?.shortSide ?? null;

/** Returns the combined video and audio bitrate at which `durationMs` fits in `maxSizeBytes`. */
export function computeMediaBitrate(maxSizeBytes: number, durationMs: number): number {
  return ((maxSizeBytes * TARGET_FILL - CONTAINER_HEADER_BYTES) * 8 * SECOND_MS) / durationMs - CONTAINER_BITRATE;
}

/** The inverse of `computeMediaBitrate`: the size that `durationMs` at `mediaBitrate` stays within. */
export function computeMaxSizeBytes(mediaBitrate: number, durationMs: number): number {
  const expectedBytes = ((mediaBitrate + CONTAINER_BITRATE) * durationMs) / (8 * SECOND_MS) + CONTAINER_HEADER_BYTES;
  return Math.ceil(expectedBytes / TARGET_FILL);
}

/** Returns the longest duration that fits in `maxSizeBytes` at the lowest watchable setting. */
export function computeMaxDurationMs(maxSizeBytes: number): number {
  const bitrate = MIN_VIDEO_BITRATE + MIN_AUDIO_BITRATE + CONTAINER_BITRATE;
  return Math.max(0, Math.floor(((maxSizeBytes * TARGET_FILL - CONTAINER_HEADER_BYTES) * 8 * SECOND_MS) / bitrate));
}

/** Returns the AAC bitrate for a file of `mediaBitrate`, so that audio leaves a small file room for video. */
export function selectAudioBitrate(mediaBitrate: number): number {
  if (mediaBitrate >= 2_000_000) return MAX_AUDIO_BITRATE;
  return mediaBitrate >= 700_000 ? 96_000 : MIN_AUDIO_BITRATE;
}

/** Returns the largest size within `size` whose sides are multiples of 16, which some Android encoders require. */
export function getAlignedFrameSize(ratio: Ratio, size: Size): Size {
  const { step, maxShortSide } = ratio === '4:5' ? { step: 64, maxShortSide: 1024 } : { step: 144, maxShortSide: 720 };
  const stepCount = Math.floor(Math.min(getShortSide(size), maxShortSide) / step);
  return getFrameSize(ratio, Math.max(1, stepCount) * step);
}

/** Returns the output's frame rate: the source's, else a whole fraction of it that is still smooth, else the maximum. */
export function selectFrameRate(sourceFrameRate: number): number {
  const frameRate = sourceFrameRate / Math.ceil(sourceFrameRate / MAX_FRAME_RATE);
  return frameRate === sourceFrameRate || frameRate >= MIN_SMOOTH_FRAME_RATE ? frameRate : MAX_FRAME_RATE;
}
