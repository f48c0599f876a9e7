import type { Database } from '@/db/database';
import { insertDraft, listDrafts, saveDraft } from '@/db/drafts';
import type { Take } from '@/db/schema';
import { deleteTakeRows, insertTake, listTakes, renameTake, setTakeKind } from '@/db/takes';
import { applyUprightFraming } from '@/lib/export-job/draft-edits';
import { createId } from '@/lib/id';
import { getProjectPath } from '@/lib/project/paths';
import type { TakeKind } from '@/lib/requirements/requirements';
import type { AppTranslate } from '@/locales/app';
import { assertFreeSpace } from '@/services/core/file-store';
import type { Services } from '@/services/services';
import { SECOND_MS } from '@/shared/units';

type TakeServices = Pick<Services, 'database' | 'files' | 'mediaEngine' | 'thumbnails'>;

export interface NewTake extends Partial<Pick<Take, 'kind' | 'micPeakDb' | 'cueTimes'>> {
  projectId: string;
  sourceUri: string;
}

const THUMBNAIL_TIME_MS = 1000;

/** Returns "Take N" or "Slate N", numbered after the existing takes of `kind` and unlike any existing label. */
export function createTakeLabel(existingTakes: Take[], kind: TakeKind, t: AppTranslate): string {
  const labels = new Set(existingTakes.map((take) => take.label));
  const formatLabel = (number: number) => t(`takes.label.${kind}`, { number });
  let number = existingTakes.filter((take) => take.kind === kind).length + 1;
  while (labels.has(formatLabel(number))) number += 1;
  return formatLabel(number);
}

function saveUprightFraming(database: Database, take: Take): void {
  for (const { id, content } of listDrafts(database, take.projectId).filter((draft) => draft.take.id === take.id)) {
    if (content) saveDraft(database, id, applyUprightFraming(content, take));
  }
}

/** Marks `take` as a slate or a scene. A name that the app gave it follows, and one that the user typed stays. */
export function changeTakeKind(database: Database, t: AppTranslate, take: Take, kind: TakeKind): void {
  if (kind === take.kind) return;
  const number = Number(/\d+/.exec(take.label)?.[0]);
  const hasDefaultLabel = take.label === t(`takes.label.${take.kind}`, { number });
  if (hasDefaultLabel) renameTake(database, take.id, createTakeLabel(listTakes(database, take.projectId), kind, t));
  setTakeKind(database, take.id, kind);
  if (kind === 'slate') saveUprightFraming(database, { ...take, kind });
}

/** Copies the video at `sourceUri` into the project as a take with one draft. A failure stores nothing. */
export async function addTake(services: TakeServices, t: AppTranslate, newTake: NewTake): Promise<Take> {
  const { database, files, mediaEngine, thumbnails } = services;
  const { projectId, sourceUri, kind = 'scene', micPeakDb, cueTimes } = newTake;
  const { durationMs, width, height, sizeBytes } = await mediaEngine.probe(sourceUri);
  await assertFreeSpace(files, sizeBytes);

  const id = createId();
  // iOS opens a video only under a video extension, and reads both MP4 and MOV content under this one.
  const filePath = getProjectPath(projectId, 'takes', `${id}.mp4`);
  const thumbnailPath = getProjectPath(projectId, 'takes', `${id}.jpg`);
  try {
    await files.importFile(sourceUri, filePath);
    // A take without a thumbnail shows an icon, which is better than losing the take.
    const [thumbnail] = await Promise.allSettled([
      thumbnails.save(files.getUri(filePath), Math.min(THUMBNAIL_TIME_MS, durationMs / 2), thumbnailPath),
    ]);
    return database.transaction((transaction) => {
      const take = insertTake(transaction, {
        id,
        projectId,
        kind,
        micPeakDb,
        cueTimes,
        filePath,
        sizeBytes,
        width,
        height,
        label: createTakeLabel(listTakes(transaction, projectId), kind, t),
        thumbnailPath: thumbnail.status === 'fulfilled' ? thumbnailPath : null,
        durationSec: durationMs / SECOND_MS,
      });
      insertDraft(transaction, take);
      saveUprightFraming(transaction, take);
      return take;
    });
  } catch (error) {
    await Promise.all([files.remove(filePath), files.remove(thumbnailPath)]);
    throw error;
  }
}

export async function deleteTake({ database, files }: TakeServices, take: Take): Promise<void> {
  deleteTakeRows(database, take.id);
  await files.remove(take.filePath);
  if (take.thumbnailPath) await files.remove(take.thumbnailPath);
}
