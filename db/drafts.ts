import { desc, eq } from 'drizzle-orm';

import { createDraftContent, draftContentSchema, type DraftContent } from '@/lib/draft/draft';
import { SECOND_MS } from '@/shared/units';

import type { Database } from './database';
import { drafts, takes, type Take } from './schema';

export interface Draft {
  id: string;
  take: Take;
  createdAt: Date;
  lastSavedAt: Date;
  /** Null when the stored content is corrupt. */
  content: DraftContent | null;
}

function parseContent(contentJson: string | null): DraftContent | null {
  try {
    return draftContentSchema.parse(JSON.parse(contentJson ?? ''));
  } catch {
    return null;
  }
}

const serializeContent = (content: DraftContent) => JSON.stringify(draftContentSchema.parse(content));

const selectDrafts = (database: Database) =>
  database.select().from(drafts).innerJoin(takes, eq(takes.id, drafts.takeId));

function toDraft(row: { drafts: typeof drafts.$inferSelect; takes: Take }): Draft {
  const { id, createdAt, lastSavedAt, contentJson } = row.drafts;
  return { id, take: row.takes, createdAt, lastSavedAt, content: parseContent(contentJson) };
}

export function findDraft(database: Database, draftId: string): Draft | null {
  const row = selectDrafts(database).where(eq(drafts.id, draftId)).get();
  return row ? toDraft(row) : null;
}

/** Returns the project's drafts, the most recently saved first. */
export function listDrafts(database: Database, projectId: string): Draft[] {
  const query = selectDrafts(database).where(eq(takes.projectId, projectId)).orderBy(desc(drafts.lastSavedAt));
  return query.all().map(toDraft);
}

/** Inserts a draft of `take`, unedited unless `content` is given, and returns its ID. */
export function insertDraft(
  database: Database,
  take: Take,
  content = createDraftContent(Math.round(take.durationSec * SECOND_MS)),
): string {
  const values = { takeId: take.id, contentJson: serializeContent(content) };
  return database.insert(drafts).values(values).returning({ id: drafts.id }).get().id;
}

/** Returns the ID of the most recently saved draft of `take`, inserting an unedited one if it has none. */
export function getOrCreateDraftId(database: Database, take: Take): string {
  const query = database.select({ id: drafts.id }).from(drafts).where(eq(drafts.takeId, take.id));
  return query.orderBy(desc(drafts.lastSavedAt)).get()?.id ?? insertDraft(database, take);
}

/** Saves `content`, and keeps the content that it replaces as the last good autosave unless that is corrupt. */
export function saveDraft(database: Database, draftId: string, content: DraftContent): void {
  const row = database.select().from(drafts).where(eq(drafts.id, draftId)).get();
  if (!row) return;
  const previousContentJson = parseContent(row.contentJson) ? row.contentJson : row.previousContentJson;
  database
    .update(drafts)
    .set({ contentJson: serializeContent(content), previousContentJson, corrupt: false, lastSavedAt: new Date() })
    .where(eq(drafts.id, draftId))
    .run();
}

export function markDraftCorrupt(database: Database, draftId: string): void {
  database.update(drafts).set({ corrupt: true }).where(eq(drafts.id, draftId)).run();
}

/** Returns the draft's last good autosave, if it has one. */
export function findLastGoodContent(database: Database, draftId: string): DraftContent | null {
  const row = database.select().from(drafts).where(eq(drafts.id, draftId)).get();
  return parseContent(row?.previousContentJson ?? null);
}

export function deleteDraft(database: Database, draftId: string): void {
  database.delete(drafts).where(eq(drafts.id, draftId)).run();
}
