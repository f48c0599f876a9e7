import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { fieldsSchema } from '@/lib/presentation/fields';
import { PAPERS, TEMPLATES, UNIT_SYSTEMS } from '@/lib/presentation/options';
import { paletteSchema } from '@/shared/palette';

import { checklistItems } from './briefs';
import { createdAtColumn, idColumn, jsonColumn } from './columns';
import { projectIdColumn } from './projects';

export const presentations = sqliteTable(
  'presentations',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    template: text({ enum: TEMPLATES }).notNull(),
    /** Includes a copy of the performer's details, so that a backup restores the whole presentation. */
    fields: jsonColumn(fieldsSchema).notNull(),
    palette: jsonColumn(paletteSchema).notNull(),
    paper: text({ enum: PAPERS }).notNull(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    updatedAt: createdAtColumn(),
  },
  (table) => [index('presentations_project').on(table.projectId)],
);
export type Presentation = typeof presentations.$inferSelect;

export const presentationPhotos = sqliteTable(
  'presentation_photos',
  {
    id: idColumn(),
    presentationId: text()
      .notNull()
      .references(() => presentations.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    path: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    focalX: real().notNull().default(0.5),
    /** Faces are usually above the centre. */
    focalY: real().notNull().default(0.4),
  },
  (table) => [index('presentation_photos_presentation').on(table.presentationId)],
);
export type PresentationPhoto = typeof presentationPhotos.$inferSelect;

export const attachments = sqliteTable(
  'attachments',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    checklistItemId: text()
      .notNull()
      .references(() => checklistItems.id, { onDelete: 'cascade' }),
    /** While it is set, the file is printed again before it is sent. */
    presentationId: text().references(() => presentations.id, { onDelete: 'set null' }),
    kind: text({ enum: ['photo', 'pdf'] }).notNull(),
    path: text().notNull(),
    sizeBytes: integer().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index('attachments_project').on(table.projectId)],
);
export type Attachment = typeof attachments.$inferSelect;
