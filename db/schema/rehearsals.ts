import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { characterVoiceSchema, DEFAULT_REHEARSAL_SETTINGS, HIDE_MODES } from '@/lib/rehearsal/settings';
import { directionSchema } from '@/lib/script/types';

import { flagColumn, idColumn, jsonColumn } from './columns';
import { projectIdColumn } from './projects';

const EMPTY_JSON_ARRAY = sql`'[]'`;

/** Keyed by project, because sides can be pasted into a project that has no brief. */
export const scriptLines = sqliteTable(
  'script_lines',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    order: integer().notNull(),
    speaker: text().notNull(),
    text: text().notNull(),
    directions: jsonColumn(directionSchema.array()).notNull().default(EMPTY_JSON_ARRAY),
    action: text().notNull().default(''),
    isSkipped: flagColumn(),
    /** A recording that is played instead of the device's voice. */
    recordingPath: text(),
    /** How long the line took in the latest rehearsal. */
    spokenDurationMs: integer(),
  },
  (table) => [index('script_lines_project').on(table.projectId, table.order)],
);
export type ScriptLine = typeof scriptLines.$inferSelect;

export const rehearsals = sqliteTable('rehearsals', {
  projectId: projectIdColumn().primaryKey(),
  myRole: text(),
  voiceId: text(),
  characterVoices: jsonColumn(characterVoiceSchema.array()).notNull().default(EMPTY_JSON_ARRAY),
  isDetectorEnabled: flagColumn(),
  silenceMs: integer().notNull().default(DEFAULT_REHEARSAL_SETTINGS.silenceMs),
  silenceDb: real().notNull().default(DEFAULT_REHEARSAL_SETTINGS.silenceDb),
  isLooping: flagColumn(),
  hideMode: text({ enum: HIDE_MODES }).notNull().default(DEFAULT_REHEARSAL_SETTINGS.hideMode),
});
