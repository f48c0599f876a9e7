// Reads and inserts all rows of one project. It follows the schema's foreign keys, so a new table needs no code here.
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { entryNameSchema, type Manifest, type StoredRow } from '@/lib/backup/manifest';
import { createId } from '@/lib/id';
import { getProjectDirectory, getProjectPath } from '@/lib/project/paths';
import { UserError } from '@/lib/user-error';

import type { Database } from './database';
import { isPathColumn, TABLES, type TableDescription } from './project-tables';
import { projects } from './schema';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

type Tables = Manifest['tables'];

const mapEntries = <From, To>(object: Record<string, From>, mapValue: (value: From, name: string) => To) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value, name)]));

/** Returns the condition that selects the rows of a table that belong to the project, or null if it has none. */
function getOwnerCondition(database: Database, { table, references }: TableDescription, projectId: string): SQL | null {
  if (table === projects) return eq(projects.id, projectId);
  const owner = references.find(({ column }) => column.notNull);
  const parent = TABLES.find((description) => description.table === owner?.parentTable);
  const parentCondition = parent && getOwnerCondition(database, parent, projectId);
  if (!owner || !parent?.columns.id || !parentCondition) return null;
  return inArray(owner.column, database.select({ id: parent.columns.id }).from(parent.table).where(parentCondition));
}

/** Returns the project's rows, without those of `excludedTables`, and the entry names of the files that they reference. */
export function readProjectSnapshot(database: Database, projectId: string, excludedTables: SQLiteTable[]) {
  const tables: Tables = {};
  const entryNames = new Set<string>();

  function toEntryName(path: string): string {
    const entryName = path.slice(getProjectDirectory(projectId).length + 1);
    entryNames.add(entryName);
    return entryName;
  }

  for (const description of TABLES) {
    const condition = getOwnerCondition(database, description, projectId);
    if (!condition || excludedTables.includes(description.table)) continue;
    const storedValues = mapEntries(description.columns, (column) => sql<StoredRow[string]>`${column}`);
    const rows = database
      .select(storedValues)
      .from(description.table)
      .where(condition)
      .orderBy(sql`rowid`)
      .all();
    tables[description.name] = rows.map((row) =>
      mapEntries(row, (value, name) => (isPathColumn(name) && typeof value === 'string' ? toEntryName(value) : value)),
    );
  }
  return { tables, entryNames };
}

/** Throws when `tables` has a table or column that this version lacks, since importing the rest would lose it. */
export function assertKnownSchema(tables: Tables): void {
  for (const [tableName, rows] of Object.entries(tables)) {
    const columns = TABLES.find(({ name }) => name === tableName)?.columns;
    const isKnown = columns && rows.every((row) => Object.keys(row).every((name) => Object.hasOwn(columns, name)));
    if (!isKnown) throw new UserError('backup.error.newerVersion');
  }
}

function insertRows(database: Database, tables: Tables, projectId: string): void {
  const [project, ...otherProjects] = tables.projects ?? [];
  if (!project || otherProjects.length > 0) throw new RangeError('tables.projects must have exactly one row');
  const newIds = new Map<unknown, string>(
    Object.values(tables).flatMap((rows) => rows.flatMap((row) => (row.id ? [[row.id, createId()]] : []))),
  );
  newIds.set(project.id, projectId);

  function convertValue(value: StoredRow[string], name: string, column: SQLiteColumn, isId: boolean): unknown {
    if (value === null) return null;
    if (isId && !newIds.has(value)) throw new RangeError(`${name} (${value}) refers to no row of the backup`);
    if (isId) return newIds.get(value);
    if (isPathColumn(name)) return getProjectPath(projectId, entryNameSchema.parse(value));
    if (column.enumValues && !column.enumValues.includes(String(value)))
      throw new RangeError(`${name} (${value}) is invalid`);
    if (column.dataType !== 'custom') return column.mapFromDriverValue(value);
    // A JSON value can hold IDs too, as a take's cue times do.
    return column.mapFromDriverValue(String(value).replace(UUID_PATTERN, (id) => newIds.get(id) ?? id));
  }

  for (const { table, name, columns, references } of TABLES) {
    const isIdColumn = (column: SQLiteColumn) =>
      column === columns.id || references.some((reference) => reference.column === column);
    for (const row of tables[name] ?? []) {
      // A column that is newer than the backup is undefined here, and so takes its default.
      const values = mapEntries(columns, (column, columnName) => {
        const value = row[columnName];
        return value === undefined ? undefined : convertValue(value, columnName, column, isIdColumn(column));
      });
      database.insert(table).values(values).run();
    }
  }
}

/** Inserts `tables` as the new project `projectId`, giving every row a new ID. It inserts all rows or none. */
export function insertProjectSnapshot(database: Database, tables: Tables, projectId: string): void {
  database.transaction((transaction) => insertRows(transaction, tables, projectId));
}
