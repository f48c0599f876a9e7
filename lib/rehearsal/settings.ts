import { z } from 'zod';

export const HIDE_MODES = ['visible', 'initials', 'hidden'] as const;
export type HideMode = (typeof HIDE_MODES)[number];

export const SILENCE_MS_RANGE = { min: 400, max: 5000, step: 100 } as const;
export const SILENCE_DB_RANGE = { min: -70, max: -10, step: 1 } as const;
export const RATE_RANGE = { min: 0.5, max: 1.5, step: 0.05 } as const;
export const PITCH_RANGE = { min: 0.5, max: 1.5, step: 0.05 } as const;

export const characterVoiceSchema = z.object({
  speaker: z.string(),
  /** Null leaves the choice to `assignVoices`. */
  voiceId: z.string().nullable(),
  rate: z.number(),
  pitch: z.number(),
});
export type CharacterVoice = z.infer<typeof characterVoiceSchema>;

export interface RehearsalSettings {
  /** Null until the user chooses; `resolveRole` then falls back to the project's role. */
  myRole: string | null;
  /** The voice of every character that has none in `characterVoices`. */
  voiceId: string | null;
  characterVoices: CharacterVoice[];
  isDetectorEnabled: boolean;
  silenceMs: number;
  silenceDb: number;
  isLooping: boolean;
  hideMode: HideMode;
}

export const DEFAULT_REHEARSAL_SETTINGS: RehearsalSettings = {
  myRole: null,
  voiceId: null,
  characterVoices: [],
  isDetectorEnabled: false,
  silenceMs: 1200,
  silenceDb: -45,
  isLooping: false,
  hideMode: 'visible',
};
