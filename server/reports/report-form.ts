import { z } from 'zod';

import { createTextSchema } from '@/shared/api/endpoint';
import { REPORT_LIMITS } from '@/shared/cloud-limits';

export const REPORT_REASONS = ['sexual', 'minor', 'abuse', 'impersonation', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: createTextSchema(REPORT_LIMITS.maxDetailsLength).default(''),
});
