import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { LANGUAGES } from '@/locales/languages';

import { createPersistOptions } from './persist-options';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

// Each field falls back alone, so a field that is missing or invalid does not reset the others.
const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  performerName: z.string().catch(''),
  defaultVoiceId: z.string().nullable().catch(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const useSettings = create<Settings>()(
  persist(() => settingsSchema.parse({}), createPersistOptions('settings', settingsSchema)),
);

/** Applies `changes` at once, and resolves when they are stored. */
export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  await useSettings.setState(changes);
}
