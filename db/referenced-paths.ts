import { getTableColumns, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import * as schema from './schema';

/** A column holds the path of a stored file exactly when it is named `path` or its name ends in `Path`. */
export const isPathColumn = (columnName: string) => columnName === 'path' || columnName.endsWith('Path');

/** Returns the path of every file that a row references. */
export function listReferencedPaths(database: Database): Set<string> {
  const tables = Object.values<unknown>(schema).filter((value) => is(value, SQLiteTable));
  const paths = tables.flatMap((table) =>
    Object.entries(getTableColumns(table))
      .filter(([columnName]) => isPathColumn(columnName))
      .flatMap(([, column]) => database.select({ path: column }).from(table).all())
      .map((row) => row.path),
  );
  return new Set(paths.filter((path) => typeof path === 'string'));
}
