import { z } from 'zod';

import { emptyResponseSchema, timestampSchema, type Endpoint } from './endpoint';
import { roomVideoSchema } from './rooms';

export const noteSchema = z.object({
  id: z.string(),
  atMs: z.int(),
  text: z.string(),
  /** Null when the recipient gave no name. */
  name: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Note = z.infer<typeof noteSchema>;

export const videoNotesSchema = z.object({ video: roomVideoSchema, roomTitle: z.string(), notes: z.array(noteSchema) });
export type VideoNotes = z.infer<typeof videoNotesSchema>;

export const noteEndpoints = {
  /** The videos that have notes, the one with the newest note first. Each video's notes are ordered by `atMs`. */
  listNotes: {
    method: 'GET',
    path: '/notes',
    access: 'account',
    response: z.object({ videos: z.array(videoNotesSchema) }),
  },
  deleteNote: { method: 'DELETE', path: '/notes/:noteId', access: 'account', response: emptyResponseSchema },
} as const satisfies Record<string, Endpoint>;
