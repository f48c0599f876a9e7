import { and, desc, eq, ne } from 'drizzle-orm';

import type { Database } from './database';
import { takes, type Take } from './schema';

/** Returns the project's takes, newest first. */
export function listTakes(database: Database, projectId: string): Take[] {
  return database.select().from(takes).where(eq(takes.projectId, projectId)).orderBy(desc(takes.createdAt)).all();
}

export function insertTake(database: Database, values: typeof takes.$inferInsert): Take {
  return database.insert(takes).values(values).returning().get();
}

export function renameTake(database: Database, takeId: string, label: string): void {
  database.update(takes).set({ label }).where(eq(takes.id, takeId)).run();
}

/** A take that changes kind loses its preferred mark, since the other kind may have a preferred take already. */
export function setTakeKind(database: Database, takeId: string, kind: Take['kind']): void {
  database
    .update(takes)
    .set({ kind, preferred: false })
    .where(and(eq(takes.id, takeId), ne(takes.kind, kind)))
    .run();
}

/** A project has at most one preferred scene and one preferred slate. */
export function setTakePreferred(database: Database, take: Take, preferred: boolean): void {
  const sameKind = and(eq(takes.projectId, take.projectId), eq(takes.kind, take.kind));
  database.transaction((transaction) => {
    if (preferred) transaction.update(takes).set({ preferred: false }).where(sameKind).run();
    transaction.update(takes).set({ preferred }).where(eq(takes.id, take.id)).run();
  });
}

/** Deletes the take and its drafts. Its exports stay. */
export function deleteTakeRows(database: Database, takeId: string): void {
  database.delete(takes).where(eq(takes.id, takeId)).run();
}
