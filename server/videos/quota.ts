import type { Database } from '@/server/db/database';
import type { Quota } from '@/shared/api/videos';
import { QUOTA_BYTES } from '@/shared/cloud-limits';

import { sumVideoBytes } from './repository';

/** Usage is summed from the video rows on every call: there is no counter that a failure could leave wrong. */
export async function getQuota(database: Database, userId: string): Promise<Quota> {
  const usedBytes = await sumVideoBytes(database, userId);
  return { limitBytes: QUOTA_BYTES, usedBytes, remainingBytes: Math.max(0, QUOTA_BYTES - usedBytes) };
}
