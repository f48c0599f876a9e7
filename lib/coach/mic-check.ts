import { MIN_LEVEL_DB, type Levels } from '@/lib/audio/levels';
import { getQuantile } from '@/lib/subject/plane';

/** Counted from the tap. It leaves time to close the stream and show the result within 5 s. */
export const MIC_CHECK_DURATION_MS = 4200;
/** The user stays silent for this first part, which gives the noise floor. */
export const MIC_CHECK_SILENCE_MS = 1500;

const MAX_PEAK_DB = -3;
const MIN_PEAK_DB = -30;
const MAX_NOISE_FLOOR_DB = -45;
/** The noise floor is the level that this fraction of the chunks stays below. */
const NOISE_QUANTILE = 0.15;
const METER_RANGE_DB = 60;

export type SoundStatus = 'good' | 'clipped' | 'quiet' | 'noisy';

export interface MicCheckResult {
  peakDb: number;
  noiseFloorDb: number;
  status: SoundStatus;
}

function getSoundStatus(peakDb: number, noiseFloorDb: number): SoundStatus {
  if (peakDb > MAX_PEAK_DB) return 'clipped';
  if (noiseFloorDb > MAX_NOISE_FLOOR_DB) return 'noisy';
  return peakDb < MIN_PEAK_DB ? 'quiet' : 'good';
}

export function summarizeMicCheck(chunkLevels: readonly Levels[]): MicCheckResult {
  // A stream starts with digital silence, which says nothing about the room.
  const firstSoundIndex = chunkLevels.findIndex(({ peakDb }) => peakDb > MIN_LEVEL_DB);
  if (firstSoundIndex === -1) return { peakDb: MIN_LEVEL_DB, noiseFloorDb: MIN_LEVEL_DB, status: 'quiet' };
  const levels = chunkLevels.slice(firstSoundIndex);
  const peakDb = Math.max(...levels.map((level) => level.peakDb));
  const rmsLevelsDb = levels.map((level) => level.rmsDb);
  const noiseFloorDb = getQuantile(rmsLevelsDb, NOISE_QUANTILE);
  return { peakDb, noiseFloorDb, status: getSoundStatus(peakDb, noiseFloorDb) };
}

/** Returns the position of `levelDb` on a meter, from 0 to 1. */
export const getMeterFraction = (levelDb: number) => Math.max(0, 1 + levelDb / METER_RANGE_DB);
