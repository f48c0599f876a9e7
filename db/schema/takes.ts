import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { TAKE_KINDS } from '@/lib/requirements/requirements';

import { createdAtColumn, flagColumn, idColumn, jsonColumn } from './columns';
import { projectIdColumn } from './projects';

const cueTimesSchema = z.array(z.object({ scriptLineId: z.string(), atMs: z.number() }));

export const takes = sqliteTable(
  'takes',
  {
    id: idColumn(),
    projectId: projectIdColumn(),
    label: text().notNull(),
    kind: text({ enum: TAKE_KINDS }).notNull().default('scene'),
    filePath: text().notNull(),
    thumbnailPath: text(),
    sizeBytes: integer().notNull(),
    durationSec: real().notNull(),
    /** The upright display size, after rotation and pixel aspect ratio. */
    width: integer().notNull(),
    height: integer().notNull(),
    preferred: flagColumn(),
    micPeakDb: real(),
    /** When each script line was cued while recording. */
    cueTimes: jsonColumn(cueTimesSchema),
    createdAt: createdAtColumn(),
  },
  (table) => [index('takes_project').on(table.projectId)],
);
export type Take = typeof takes.$inferSelect;
