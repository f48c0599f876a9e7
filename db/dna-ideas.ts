import { and, desc, eq, sql } from 'drizzle-orm';

import type { Idea } from '@/shared/api/dna';

import type { Database } from './database';
import { dnaIdeas, type DnaIdea } from './schema';

/** Returns the project's ideas: the latest answer in its order, then earlier pinned ones. */
export function listDnaIdeas(database: Database, projectId: string): DnaIdea[] {
  return database
    .select()
    .from(dnaIdeas)
    .where(eq(dnaIdeas.projectId, projectId))
    .orderBy(desc(sql`rowid`))
    .all();
}

/** Replaces the project's unpinned ideas with those of `ideas` that are not pinned already. */
export function replaceDnaIdeas(database: Database, projectId: string, ideas: Idea[]): void {
  database.transaction((transaction) => {
    transaction
      .delete(dnaIdeas)
      .where(and(eq(dnaIdeas.projectId, projectId), eq(dnaIdeas.pinned, false)))
      .run();
    const pinnedTitles = listDnaIdeas(transaction, projectId).map(({ title }) => title);
    const newIdeas = ideas.filter(({ title }) => !pinnedTitles.includes(title));
    for (const idea of newIdeas.reverse())
      transaction
        .insert(dnaIdeas)
        .values({ ...idea, projectId })
        .run();
  });
}

export function setDnaIdeaPinned(database: Database, ideaId: string, pinned: boolean): void {
  database.update(dnaIdeas).set({ pinned }).where(eq(dnaIdeas.id, ideaId)).run();
}
