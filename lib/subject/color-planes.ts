import type { SmallFrame } from './frame';
import { createPlane, getMean, type Plane } from './plane';

/** A frame as luma and two colour differences, brightened so that a dark picture has ordinary contrast. */
export interface ColorPlanes {
  luma: Plane;
  blueDifference: Plane;
  redDifference: Plane;
}

const TARGET_MEAN_LUMA = 128;
/** A larger gain would turn sensor noise into edges. */
const MAX_GAIN = 3;

/** Returns the BT.601 luma of each pixel, from 0 to 255. */
export function computeLuma(frame: SmallFrame): Plane {
  const { pixels } = frame;
  const luma = createPlane(frame);
  for (let index = 0; index < luma.values.length; index++) {
    const offset = index * 4;
    luma.values[index] =
      0.299 * (pixels[offset] ?? 0) + 0.587 * (pixels[offset + 1] ?? 0) + 0.114 * (pixels[offset + 2] ?? 0);
  }
  return luma;
}

export function computeColorPlanes(frame: SmallFrame): ColorPlanes {
  const luma = computeLuma(frame);
  const blueDifference = createPlane(frame);
  const redDifference = createPlane(frame);
  const gain = Math.min(MAX_GAIN, TARGET_MEAN_LUMA / getMean(luma.values));
  for (let index = 0; index < luma.values.length; index++) {
    const value = luma.values[index] ?? 0;
    luma.values[index] = value * gain;
    blueDifference.values[index] = ((frame.pixels[index * 4 + 2] ?? 0) - value) * gain;
    redDifference.values[index] = ((frame.pixels[index * 4] ?? 0) - value) * gain;
  }
  return { luma, blueDifference, redDifference };
}
