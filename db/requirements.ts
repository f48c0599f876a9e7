import { eq } from 'drizzle-orm';

import { EMPTY_REQUIREMENTS, type Requirements } from '@/lib/requirements/requirements';

import type { Database } from './database';
import { checklistItems, requirements, type ChecklistItem } from './schema';

/** Returns the project's confirmed requirements, which are empty until the user confirms some. */
export function getRequirements(database: Database, projectId: string): Requirements {
  return database.select().from(requirements).where(eq(requirements.projectId, projectId)).get() ?? EMPTY_REQUIREMENTS;
}

export function listChecklistItems(database: Database, projectId: string): ChecklistItem[] {
  return database
    .select()
    .from(checklistItems)
    .where(eq(checklistItems.projectId, projectId))
    .orderBy(checklistItems.order)
    .all();
}

export function setChecklistItemDone(database: Database, itemId: string, done: boolean): void {
  database.update(checklistItems).set({ done }).where(eq(checklistItems.id, itemId)).run();
}
