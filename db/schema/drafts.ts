import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createdAtColumn, flagColumn, idColumn } from './columns';
import { takes } from './takes';

export const drafts = sqliteTable(
  'drafts',
  {
    id: idColumn(),
    takeId: text()
      .notNull()
      .references(() => takes.id, { onDelete: 'cascade' }),
    /** DraftContent as JSON. It is plain text here, so that one corrupt draft does not fail a whole query. */
    contentJson: text().notNull(),
    /** The content of the save before the latest one. */
    previousContentJson: text(),
    corrupt: flagColumn(),
    createdAt: createdAtColumn(),
    lastSavedAt: createdAtColumn(),
  },
  (table) => [index('drafts_take').on(table.takeId)],
);
