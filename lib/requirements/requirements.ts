import { z } from 'zod';

import { FRAMINGS } from '@/shared/framing';
import { RATIOS } from '@/shared/ratio';

export const deadlineSchema = z.object({
  /** The calendar date as the brief states it. */
  date: z.iso.date(),
  /** HH:mm in the brief's time zone. */
  time: z.iso.time({ precision: -1 }).nullable(),
  /** Null where the brief states no time zone: the time is then the user's local time. */
  utcOffsetMinutes: z.int().nullable(),
});
export type Deadline = z.infer<typeof deadlineSchema>;

export const requirementsSchema = z.object({
  deadline: deadlineSchema.nullable(),
  framing: z.enum(FRAMINGS).nullable(),
  maxFileMB: z.number().positive().nullable(),
  ratios: z.array(z.enum(RATIOS)),
  maxDurationSec: z.int().positive().nullable(),
  minDurationSec: z.int().positive().nullable(),
  subtitlesRequired: z.boolean(),
  /** The pattern as the brief writes it, such as Lastname_Firstname_MAYA. */
  fileNameRule: z.string().nullable(),
  /** An email address or a URL. */
  submitTo: z.string().nullable(),
});
export type Requirements = z.infer<typeof requirementsSchema>;

export const EMPTY_REQUIREMENTS: Requirements = {
  deadline: null,
  framing: null,
  maxFileMB: null,
  ratios: [],
  maxDurationSec: null,
  minDurationSec: null,
  subtitlesRequired: false,
  fileNameRule: null,
  submitTo: null,
};

export const CHECKLIST_KINDS = ['duration', 'size', 'ratio', 'subtitle', 'custom'] as const;
export type ChecklistKind = (typeof CHECKLIST_KINDS)[number];

export const CHECKLIST_TOPICS = [
  'slate',
  'fullBodyShot',
  'profiles',
  'hands',
  'headshot',
  'resume',
  'fileName',
  'plainBackground',
  'singleFile',
  'separateFiles',
] as const;
export type ChecklistTopic = (typeof CHECKLIST_TOPICS)[number];

export const TAKE_KINDS = ['scene', 'slate'] as const;
export type TakeKind = (typeof TAKE_KINDS)[number];
