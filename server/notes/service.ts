import type { ServerContext } from '@/server/context';
import type { UserRow } from '@/server/db/schema';
import { requireFound } from '@/server/http/refusal-error';
import { listStoredVideos } from '@/server/videos/service';
import type { Note, VideoNotes } from '@/shared/api/notes';

import { deleteOwnedNote, findNotesOfUser } from './repository';

export async function listNotes(context: ServerContext, user: UserRow): Promise<VideoNotes[]> {
  const [videos, rows] = await Promise.all([
    listStoredVideos(context, user),
    findNotesOfUser(context.database, user.id),
  ]);
  // A Map keeps insertion order, so the video with the newest note comes first.
  const notesByVideoId = new Map<string, Note[]>();
  for (const { roomVideoId, createdAt, ...fields } of rows) {
    const notes = notesByVideoId.get(roomVideoId) ?? [];
    notes.push({ ...fields, createdAt: createdAt.toISOString() });
    notesByVideoId.set(roomVideoId, notes);
  }
  return [...notesByVideoId].flatMap(([videoId, notes]) => {
    const video = videos.find(({ id }) => id === videoId);
    return video
      ? { video, roomTitle: video.roomTitle, notes: notes.sort((first, second) => first.atMs - second.atMs) }
      : [];
  });
}

export async function deleteNote({ database }: ServerContext, userId: string, noteId: string) {
  requireFound(await deleteOwnedNote(database, userId, noteId));
}
