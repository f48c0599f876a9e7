import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rateLimits } from '@/server/db/schema';
import { RefusalError } from '@/server/http/refusal-error';
import { SECOND_MS } from '@/shared/units';

import type { Signer } from './signer';

export interface RateLimit {
  /** Unique among all limits. */
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

export interface RateLimiter {
  /** Counts one request of `subject` (an address, email or ID) and throws `rate_limited` past the limit. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  reset(limit: RateLimit, subject: string): Promise<void>;
  /** Deletes the counters of `subjects` under every limit. */
  deleteCounters(subjects: string[]): Promise<void>;
}

/** Counts in PostgreSQL, so that a limit holds across processes. Subjects are stored as keyed hashes. */
export function createRateLimiter(pool: Pool, signer: Signer): RateLimiter {
  const getKey = (subject: string) => signer.sign(['rate-limit', subject]);
  const createCounter = (limit: RateLimit) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxRequestCount,
      duration: limit.windowMs / SECOND_MS,
    });

  return {
    async consume(limit, subject) {
      try {
        await createCounter(limit).consume(getKey(subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new RefusalError({ code: 'rate_limited', retryAfterSec: Math.ceil(error.msBeforeNext / SECOND_MS) });
      }
    },
    async reset(limit, subject) {
      await createCounter(limit).delete(getKey(subject));
    },
    async deleteCounters(subjects) {
      // The library stores a counter under the key `keyPrefix:key`.
      await pool.query(`DELETE FROM ${getTableName(rateLimits)} WHERE split_part(key, ':', 2) = ANY($1)`, [
        subjects.map(getKey),
      ]);
    },
  };
}
