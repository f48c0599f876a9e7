import { and, eq, isNull, notInArray } from 'drizzle-orm';

import { createId } from '@/lib/id';
import { EMPTY_REQUIREMENTS, type Requirements } from '@/lib/requirements/requirements';
import { listDerivedItems } from '@/lib/review/derived-checklist';
import type { ChecklistEntry } from '@/lib/review/review-values';

import type { Database } from './database';
import { checklistItems, projects, requirements, type ChecklistItem } from './schema';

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

/** Sets the project's requirements and checklist. An item keeps its row, and its tick unless its required value changed. */
export function saveRequirements(
  database: Database,
  projectId: string,
  values: Requirements,
  customEntries: ChecklistEntry[],
): void {
  database.transaction((transaction) => {
    transaction
      .insert(requirements)
      .values({ ...values, projectId })
      .onConflictDoUpdate({ target: requirements.projectId, set: values })
      .run();

    const rows = listChecklistItems(transaction, projectId);
    const derivedItems = listDerivedItems(values).map(({ kind, label }) => {
      const row = rows.find((candidate) => candidate.kind === kind);
      return { id: row?.id ?? createId(), kind, label, topic: null, done: row?.label === label && row.done };
    });
    const customItems = customEntries.map(({ id, label, topic, isFirst = false }) => {
      const row = rows.find((candidate) => candidate.id === id);
      return { id: row?.id ?? createId(), kind: 'custom' as const, label, topic, isFirst, done: row?.done ?? false };
    });
    const items = [...derivedItems, ...customItems].map((item, order) => ({ ...item, projectId, order }));
    const itemIds = items.map(({ id }) => id);
    transaction
      .delete(checklistItems)
      .where(and(eq(checklistItems.projectId, projectId), notInArray(checklistItems.id, itemIds)))
      .run();
    for (const item of items) {
      transaction
        .insert(checklistItems)
        .values(item)
        .onConflictDoUpdate({ target: checklistItems.id, set: item })
        .run();
    }
  });
}

export function isReminderEnabled(database: Database, projectId: string): boolean {
  const row = database.select().from(requirements).where(eq(requirements.projectId, projectId)).get();
  return row?.reminderEnabled ?? false;
}

export function setReminderEnabled(database: Database, projectId: string, reminderEnabled: boolean): void {
  database.update(requirements).set({ reminderEnabled }).where(eq(requirements.projectId, projectId)).run();
}

/** Returns the deadlines whose reminder is on, in the projects that are neither shared nor archived. */
export function listRemindedDeadlines(database: Database) {
  return database
    .select({ projectId: projects.id, title: projects.title, deadline: requirements.deadline })
    .from(requirements)
    .innerJoin(projects, eq(projects.id, requirements.projectId))
    .where(and(eq(requirements.reminderEnabled, true), isNull(projects.sharedAt), isNull(projects.archivedAt)))
    .all()
    .flatMap(({ deadline, ...project }) => (deadline ? { ...project, deadline } : []));
}
