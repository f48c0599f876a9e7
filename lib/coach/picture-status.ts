import type { Guide } from '@/lib/recorder/guide';

import type { FrameAnalysis } from './frame-analyzer';

export type LightStatus = 'good' | 'dark' | 'backlit';
export type FramingStatus = 'good' | 'unknown' | 'offCenter' | 'tooClose' | 'tooHigh' | 'tooLow';

const MIN_MEAN_LUMA = 60;
// Backlight needs a nearly white background and a subject without any highlight, so that a lit subject of any
// complexion in front of a pale wall is not reported.
const BACKLIGHT_MIN_BRIGHT_LUMA = 220;
const BACKLIGHT_MAX_HIGHLIGHT_LUMA = 70;
const MAX_CENTER_OFFSET = 0.13;
/** The space above the head may differ from the guide's by this fraction of the picture's height. */
const HEADROOM_TOLERANCE = 0.17;
const MIN_HEADROOM = 0.015;
/** As a multiple of the guide's width. The margin allows for hair and for the silhouette's blurred edge. */
const MAX_HEAD_WIDTH_RATIO = 1.15;

export function getLightStatus({ meanLuma, brightLuma, subjectHighlightLuma }: FrameAnalysis): LightStatus {
  if (meanLuma < MIN_MEAN_LUMA) return 'dark';
  const isSilhouette = subjectHighlightLuma !== null && subjectHighlightLuma < BACKLIGHT_MAX_HIGHLIGHT_LUMA;
  return isSilhouette && brightLuma > BACKLIGHT_MIN_BRIGHT_LUMA ? 'backlit' : 'good';
}

export function getFramingStatus({ box }: FrameAnalysis, { crop, subject }: Guide): FramingStatus {
  if (!box) return 'unknown';
  if (Math.abs(box.headX - 0.5) > MAX_CENTER_OFFSET) return 'offCenter';
  if ((box.headWidth ?? 0) > subject.width * MAX_HEAD_WIDTH_RATIO) return 'tooClose';
  if (box.top < Math.max(crop.top + MIN_HEADROOM, subject.top - HEADROOM_TOLERANCE)) return 'tooHigh';
  return box.top > subject.top + HEADROOM_TOLERANCE ? 'tooLow' : 'good';
}
