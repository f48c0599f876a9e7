import { clamp } from '@/lib/math';

import { SILENCE_DB_RANGE, type RehearsalSettings } from './settings';

/** How far above the room's noise a calibrated threshold lies. Speech at arm's length is 20 dB or more above it. */
const NOISE_MARGIN_DB = 8;
/** Calibration ignores the loudest fifth of its levels, such as the tap that started it. */
const NOISE_PERCENTILE = 0.8;

/** Follows one line. The silence timer starts at `cuedAtMs`, and each level at or above the threshold resets it. */
export function createSilenceDetector(cuedAtMs: number) {
  let lastSoundAtMs = cuedAtMs;
  return {
    /** Returns true once the level has stayed under `silenceDb` for `silenceMs`. */
    addLevel(levelDb: number, nowMs: number, settings: Pick<RehearsalSettings, 'silenceDb' | 'silenceMs'>): boolean {
      if (levelDb >= settings.silenceDb) lastSoundAtMs = nowMs;
      return nowMs - lastSoundAtMs >= settings.silenceMs;
    },
    /** Returns the time from the cue to the last sound, which is 0 if there was none. */
    getSpokenDurationMs: () => lastSoundAtMs - cuedAtMs,
  };
}

/** Returns the threshold for a room whose noise measured `noiseLevelsDb`. */
export function calibrateThreshold(noiseLevelsDb: readonly number[]): number {
  const sortedLevels = [...noiseLevelsDb].sort((first, second) => first - second);
  const noiseDb = sortedLevels[Math.floor((sortedLevels.length - 1) * NOISE_PERCENTILE)] ?? SILENCE_DB_RANGE.min;
  return clamp(Math.round(noiseDb + NOISE_MARGIN_DB), SILENCE_DB_RANGE.min, SILENCE_DB_RANGE.max);
}

/** Returns the position of `levelDb` on the meter, from 0 to 1. */
export const getMeterFraction = (levelDb: number): number =>
  clamp((levelDb - SILENCE_DB_RANGE.min) / (SILENCE_DB_RANGE.max - SILENCE_DB_RANGE.min), 0, 1);
