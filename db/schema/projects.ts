import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createdAtColumn, dateColumn, idColumn } from './columns';

export const projects = sqliteTable('projects', {
  id: idColumn(),
  title: text().notNull(),
  role: text().notNull().default(''),
  sharedAt: dateColumn(),
  archivedAt: dateColumn(),
  createdAt: createdAtColumn(),
  updatedAt: createdAtColumn().$onUpdateFn(() => new Date()),
});
export type Project = typeof projects.$inferSelect;

export const projectIdColumn = () =>
  text()
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' });
