import { canHost } from '@/server/accounts/service';
import type { ProfileClosedReason } from '@/shared/api/profile';

import type { ProfileRecord, ProfileRow } from './repository';

/** Returns why the public cannot see `profile` now, or null. It is derived per request, so a renewal needs no job. */
export function getClosedReason(profile: ProfileRecord): ProfileClosedReason | null {
  if (profile.takenDown) return 'taken_down';
  if (!profile.approvedContent) return 'unapproved';
  if (profile.isHiddenByReports) return 'reported';
  if (profile.hidden) return 'hidden';
  return canHost(profile.owner) ? null : 'hosting_lapsed';
}

export const getProfilePath = ({ slug }: Pick<ProfileRow, 'slug'>) => `/p/${slug}`;
