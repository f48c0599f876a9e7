import { SECOND_MS } from '@/shared/units';

import {
  computeMediaBitrate,
  getLowerShortSide,
  getShortSide,
  MIN_VIDEO_BITRATE,
  selectVideoSetting,
  type VideoSetting,
} from './bitrate';
import { getMaxShortSide, type ExportPlan, type OutputPlan } from './plan';

/** Bounds the time that fitting one file takes. */
export const MAX_PASS_COUNT = 5;
/** A file below this share of a limit that lowered its setting is encoded again at a higher one. */
const MIN_FILL = 0.5;
/** A smaller increase of the bitrate is not worth another pass. */
const MIN_BITRATE_GAIN = 1.2;
/** Past this multiple of the requested bitrate the encoder is at its coarsest, and only a smaller picture helps. */
const SATURATION_FACTOR = 1.5;
/** A repeated pass aims this far below its target, so that it is the last one. */
const RETRY_MARGIN = 0.95;

export interface MeasuredPass {
  setting: VideoSetting;
  sizeBytes: number;
}

/** Returns the video bitrate that `pass` reached, and the one that would fill the limit. */
function measureBitrates({ durationMs, audioBitrate }: ExportPlan, output: OutputPlan, pass: MeasuredPass) {
  const totalBitrate = (pass.sizeBytes * 8 * SECOND_MS) / durationMs;
  return {
    // The audio's share is nominal, and a file may have none.
    actualBitrate: Math.max(totalBitrate - audioBitrate, totalBitrate / 2),
    targetBitrate: RETRY_MARGIN * (computeMediaBitrate(output.maxSizeBytes, durationMs) - audioBitrate),
  };
}

function selectLowerSetting(plan: ExportPlan, output: OutputPlan, pass: MeasuredPass): VideoSetting | null {
  const { actualBitrate, targetBitrate } = measureBitrates(plan, output, pass);
  const { videoBitrate } = pass.setting;
  const shortSide = getShortSide(pass.setting);
  const correction = Math.min(RETRY_MARGIN, targetBitrate / actualBitrate);
  const lowerShortSide = getLowerShortSide(shortSide);
  if (lowerShortSide === null) {
    // The measured bitrate stays above the minimum here, even where the requested one does not.
    const isExhausted = videoBitrate < MIN_VIDEO_BITRATE && actualBitrate > videoBitrate * SATURATION_FACTOR;
    return isExhausted ? null : { ...pass.setting, videoBitrate: Math.ceil(videoBitrate * correction) };
  }
  if (actualBitrate > videoBitrate * SATURATION_FACTOR) {
    return selectVideoSetting(output.ratio, lowerShortSide, Math.max(MIN_VIDEO_BITRATE, videoBitrate * RETRY_MARGIN));
  }
  return selectVideoSetting(output.ratio, shortSide, Math.max(MIN_VIDEO_BITRATE, videoBitrate * correction));
}

function selectHigherSetting(plan: ExportPlan, output: OutputPlan, pass: MeasuredPass, maxShortSide: number) {
  const { actualBitrate, targetBitrate } = measureBitrates(plan, output, pass);
  const { videoBitrate } = pass.setting;
  const setting = selectVideoSetting(output.ratio, maxShortSide, (videoBitrate * targetBitrate) / actualBitrate);
  return setting && setting.videoBitrate > videoBitrate * MIN_BITRATE_GAIN ? setting : null;
}

/** Returns the setting at which to encode `output` again after `passes`, or null when no further pass is useful. */
export function selectNextSetting(plan: ExportPlan, output: OutputPlan, passes: MeasuredPass[]): VideoSetting | null {
  const lastPass = passes.at(-1);
  if (!lastPass || passes.length >= MAX_PASS_COUNT) return null;
  const isWithinLimit = (pass: MeasuredPass) => pass.sizeBytes <= output.maxSizeBytes;
  const earlierPasses = passes.slice(0, -1);
  if (!isWithinLimit(lastPass)) return selectLowerSetting(plan, output, lastPass);
  if (lastPass.sizeBytes >= output.maxSizeBytes * MIN_FILL || earlierPasses.some(isWithinLimit)) return null;
  const maxShortSide = earlierPasses.length > 0 ? getShortSide(lastPass.setting) : getMaxShortSide(plan.clips);
  return selectHigherSetting(plan, output, lastPass, maxShortSide);
}

/** Returns a duration that would fit in `sizeLimitBytes`, given that `pass` at the lowest setting did not. */
export function suggestDurationMs(plan: ExportPlan, sizeLimitBytes: number, pass: MeasuredPass): number {
  return Math.floor((RETRY_MARGIN * plan.durationMs * sizeLimitBytes) / pass.sizeBytes);
}
