import { customType, integer, text } from 'drizzle-orm/sqlite-core';
import type { ZodType } from 'zod';

import { createId } from '@/lib/id';

export const idColumn = () => text().primaryKey().$defaultFn(createId);
export const dateColumn = () => integer({ mode: 'timestamp_ms' });
export const createdAtColumn = () =>
  dateColumn()
    .notNull()
    .$defaultFn(() => new Date());
export const flagColumn = () => integer({ mode: 'boolean' }).notNull().default(false);

/** A JSON column that `schema` validates on write and on read. */
export const jsonColumn = <Value>(schema: ZodType<Value>) =>
  customType<{ data: Value; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(schema.parse(value)),
    fromDriver: (json) => schema.parse(JSON.parse(json)),
  })();
