import { get, set } from 'idb-keyval';

import type { Database } from '@/db/database';
import { openSqlJsDatabase } from '@/dev/sql-js-database';

const STORAGE_KEY = 'sidelight.db';

/** Opens the preview's database, which is copied to IndexedDB after each task that writes to it. */
export async function openBrowserDatabase(): Promise<Database> {
  let isSaveScheduled = false;

  function saveDatabase() {
    isSaveScheduled = false;
    set(STORAGE_KEY, exportBytes()).catch(console.error);
  }

  const { database, exportBytes } = await openSqlJsDatabase({
    config: { locateFile: (fileName) => `/vendor/${fileName}` },
    bytes: await get<Uint8Array>(STORAGE_KEY),
    onQuery(query) {
      if (isSaveScheduled || !/^\s*(insert|update|delete)/i.test(query)) return;
      isSaveScheduled = true;
      setTimeout(saveDatabase);
    },
  });
  return database;
}
