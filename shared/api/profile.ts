import { z } from 'zod';

import { PROFILE_LIMITS } from '@/shared/cloud-limits';

import { createTextSchema, type Endpoint } from './endpoint';

/** A draft stays on the phone, so the server has no such state. */
export const REVIEW_STATES = ['pending', 'approved', 'rejected'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

export const PROFILE_CLOSED_REASONS = ['taken_down', 'unapproved', 'reported', 'hidden', 'hosting_lapsed'] as const;
export type ProfileClosedReason = (typeof PROFILE_CLOSED_REASONS)[number];

const hasNoDuplicates = (values: string[]) => new Set(values).size === values.length;

export const profileTextSchema = z.object({
  name: createTextSchema(PROFILE_LIMITS.maxNameLength).min(1),
  bio: createTextSchema(PROFILE_LIMITS.maxBioLength),
  skills: z
    .array(createTextSchema(PROFILE_LIMITS.maxSkillLength).min(1))
    .max(PROFILE_LIMITS.maxSkillCount)
    .refine(hasNoDuplicates),
});

export const profileContentSchema = profileTextSchema.extend({
  photoIds: z.array(z.uuid()).max(PROFILE_LIMITS.maxPhotoCount).refine(hasNoDuplicates),
});
export type ProfileContent = z.infer<typeof profileContentSchema>;

const profilePhotoSchema = z.object({ id: z.string(), url: z.string() });

/** The last submitted version, as its author sees it. */
export const profileSchema = profileTextSchema.extend({
  photos: z.array(profilePhotoSchema),
  review: z.enum(REVIEW_STATES),
  rejectionReason: z.string().nullable(),
  hidden: z.boolean(),
  link: z.string(),
  /** Null while `link` shows the last approved version. */
  closedReason: z.enum(PROFILE_CLOSED_REASONS).nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/profile',
    access: 'account',
    response: z.object({ profile: profileSchema.nullable() }),
  },
  /** Requires the hosting conditions. The photo is private until an approved version lists it. */
  uploadProfilePhoto: {
    method: 'POST',
    path: '/profile/photos',
    access: 'account',
    fileField: 'file',
    response: profilePhotoSchema,
  },
  /** Requires the hosting conditions, and replaces any version that awaits review. */
  submitProfile: {
    method: 'PUT',
    path: '/profile',
    access: 'account',
    body: profileContentSchema,
    response: profileSchema,
  },
  /** Only unhiding requires the hosting conditions. */
  setProfileHidden: {
    method: 'PATCH',
    path: '/profile',
    access: 'account',
    body: z.object({ hidden: z.boolean() }),
    response: profileSchema,
  },
} as const satisfies Record<string, Endpoint>;
