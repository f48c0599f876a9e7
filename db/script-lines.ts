import { and, eq, gte, sql } from 'drizzle-orm';

import type { Database } from './database';
import { getRehearsalSettings, updateRehearsalSettings } from './rehearsals';
import { scriptLines, type ScriptLine } from './schema';

export type NewScriptLine = Pick<ScriptLine, 'speaker' | 'text'> & Partial<Pick<ScriptLine, 'directions' | 'action'>>;
export type ScriptLineChanges = Partial<Omit<ScriptLine, 'id' | 'projectId'>>;

/** Keeps a statement's bound parameters far below SQLite's limit of 32,766. */
const INSERT_BATCH_SIZE = 200;

/** Returns the script in order, skipped lines included. */
export function listScriptLines(database: Database, projectId: string): ScriptLine[] {
  return database
    .select()
    .from(scriptLines)
    .where(eq(scriptLines.projectId, projectId))
    .orderBy(scriptLines.order)
    .all();
}

/** Inserts `lines` from `startOrder` on, and moves the lines that were there after them. */
export function insertScriptLines(
  database: Database,
  projectId: string,
  lines: readonly NewScriptLine[],
  startOrder: number,
): void {
  const rows = lines.map(({ speaker, text, directions, action }, index) => {
    return { projectId, order: startOrder + index, speaker, text, directions, action };
  });
  database.transaction((transaction) => {
    transaction
      .update(scriptLines)
      .set({ order: sql`${scriptLines.order} + ${rows.length}` })
      .where(and(eq(scriptLines.projectId, projectId), gte(scriptLines.order, startOrder)))
      .run();
    for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
      transaction
        .insert(scriptLines)
        .values(rows.slice(index, index + INSERT_BATCH_SIZE))
        .run();
    }
  });
}

/** Replaces the project's script. Start-up removes the recordings of the previous lines. */
export function replaceScriptLines(database: Database, projectId: string, lines: readonly NewScriptLine[]): void {
  database.transaction((transaction) => {
    transaction.delete(scriptLines).where(eq(scriptLines.projectId, projectId)).run();
    insertScriptLines(transaction, projectId, lines, 0);
  });
}

export function updateScriptLine(database: Database, lineId: string, changes: ScriptLineChanges): void {
  database.update(scriptLines).set(changes).where(eq(scriptLines.id, lineId)).run();
}

export function deleteScriptLine(database: Database, lineId: string): void {
  database.delete(scriptLines).where(eq(scriptLines.id, lineId)).run();
}

export function swapScriptLines(database: Database, first: ScriptLine, second: ScriptLine): void {
  database.transaction((transaction) => {
    updateScriptLine(transaction, first.id, { order: second.order });
    updateScriptLine(transaction, second.id, { order: first.order });
  });
}

/** Renames a speaker, with the role choice and voice. An existing `newName` merges the two and keeps its own voice. */
export function renameSpeaker(database: Database, projectId: string, oldName: string, newName: string): void {
  if (oldName === newName) return;
  database.transaction((transaction) => {
    transaction
      .update(scriptLines)
      .set({ speaker: newName })
      .where(and(eq(scriptLines.projectId, projectId), eq(scriptLines.speaker, oldName)))
      .run();
    const { myRole, characterVoices } = getRehearsalSettings(transaction, projectId);
    const hasOwnVoice = characterVoices.some((voice) => voice.speaker === newName);
    updateRehearsalSettings(transaction, projectId, {
      myRole: myRole === oldName ? newName : myRole,
      characterVoices: hasOwnVoice
        ? characterVoices.filter((voice) => voice.speaker !== oldName)
        : characterVoices.map((voice) => (voice.speaker === oldName ? { ...voice, speaker: newName } : voice)),
    });
  });
}
