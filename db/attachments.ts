import { eq, getTableColumns } from 'drizzle-orm';

import type { Database } from './database';
import { setChecklistItemDone } from './requirements';
import { attachments, checklistItems, type Attachment } from './schema';

export type LabelledAttachment = Attachment & { label: string };

/** Returns the project's attachments in checklist order, each with the label of its item. */
export function listAttachments(database: Database, projectId: string): LabelledAttachment[] {
  return database
    .select({ ...getTableColumns(attachments), label: checklistItems.label })
    .from(attachments)
    .innerJoin(checklistItems, eq(checklistItems.id, attachments.checklistItemId))
    .where(eq(attachments.projectId, projectId))
    .orderBy(checklistItems.order, attachments.createdAt)
    .all();
}

/** Also ticks the checklist item. */
export function insertAttachment(database: Database, values: typeof attachments.$inferInsert): void {
  database.transaction((transaction) => {
    transaction.insert(attachments).values(values).run();
    setChecklistItemDone(transaction, values.checklistItemId, true);
  });
}

export function setAttachmentSize(database: Database, id: string, sizeBytes: number): void {
  database.update(attachments).set({ sizeBytes }).where(eq(attachments.id, id)).run();
}

/** Also unticks the checklist item if this was its last attachment. */
export function deleteAttachment(database: Database, { id, checklistItemId }: Attachment): void {
  database.transaction((transaction) => {
    transaction.delete(attachments).where(eq(attachments.id, id)).run();
    const remaining = transaction
      .select()
      .from(attachments)
      .where(eq(attachments.checklistItemId, checklistItemId))
      .get();
    if (!remaining) setChecklistItemDone(transaction, checklistItemId, false);
  });
}
