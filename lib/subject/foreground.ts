import type { ColorPlanes } from './color-planes';
import { createPlane, estimateQuantile, getQuantile, type Plane } from './plane';

/** Shading on a wall changes by less than this from one pixel to the next. */
const MIN_EDGE_STEP = 4;
/** A border pixel within this colour distance of the border's median is certainly background. */
const BORDER_TOLERANCE = 25;
/** The sum of edges between a pixel and the border at which the pixel is fully foreground. */
const FULL_DISTANCE = 40;
/** Shoulders reach the sides lower down, so only this upper fraction of each side counts as border. */
const SIDE_BORDER_FRACTION = 0.6;

/** Returns the colour distance between each pixel and the one `indexOffset` before it. */
function computeSteps({ luma, blueDifference, redDifference }: ColorPlanes, indexOffset: number): Plane {
  const steps = createPlane(luma);
  const [lumas, blues, reds] = [luma.values, blueDifference.values, redDifference.values];
  for (let index = indexOffset; index < lumas.length; index++) {
    const other = index - indexOffset;
    const lumaStep = (lumas[index] ?? 0) - (lumas[other] ?? 0);
    const blueStep = (blues[index] ?? 0) - (blues[other] ?? 0);
    const redStep = (reds[index] ?? 0) - (reds[other] ?? 0);
    steps.values[index] = Math.sqrt(lumaStep * lumaStep + blueStep * blueStep + redStep * redStep);
  }
  const noiseStep = Math.max(MIN_EDGE_STEP, 1.4 * estimateQuantile(steps, 0.3));
  for (let index = 0; index < lumas.length; index++) {
    const step = (steps.values[index] ?? 0) - noiseStep;
    steps.values[index] = step > 0 ? step : 0;
  }
  return steps;
}

/** Starts the distances at the border. A border pixel of an unusual colour may be the subject, so it starts higher. */
function seedDistances({ luma, blueDifference, redDifference }: ColorPlanes): Float32Array {
  const { width, height } = luma;
  const borderIndexes = Array.from({ length: width }, (_, x) => x);
  for (let y = 1; y < height * SIDE_BORDER_FRACTION; y++) borderIndexes.push(y * width, (y + 1) * width - 1);
  const deviations = [luma, blueDifference, redDifference].map(({ values }) => {
    const borderValues = borderIndexes.map((index) => values[index] ?? 0);
    const median = getQuantile(borderValues, 0.5);
    return borderValues.map((value) => value - median);
  });
  const distances = new Float32Array(width * height).fill(FULL_DISTANCE);
  borderIndexes.forEach((index, borderIndex) => {
    const deviation = Math.hypot(...deviations.map((channel) => channel[borderIndex] ?? 0));
    distances[index] = Math.min(FULL_DISTANCE, Math.max(0, deviation - BORDER_TOLERANCE));
  });
  return distances;
}

/**
 * Returns, from 0 to 1, how strongly edges separate each pixel from the top and upper sides of the picture.
 * It is a geodesic distance, so a wall with uneven light stays background whatever its colour.
 */
export function computeForeground(planes: ColorPlanes): Plane {
  const { width, height } = planes.luma;
  const stepsX = computeSteps(planes, 1).values;
  const stepsY = computeSteps(planes, width).values;
  const distances = seedDistances(planes);

  function propagate(index: number, neighborIndex: number, step = 0) {
    const distance = (distances[neighborIndex] ?? FULL_DISTANCE) + step;
    if (distance < (distances[index] ?? 0)) distances[index] = distance;
  }
  // Paths run down and sideways, which reaches the gaps beside a neck in one sweep.
  for (let y = 0; y < height; y++) {
    const first = y * width;
    const last = first + width - 1;
    for (let index = first; y > 0 && index <= last; index++) propagate(index, index - width, stepsY[index]);
    for (let index = first + 1; index <= last; index++) propagate(index, index - 1, stepsX[index]);
    for (let index = last - 1; index >= first; index--) propagate(index, index + 1, stepsX[index + 1]);
  }
  for (let index = 0; index < distances.length; index++) distances[index] = (distances[index] ?? 0) / FULL_DISTANCE;
  return { width, height, values: distances };
}
