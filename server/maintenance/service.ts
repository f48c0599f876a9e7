import type { ServerContext } from '@/server/context';
import { HOUR_MS, MINUTE_MS } from '@/shared/units';

import { deleteExpiredRows, findUnreferencedKeys } from './repository';

/** A younger file can belong to an upload that another process is still handling. */
const MIN_STRAY_FILE_AGE_MS = HOUR_MS;
const MAINTENANCE_INTERVAL_MS = 30 * MINUTE_MS;
const BATCH_SIZE = 1000;

async function removeStrayFiles({ database, mediaStore }: ServerContext) {
  const batch: string[] = [];
  const flushBatch = async () => mediaStore.remove(await findUnreferencedKeys(database, batch.splice(0)));
  for await (const key of mediaStore.listKeysBefore(new Date(Date.now() - MIN_STRAY_FILE_AGE_MS))) {
    batch.push(key);
    if (batch.length === BATCH_SIZE) await flushBatch();
  }
  await flushBatch();
}

async function runMaintenance(context: ServerContext) {
  try {
    await deleteExpiredRows(context.database);
    await removeStrayFiles(context);
    context.logger.info('Maintenance finished');
  } catch (error) {
    context.logger.error({ error }, 'Maintenance failed');
  }
}

/** Runs maintenance now and periodically, which is safe in several processes. Returns the function that stops it. */
export function startMaintenance(context: ServerContext): () => Promise<void> {
  let currentRun = runMaintenance(context);
  const timer = setInterval(() => (currentRun = runMaintenance(context)), MAINTENANCE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
