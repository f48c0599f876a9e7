import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { ProfileContent, ReviewState } from '@/shared/api/profile';

import { createdAtColumn, idColumn, timestampColumn } from './columns';
import { userIdColumn } from './users';

export const profiles = pgTable(
  'profiles',
  {
    id: idColumn(),
    userId: userIdColumn().unique('profiles_user_id_unique'),
    slug: text().notNull().unique(),
    submittedContent: jsonb().$type<ProfileContent>().notNull(),
    /** The only content that is ever public. */
    approvedContent: jsonb().$type<ProfileContent>(),
    /** Increases with each submission, so that a decision applies only to the content that the moderator saw. */
    revision: integer().notNull().default(1),
    review: text().$type<ReviewState>().notNull().default('pending'),
    rejectionReason: text(),
    /** The author's choice. Reports and an expired subscription hide a profile without changing it. */
    hidden: boolean().notNull().default(false),
    /** True from a takedown until the next approval. */
    takenDown: boolean().notNull().default(false),
    submittedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index('profiles_pending_index')
      .on(table.submittedAt, table.id)
      .where(sql`${table.review} = 'pending'`),
  ],
);

export const profilePhotos = pgTable(
  'profile_photos',
  {
    id: idColumn(),
    userId: userIdColumn(),
    storageKey: text().notNull().unique('profile_photos_storage_key_unique'),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index('profile_photos_user_id_index').on(table.userId)],
);
