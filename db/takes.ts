import { desc, eq } from 'drizzle-orm';

import type { Database } from './database';
import { takes, type Take } from './schema';

/** Returns the project's takes, newest first. */
export function listTakes(database: Database, projectId: string): Take[] {
  return database.select().from(takes).where(eq(takes.projectId, projectId)).orderBy(desc(takes.createdAt)).all();
}

export function findTake(database: Database, takeId: string): Take | null {
  return database.select().from(takes).where(eq(takes.id, takeId)).get() ?? null;
}
