import { z } from 'zod';

import { createTextSchema } from '@/shared/api/endpoint';

export const MAX_REASON_LENGTH = 500;

// A browser counts a line break as one character, but sends two.
const reasonSchema = z
  .string()
  .transform((text) => text.replaceAll('\r\n', '\n'))
  .pipe(createTextSchema(MAX_REASON_LENGTH).min(1));

/** What the moderator's page showed: the profile's revision, or the number of open reports. */
const version = z.coerce.number().int();

export const reviewFormSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('approve'), version }),
  z.object({ action: z.literal('reject'), version, reason: reasonSchema }),
]);
export type ReviewForm = z.output<typeof reviewFormSchema>;

export const resolutionFormSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss'), version }),
  z.object({ action: z.literal('takeDown'), version, reason: reasonSchema }),
]);
export type ResolutionForm = z.output<typeof resolutionFormSchema>;

/** `outdated` means that the target changed, or another moderator decided, after the page was loaded. */
export type DecisionOutcome = 'recorded' | 'outdated';
