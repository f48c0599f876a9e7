import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/hooks/persist-options';
import { getDraftDirectory, profileDraftSchema, type ProfileDraft } from '@/lib/profile/draft';
import type { FileStore } from '@/services/core/file-store';

const draftsSchema = z.object({ draftsByUserId: z.record(z.string(), profileDraftSchema.optional()) });

/** Every edit is stored at once, so a draft outlives the screen, an expired session and a restart. */
export const useDraftStore = create<z.infer<typeof draftsSchema>>()(
  persist(() => ({ draftsByUserId: {} }), createPersistOptions('profile-drafts', draftsSchema)),
);

export const readDraft = (userId: string) => useDraftStore.getState().draftsByUserId[userId];

export function saveDraft(userId: string, draft: ProfileDraft | undefined): void {
  useDraftStore.setState(({ draftsByUserId }) => ({ draftsByUserId: { ...draftsByUserId, [userId]: draft } }));
}

export async function deleteDraft(files: FileStore, userId: string): Promise<void> {
  saveDraft(userId, undefined);
  await files.remove(getDraftDirectory(userId));
}
