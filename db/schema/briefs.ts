import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CHECKLIST_KINDS, CHECKLIST_TOPICS, deadlineSchema, requirementsSchema } from '@/lib/requirements/requirements';
import { FRAMINGS } from '@/shared/framing';

import { flagColumn, idColumn, jsonColumn } from './columns';
import { projectIdColumn } from './projects';

/** A row exists only after the user confirmed the brief. */
export const briefs = sqliteTable('briefs', {
  id: idColumn(),
  projectId: projectIdColumn().unique(),
  sourceType: text({ enum: ['pdf', 'image', 'text'] }).notNull(),
  rawText: text().notNull(),
  /** The writing system of `rawText`. */
  script: text().notNull(),
});
export type Brief = typeof briefs.$inferSelect;

/** Keyed by project, because a project without a brief can have requirements too. */
export const requirements = sqliteTable('requirements', {
  projectId: projectIdColumn().primaryKey(),
  deadline: jsonColumn(deadlineSchema),
  framing: text({ enum: FRAMINGS }),
  maxFileMB: real('max_file_mb'),
  ratios: jsonColumn(requirementsSchema.shape.ratios).notNull(),
  maxDurationSec: integer(),
  minDurationSec: integer(),
  subtitlesRequired: flagColumn(),
  fileNameRule: text(),
  submitTo: text(),
  reminderEnabled: flagColumn(),
});

export const checklistItems = sqliteTable(
  'checklist_items',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    order: integer().notNull(),
    label: text().notNull(),
    kind: text({ enum: CHECKLIST_KINDS }).notNull(),
    topic: text({ enum: CHECKLIST_TOPICS }),
    /** The brief wants this slate before the scene. */
    isFirst: flagColumn(),
    done: flagColumn(),
  },
  (table) => [index('checklist_items_project').on(table.projectId)],
);
export type ChecklistItem = typeof checklistItems.$inferSelect;
