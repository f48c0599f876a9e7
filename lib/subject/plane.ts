/** One value per pixel, row by row. The loops are written out because Hermes has no JIT to inline a callback. */
export interface Plane {
  width: number;
  height: number;
  values: Float32Array;
}

export function createPlane({ width, height }: { width: number; height: number }): Plane {
  return { width, height, values: new Float32Array(width * height) };
}

/** Returns the value below which `fraction` (0 to 1) of `values` lie, or 0 for no values. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sortedValues = Float32Array.from(values).sort();
  return sortedValues[Math.floor((sortedValues.length - 1) * fraction)] ?? 0;
}

/** A prime, so that the samples do not line up in columns. */
const SAMPLE_STRIDE = 7;

/** Returns the approximate quantile of a plane, from a regular sample of its pixels. */
export function estimateQuantile({ values }: Plane, fraction: number): number {
  const samples: number[] = [];
  for (let index = 0; index < values.length; index += SAMPLE_STRIDE) samples.push(values[index] ?? 0);
  return getQuantile(samples, fraction);
}

export function getMean(values: Float32Array): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index] ?? 0;
  return total / values.length;
}

export function getMaximum(values: Float32Array): number {
  let maximum = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    if (value > maximum) maximum = value;
  }
  return maximum;
}

/** Returns `first + second * secondWeight`. */
export function addPlanes(first: Plane, second: Plane, secondWeight: number): Plane {
  const values = new Float32Array(first.values);
  for (let index = 0; index < values.length; index++) {
    values[index] = (values[index] ?? 0) + (second.values[index] ?? 0) * secondWeight;
  }
  return { ...first, values };
}

/** Averages each row over `radius` pixels to either side and transposes the result. */
function blurRowsAndTranspose({ width, height, values }: Plane, radius: number): Plane {
  const output = new Float32Array(values.length);
  const windowSize = 2 * radius + 1;
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    let sum = 0;
    for (let x = 0; x < radius && x < width; x++) sum += values[rowStart + x] ?? 0;
    for (let x = 0; x < width; x++) {
      if (x + radius < width) sum += values[rowStart + x + radius] ?? 0;
      output[x * height + y] = sum / windowSize;
      if (x >= radius) sum -= values[rowStart + x - radius] ?? 0;
    }
  }
  return { width: height, height: width, values: output };
}

/** A box blur that treats the outside of the plane as 0. */
export const blurPlane = (plane: Plane, radius: number) =>
  blurRowsAndTranspose(blurRowsAndTranspose(plane, radius), radius);
