import { z } from 'zod';

import { splitList } from '@/lib/text-list';
import { profileTextSchema, type Profile } from '@/shared/api/profile';

const draftPhotoSchema = z.object({
  id: z.string(),
  /** The file of a photo that has not been submitted. Null for one that the server holds under `id`. */
  path: z.string().nullable(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export const profileDraftSchema = z.object({
  name: z.string(),
  bio: z.string(),
  /** The skills as typed, with their separators. */
  skillsText: z.string(),
  photos: z.array(draftPhotoSchema),
});
export type ProfileDraft = z.infer<typeof profileDraftSchema>;

export const getDraftDirectory = (userId: string) => `profiles/${userId}`;

export const parseSkills = (skillsText: string) => [...new Set(splitList(skillsText))];

export function createDraft(profile: Profile | null, defaultName: string): ProfileDraft {
  if (!profile) return { name: defaultName, bio: '', skillsText: '', photos: [] };
  const photos = profile.photos.map(({ id }) => ({ id, path: null }));
  return { name: profile.name, bio: profile.bio, skillsText: profile.skills.join(', '), photos };
}

/** Drops the hosted photos that a submission from another phone has removed from `profile`. */
export function omitDeletedPhotos(draft: ProfileDraft, profile: Profile): ProfileDraft {
  const hostedIds = profile.photos.map((photo) => photo.id);
  return { ...draft, photos: draft.photos.filter(({ id, path }) => path !== null || hostedIds.includes(id)) };
}

export const getDraftText = ({ name, bio, skillsText }: ProfileDraft) => ({
  name: name.trim(),
  bio: bio.trim(),
  skills: parseSkills(skillsText),
});

/** Returns the names of the fields of `draft` that the server would refuse. */
export function listInvalidFields(draft: ProfileDraft): string[] {
  const issues = profileTextSchema.safeParse(getDraftText(draft)).error?.issues ?? [];
  return [...new Set(issues.map(({ path }) => String(path[0])))];
}

export function differsFromProfile(draft: ProfileDraft, profile: Profile): boolean {
  const serialize = (value: ProfileDraft) => JSON.stringify([getDraftText(value), value.photos.map(({ id }) => id)]);
  return serialize(draft) !== serialize(createDraft(profile, ''));
}

export function movePhoto(photos: DraftPhoto[], fromIndex: number, toIndex: number): DraftPhoto[] {
  const movedPhotos = [...photos];
  movedPhotos.splice(toIndex, 0, ...movedPhotos.splice(fromIndex, 1));
  return movedPhotos;
}
