/** The level reported for digital silence, whose true level is -Infinity. */
export const MIN_LEVEL_DB = -100;

export interface Levels {
  /** The average power in dBFS. A full-scale sine is -3. */
  rmsDb: number;
  /** The largest sample in dBFS. */
  peakDb: number;
}

/** Converts a linear `amplitude`, where 1 is full scale, to dBFS. */
export const convertToDb = (amplitude: number): number => Math.max(MIN_LEVEL_DB, 20 * Math.log10(amplitude));

/** Measures mono `samples` that range from -1 to 1. */
export function measureLevels(samples: Float32Array): Levels {
  let squareSum = 0;
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0;
    squareSum += sample * sample;
    peak = Math.max(peak, Math.abs(sample));
  }
  return { rmsDb: convertToDb(Math.sqrt(squareSum / Math.max(1, samples.length))), peakDb: convertToDb(peak) };
}
