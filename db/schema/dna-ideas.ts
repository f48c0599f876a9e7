import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DNA_LAYOUTS } from '@/shared/api/dna';
import { paletteSchema } from '@/shared/palette';

import { flagColumn, idColumn, jsonColumn } from './columns';
import { projectIdColumn } from './projects';

export const dnaIdeas = sqliteTable(
  'dna_ideas',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    title: text().notNull(),
    body: text().notNull(),
    palette: jsonColumn(paletteSchema).notNull(),
    layout: text({ enum: DNA_LAYOUTS }).notNull(),
    /** A pinned idea stays when the user asks for new ones. */
    pinned: flagColumn(),
  },
  (table) => [index('dna_ideas_project').on(table.projectId)],
);
export type DnaIdea = typeof dnaIdeas.$inferSelect;
