import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TAKE_KINDS } from '@/lib/requirements/requirements';
import { RATIOS } from '@/shared/ratio';

import { createdAtColumn, idColumn } from './columns';
import { drafts } from './drafts';
import { projectIdColumn } from './projects';

/** A video file that the brief asks for. */
export const requiredFiles = sqliteTable(
  'required_files',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    order: integer().notNull(),
    label: text().notNull(),
    kind: text({ enum: TAKE_KINDS }).notNull(),
  },
  (table) => [index('required_files_project').on(table.projectId)],
);
export type RequiredFile = typeof requiredFiles.$inferSelect;

export const exportedFiles = sqliteTable(
  'exported_files',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    draftId: text().references(() => drafts.id, { onDelete: 'set null' }),
    ratio: text({ enum: [...RATIOS, 'cover'] }).notNull(),
    path: text().notNull(),
    thumbnailPath: text(),
    sizeBytes: integer().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index('exported_files_project').on(table.projectId)],
);
export type ExportedFile = typeof exportedFiles.$inferSelect;
