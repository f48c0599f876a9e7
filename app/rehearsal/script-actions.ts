import type { ScriptLine } from '@/db/schema';
import {
  deleteScriptLine,
  listScriptLines,
  replaceScriptLines,
  updateScriptLine,
  type NewScriptLine,
} from '@/db/script-lines';
import { createId } from '@/lib/id';
import { getProjectPath } from '@/lib/project/paths';
import type { CoreServices } from '@/services/core/types';

type Storage = Pick<CoreServices, 'database' | 'files'>;

const removeRecordingFile = async ({ files }: Storage, { recordingPath }: ScriptLine) => {
  if (recordingPath) await files.remove(recordingPath);
};

export async function saveRecording(storage: Storage, line: ScriptLine, wav: Uint8Array<ArrayBuffer>): Promise<void> {
  const recordingPath = getProjectPath(line.projectId, 'lines', `${createId()}.wav`);
  await storage.files.writeBytes(recordingPath, wav);
  updateScriptLine(storage.database, line.id, { recordingPath });
  await removeRecordingFile(storage, line);
}

export async function deleteRecording(storage: Storage, line: ScriptLine): Promise<void> {
  updateScriptLine(storage.database, line.id, { recordingPath: null });
  await removeRecordingFile(storage, line);
}

export async function deleteLine(storage: Storage, line: ScriptLine): Promise<void> {
  deleteScriptLine(storage.database, line.id);
  await removeRecordingFile(storage, line);
}

/** New words discard the line's timing. Its recording stays, since the change may be only a corrected spelling. */
export function editLine({ database }: Storage, line: ScriptLine, changes: NewScriptLine): void {
  updateScriptLine(database, line.id, {
    ...changes,
    spokenDurationMs: changes.text === line.text ? line.spokenDurationMs : null,
  });
}

export async function replaceScript(storage: Storage, projectId: string, lines: NewScriptLine[]): Promise<void> {
  const previousLines = listScriptLines(storage.database, projectId);
  replaceScriptLines(storage.database, projectId, lines);
  await Promise.all(previousLines.map((line) => removeRecordingFile(storage, line)));
}
