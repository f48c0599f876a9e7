import type { ServerContext } from '@/server/context';
import { createApiRouter } from '@/server/http/api-router';
import { createUploadReceiver } from '@/server/media/receive-upload';
import { profileEndpoints } from '@/shared/api/profile';
import { HOUR_MS, MINUTE_MS } from '@/shared/units';

import { uploadPhoto } from './photos';
import { getProfile, setProfileHidden, submitProfile } from './service';

const PHOTO_UPLOAD_LIMIT = { name: 'photo-upload', maxRequestCount: 120, windowMs: HOUR_MS };
const PROFILE_WRITE_LIMIT = { name: 'profile-write', maxRequestCount: 60, windowMs: MINUTE_MS };

export function createProfileRouter(context: ServerContext) {
  return createApiRouter(context, profileEndpoints, {
    getProfile: { handle: async ({ user }) => ({ profile: await getProfile(context, user.id) }) },
    uploadProfilePhoto: {
      rateLimit: PHOTO_UPLOAD_LIMIT,
      handle({ user, request }) {
        const receiveUpload = createUploadReceiver(context, request, profileEndpoints.uploadProfilePhoto.fileField);
        return uploadPhoto(context, user, receiveUpload);
      },
    },
    submitProfile: {
      rateLimit: PROFILE_WRITE_LIMIT,
      handle: ({ user, body }) => submitProfile(context, user.id, body),
    },
    setProfileHidden: {
      rateLimit: PROFILE_WRITE_LIMIT,
      handle: ({ user, body }) => setProfileHidden(context, user.id, body.hidden),
    },
  });
}
