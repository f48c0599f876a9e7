import { createId } from '@/lib/id';
import { RefusalError } from '@/services/cloud/api-errors';
import type { Profile } from '@/shared/api/profile';

import { assertCanHost } from './account-handlers';
import type { FakeHandlers, FakeUser } from './types';

const toPhoto = (id: string) => ({ id, url: `https://sidelight.test/media/${id}.jpg` });

/** Gives `user` a profile, which by default is approved and public. */
export function insertProfile(user: FakeUser, values: Partial<Profile> = {}): Profile {
  user.profile = {
    name: 'Ana Reyes',
    bio: '',
    skills: [],
    photos: [],
    review: 'approved',
    rejectionReason: null,
    hidden: false,
    link: 'https://sidelight.test/p/slug',
    closedReason: null,
    ...values,
  };
  return user.profile;
}

export const profileHandlers: FakeHandlers = {
  getProfile: ({ user }) => ({ profile: user.profile ?? null }),
  uploadProfilePhoto({ user }) {
    assertCanHost(user);
    return toPhoto(createId());
  },
  submitProfile({ user, body: { photoIds, ...text } }) {
    assertCanHost(user);
    const submission = { ...text, photos: photoIds.map(toPhoto), review: 'pending', rejectionReason: null } as const;
    return insertProfile(user, { closedReason: 'unapproved', ...user.profile, ...submission });
  },
  setProfileHidden({ user, body: { hidden } }) {
    if (!user.profile) throw new RefusalError({ code: 'not_found' });
    if (!hidden) assertCanHost(user);
    const otherReason = user.profile.closedReason === 'hidden' ? null : user.profile.closedReason;
    return Object.assign(user.profile, { hidden, closedReason: otherReason ?? (hidden ? 'hidden' : null) });
  },
  deleteAccount({ state, user, body }) {
    if (body.password !== user.password) throw new RefusalError({ code: 'invalid_credentials' });
    state.users = state.users.filter((otherUser) => otherUser !== user);
    state.usersByToken = new Map([...state.usersByToken].filter(([, otherUser]) => otherUser !== user));
    return {};
  },
};
