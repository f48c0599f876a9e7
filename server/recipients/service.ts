import { z } from 'zod';

import type { ServerContext } from '@/server/context';
import { requireFound, RefusalError } from '@/server/http/refusal-error';
import { insertNote } from '@/server/notes/repository';
import type { RoomRow } from '@/server/rooms/repository';
import { findOwnedVideo } from '@/server/videos/repository';
import { createTextSchema } from '@/shared/api/endpoint';
import { NOTE_LIMITS } from '@/shared/cloud-limits';
import { HOUR_MS, SECOND_MS } from '@/shared/units';

const NOTE_LIMIT = { name: 'note', maxRequestCount: 200, windowMs: HOUR_MS };

export const noteFormSchema = z.object({
  videoId: z.uuid(),
  atMs: z.coerce.number().int().min(0),
  text: createTextSchema(NOTE_LIMITS.maxTextLength).min(1),
  name: createTextSchema(NOTE_LIMITS.maxNameLength).default(''),
});

export async function getRoomVideo({ database }: ServerContext, room: RoomRow, videoId: string) {
  return requireFound(await findOwnedVideo(database, room.userId, { roomId: room.id, videoId }));
}

/** Returns the video and the name to save it under, if the author allows downloads. */
export async function getDownload(context: ServerContext, room: RoomRow, videoId: string) {
  if (!room.downloadEnabled) throw new RefusalError({ code: 'not_found' });
  const video = await getRoomVideo(context, room, videoId);
  const baseName = [room.performerName, room.role, video.label, video.ratio.replace(':', 'x')].join(' ');
  return { video, fileName: `${baseName.replace(/[^\p{L}\p{M}\p{N}]+/gu, '_')}.mp4` };
}

export async function addNote(context: ServerContext, room: RoomRow, form: z.output<typeof noteFormSchema>) {
  if (!room.notesEnabled) throw new RefusalError({ code: 'not_found' });
  await context.rateLimiter.consume(NOTE_LIMIT, room.id);
  const video = await getRoomVideo(context, room, form.videoId);
  // A player's clock can run a few milliseconds past the last frame.
  const atMs = Math.min(form.atMs, Math.round(video.durationSec * SECOND_MS));
  await insertNote(context.database, { roomVideoId: video.id, atMs, text: form.text, name: form.name || null });
}
