import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/hooks/persist-options';

export const COUNTDOWNS_SEC = [3, 10, 20] as const;

const recorderSettingsSchema = z.object({
  facing: z.enum(['front', 'back']).catch('front'),
  countdownSec: z.literal(COUNTDOWNS_SEC).catch(3),
  isTeleprompterOn: z.boolean().catch(false),
  /** In landscape, the lens may be at either end of the phone. */
  areSidesSwapped: z.boolean().catch(false),
  // Each scale multiplies a default.
  textScale: z.number().positive().catch(1),
  speedScale: z.number().positive().catch(1),
  pauseScale: z.number().positive().catch(1),
});
type RecorderSettings = z.infer<typeof recorderSettingsSchema>;

export const useRecorderSettings = create<RecorderSettings>()(
  persist(() => recorderSettingsSchema.parse({}), createPersistOptions('recorder', recorderSettingsSchema)),
);

export const updateRecorderSettings = (changes: Partial<RecorderSettings>) => useRecorderSettings.setState(changes);
