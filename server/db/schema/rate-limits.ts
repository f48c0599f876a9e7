import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The columns that rate-limiter-flexible requires, in its order. */
export const rateLimits = pgTable(
  'rate_limits',
  {
    key: varchar({ length: 255 }).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
  },
  // Lets account deletion find a subject's counters under every limit.
  (table) => [index('rate_limits_subject_index').on(sql`split_part(${table.key}, ':', 2)`)],
);
