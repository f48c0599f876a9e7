import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import * as schema from './schema';

/** A column holds the path of a stored file exactly when it is named `path` or its name ends in `Path`. */
export const isPathColumn = (columnName: string) => columnName === 'path' || columnName.endsWith('Path');

export interface TableDescription {
  table: SQLiteTable;
  name: string;
  columns: Record<string, SQLiteColumn>;
  references: { column: SQLiteColumn; parentTable: SQLiteTable }[];
}

function describeTable(table: SQLiteTable): TableDescription {
  const references = getTableConfig(table).foreignKeys.flatMap((foreignKey) => {
    const { columns, foreignTable } = foreignKey.reference();
    return columns.map((column) => ({ column, parentTable: foreignTable }));
  });
  return { table, name: getTableName(table), columns: getTableColumns(table), references };
}

function describeTables(): TableDescription[] {
  const descriptions = new Map<SQLiteTable, TableDescription>();
  function addTable(table: SQLiteTable): void {
    if (descriptions.has(table)) return;
    const description = describeTable(table);
    for (const { parentTable } of description.references) addTable(parentTable);
    descriptions.set(table, description);
  }
  for (const value of Object.values<unknown>(schema)) if (is(value, SQLiteTable)) addTable(value);
  return [...descriptions.values()];
}

/** Every table of the schema, each after the tables that it references. */
export const TABLES: readonly TableDescription[] = describeTables();
