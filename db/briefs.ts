import { eq, sql } from 'drizzle-orm';

import { assertCharacterCount } from '@/lib/recognition/brief-limits';
import { detectWritingSystem } from '@/lib/recognition/writing-systems';
import { requirementsSchema } from '@/lib/requirements/requirements';
import { EMPTY_VALUES, type ReviewValues } from '@/lib/review/review-values';

import type { Database } from './database';
import { findProject, insertProject, updateProject } from './projects';
import { listRequiredFiles, setRequiredFiles } from './required-files';
import { getRequirements, listChecklistItems, saveRequirements } from './requirements';
import { briefs, type Brief } from './schema';
import { replaceScriptLines, type NewScriptLine } from './script-lines';

export function findBrief(database: Database, projectId: string): Brief | null {
  return database.select().from(briefs).where(eq(briefs.projectId, projectId)).get() ?? null;
}

export function getReviewValues(database: Database, projectId: string): ReviewValues {
  const project = findProject(database, projectId);
  if (!project) return EMPTY_VALUES;
  return {
    ...requirementsSchema.parse(getRequirements(database, projectId)),
    title: project.title,
    role: project.role || null,
    requiredFiles: listRequiredFiles(database, projectId).map(({ kind, label }) => ({ kind, label })),
    checklist: listChecklistItems(database, projectId)
      .filter(({ kind }) => kind === 'custom')
      .map(({ id, label, topic, isFirst }) => ({ id, label, topic, isFirst })),
  };
}

/** Applies `changes` to the project's confirmed values. A null title keeps the current one. */
export function updateReviewValues(database: Database, projectId: string, changes: Partial<ReviewValues>): void {
  database.transaction((transaction) => {
    const current = getReviewValues(transaction, projectId);
    const { title, role, requiredFiles, checklist, ...requirements } = { ...current, ...changes };
    updateProject(transaction, projectId, { title: title ?? undefined, role: role ?? '' });
    saveRequirements(transaction, projectId, requirements, checklist);
    setRequiredFiles(transaction, projectId, requiredFiles);
  });
}

/** Stores `text` after any text that the project already has. */
export function appendBriefText(database: Database, projectId: string, sourceType: Brief['sourceType'], text: string) {
  const previousText = findBrief(database, projectId)?.rawText;
  const rawText = previousText ? `${previousText}\n\n${text}` : text;
  assertCharacterCount(rawText.length);
  database
    .insert(briefs)
    .values({ projectId, sourceType, rawText, script: detectWritingSystem(rawText) })
    .onConflictDoUpdate({ target: briefs.projectId, set: { rawText } })
    .run();
}

export interface BriefConfirmation {
  /** Omit it to create a project. */
  projectId?: string;
  sourceType: Brief['sourceType'];
  text: string;
  values: ReviewValues & { title: string };
  /** Null keeps the project's script. */
  scriptLines: readonly NewScriptLine[] | null;
}

/** Saves a reviewed brief, entirely or not at all, and returns its project's ID. */
export function confirmBrief(database: Database, confirmation: BriefConfirmation): string {
  const { sourceType, text, values, scriptLines } = confirmation;
  return database.transaction((transaction) => {
    const projectId = confirmation.projectId ?? insertProject(transaction, { title: values.title }).id;
    appendBriefText(transaction, projectId, sourceType, text);
    updateReviewValues(transaction, projectId, values);
    if (scriptLines) replaceScriptLines(transaction, projectId, scriptLines);
    return projectId;
  });
}

/** Returns the first `length` characters of the project's brief, without loading the rest. */
export function findBriefPreview(database: Database, projectId: string, length: number): string | null {
  const preview = sql<string>`substr(${briefs.rawText}, 1, ${length})`;
  return database.select({ preview }).from(briefs).where(eq(briefs.projectId, projectId)).get()?.preview ?? null;
}
