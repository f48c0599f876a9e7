import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TAKE_KINDS } from '@/lib/requirements/requirements';
import { RATIOS } from '@/shared/ratio';

import { createdAtColumn, flagColumn, idColumn } from './columns';
import { drafts } from './drafts';
import { projectIdColumn } from './projects';

/** A video file that the brief asks for. A project without a row needs one scene. */
export const requiredFiles = sqliteTable(
  'required_files',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    order: integer().notNull(),
    label: text().notNull(),
    kind: text({ enum: TAKE_KINDS }).notNull(),
    /** The name that the user typed, without an extension. Null derives the name from the brief. */
    customName: text(),
  },
  (table) => [index('required_files_project').on(table.projectId)],
);
export type RequiredFile = typeof requiredFiles.$inferSelect;

/** The drafts that the user chose to join into a required file. A file without a row uses the default takes. */
export const requiredFileClips = sqliteTable(
  'required_file_clips',
  {
    requiredFileId: text()
      .notNull()
      .references(() => requiredFiles.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    draftId: text()
      .notNull()
      .references(() => drafts.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.requiredFileId, table.order] })],
);

/** A row records what was measured at export, so it stays true after its takes are edited or deleted. */
export const exportedFiles = sqliteTable(
  'exported_files',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    requiredFileId: text().references(() => requiredFiles.id, { onDelete: 'set null' }),
    draftId: text().references(() => drafts.id, { onDelete: 'set null' }),
    ratio: text({ enum: [...RATIOS, 'cover'] }).notNull(),
    /** The name, with its extension, that the file carries when it leaves the app. */
    fileName: text().notNull(),
    path: text().notNull(),
    thumbnailPath: text(),
    /** The SRT file that is sent beside the video. */
    subtitlePath: text(),
    sizeBytes: integer().notNull(),
    /** 0 for a cover. */
    durationMs: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    hasBurntInSubtitles: flagColumn(),
    hasSlate: flagColumn(),
    /** A smaller copy that was made because a room refused the original. */
    isRoomCopy: flagColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [index('exported_files_project').on(table.projectId)],
);
export type ExportedFile = typeof exportedFiles.$inferSelect;
