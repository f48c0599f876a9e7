import type { ServerContext } from '@/server/context';
import { createApiRouter } from '@/server/http/api-router';
import { noteEndpoints } from '@/shared/api/notes';

import { deleteNote, listNotes } from './service';

export function createNoteRouter(context: ServerContext) {
  return createApiRouter(context, noteEndpoints, {
    listNotes: { handle: async ({ user }) => ({ videos: await listNotes(context, user) }) },
    deleteNote: { handle: ({ user, params }) => deleteNote(context, user.id, params.noteId) },
  });
}
