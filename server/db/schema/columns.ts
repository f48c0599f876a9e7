import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();
export const timestampColumn = () => timestamp({ withTimezone: true });
export const createdAtColumn = () => timestampColumn().notNull().defaultNow();
