import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { idColumn } from './columns';
import { projectIdColumn } from './projects';

export const scriptLines = sqliteTable(
  'script_lines',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    order: integer().notNull(),
    speaker: text().notNull(),
    text: text().notNull(),
    /** How long the line took in the latest rehearsal. */
    spokenDurationMs: integer(),
  },
  (table) => [index('script_lines_project').on(table.projectId, table.order)],
);
export type ScriptLine = typeof scriptLines.$inferSelect;

export const rehearsals = sqliteTable('rehearsals', {
  projectId: projectIdColumn().primaryKey(),
  myRole: text(),
});
