import { useLocalMutation } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { createId } from '@/lib/id';
import {
  createDraft,
  differsFromProfile,
  getDraftDirectory,
  omitDeletedPhotos,
  type DraftPhoto,
  type ProfileDraft,
} from '@/lib/profile/draft';
import type { PickedFile } from '@/services/core/types';
import type { Profile } from '@/shared/api/profile';
import { PROFILE_LIMITS } from '@/shared/cloud-limits';

import { deleteDraft, readDraft, saveDraft, useDraftStore } from './draft-store';

const JPEG_OPTIONS = { maxSide: PROFILE_LIMITS.maxPhotoSidePixels, quality: 0.9 };

/** Returns the version being edited: the stored draft if there is one, and otherwise a copy of `profile`. */
export function useProfileDraft(userId: string, profile: Profile | null) {
  const { files, pickers, photos } = useServices();
  const performerName = useSettings((settings) => settings.performerName);
  const storedDraft = useDraftStore((state) => state.draftsByUserId[userId]);

  function resolveDraft(draft: ProfileDraft | undefined): ProfileDraft {
    if (!draft) return createDraft(profile, performerName);
    return profile ? omitDeletedPhotos(draft, profile) : draft;
  }

  // The store is read anew, because the user can type while photos are being imported.
  const getCurrentDraft = () => resolveDraft(readDraft(userId));
  const updateDraft = (changes: Partial<ProfileDraft>) => saveDraft(userId, { ...getCurrentDraft(), ...changes });

  async function importPhoto(pickedFile: PickedFile) {
    const jpeg = await photos.convertToJpeg(pickedFile, JPEG_OPTIONS);
    const id = createId();
    const path = `${getDraftDirectory(userId)}/${id}.jpg`;
    await files.importFile(jpeg.uri, path).finally(() => pickers.discard(jpeg));
    updateDraft({ photos: [...getCurrentDraft().photos, { id, path }] });
  }

  /** An unreadable photo does not stop the others. The first failure is reported at the end. */
  async function pickPhotos() {
    const maxCount = PROFILE_LIMITS.maxPhotoCount - getCurrentDraft().photos.length;
    const pickedFiles = await pickers.pickFromGallery({ mediaType: 'images', maxCount });
    const errors: unknown[] = [];
    for (const file of pickedFiles.slice(0, maxCount)) await importPhoto(file).catch((error) => errors.push(error));
    for (const file of pickedFiles) pickers.discard(file);
    if (errors.length > 0) throw errors[0];
  }

  async function removePhoto({ id, path }: DraftPhoto) {
    updateDraft({ photos: getCurrentDraft().photos.filter((photo) => photo.id !== id) });
    if (path) await files.remove(path);
  }

  const draft = resolveDraft(storedDraft);
  const photoImport = useLocalMutation(pickPhotos);
  return {
    draft,
    hasChanges: profile !== null && differsFromProfile(draft, profile),
    isAddingPhotos: photoImport.isPending,
    updateDraft,
    addPhotos: () => photoImport.mutate(),
    removePhoto: useLocalMutation((_services, photo: DraftPhoto) => removePhoto(photo)).mutate,
    discardDraft: useLocalMutation(() => deleteDraft(files, userId)).mutate,
    getPhotoUri: ({ id, path }: DraftPhoto) =>
      path ? files.getUri(path) : profile?.photos.find((photo) => photo.id === id)?.url,
  };
}

export type DraftEditor = ReturnType<typeof useProfileDraft>;
