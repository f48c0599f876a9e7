import type { SoundStatus } from './mic-check';
import type { FramingStatus, LightStatus } from './picture-status';

/** A null status has not been measured yet. */
export interface CoachStatus {
  light: LightStatus | null;
  framing: FramingStatus | null;
  sound: SoundStatus | null;
}

/** The problem that spoils a take most comes first. */
const PROBLEMS = [
  'dark',
  'clipped',
  'backlit',
  'offCenter',
  'tooClose',
  'tooHigh',
  'tooLow',
  'noisy',
  'quiet',
  'unknown',
] as const;

export type Tip = (typeof PROBLEMS)[number] | 'ready';

/** Returns the one tip to show, or null while there is nothing to say. */
export function selectTip({ light, framing, sound }: CoachStatus): Tip | null {
  const problem = PROBLEMS.find((candidate) => candidate === light || candidate === framing || candidate === sound);
  return problem ?? (light ? 'ready' : null);
}
