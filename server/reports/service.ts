import type { ServerContext } from '@/server/context';
import { HOUR_MS } from '@/shared/units';

import { insertReport, type NewReport } from './repository';

const REPORT_LIMIT = { name: 'report', maxRequestCount: 20, windowMs: HOUR_MS };

/** Files `report` for a target that the caller has checked the reporter can see. */
export async function submitReport(context: ServerContext, report: NewReport, clientAddress: string) {
  await context.rateLimiter.consume(REPORT_LIMIT, clientAddress);
  await insertReport(context.database, report);
}
