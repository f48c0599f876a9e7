import type { Database } from './database';
import { isPathColumn, TABLES } from './project-tables';

/** Returns the path of every file that a row references. */
export function listReferencedPaths(database: Database): Set<string> {
  const paths = TABLES.flatMap(({ table, columns }) =>
    Object.entries(columns)
      .filter(([columnName]) => isPathColumn(columnName))
      .flatMap(([, column]) => database.select({ path: column }).from(table).all())
      .map((row) => row.path),
  );
  return new Set(paths.filter((path) => typeof path === 'string'));
}
