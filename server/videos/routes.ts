import type { ServerContext } from '@/server/context';
import { createApiRouter } from '@/server/http/api-router';
import { createUploadReceiver } from '@/server/media/receive-upload';
import { videoEndpoints } from '@/shared/api/videos';
import { HOUR_MS } from '@/shared/units';

import { getQuota } from './quota';
import { deleteVideo, listStoredVideos, uploadPoster } from './service';
import { uploadVideo } from './upload-video';

const UPLOAD_LIMIT = { name: 'upload', maxRequestCount: 120, windowMs: HOUR_MS };

export function createVideoRouter(context: ServerContext) {
  const { database } = context;
  return createApiRouter(context, videoEndpoints, {
    uploadVideo: {
      rateLimit: UPLOAD_LIMIT,
      handle({ user, params, request }) {
        const receiveUpload = createUploadReceiver(context, request, videoEndpoints.uploadVideo.fileField);
        return uploadVideo(context, user, params.roomId, receiveUpload);
      },
    },
    uploadPoster: {
      rateLimit: UPLOAD_LIMIT,
      handle({ user, params, request }) {
        const receiveUpload = createUploadReceiver(context, request, videoEndpoints.uploadPoster.fileField);
        return uploadPoster(context, user, params, receiveUpload);
      },
    },
    deleteVideo: {
      async handle({ user, params }) {
        await deleteVideo(context, user.id, params);
        return getQuota(database, user.id);
      },
    },
    getQuota: { handle: ({ user }) => getQuota(database, user.id) },
    getStorage: {
      handle: async ({ user }) => ({
        quota: await getQuota(database, user.id),
        videos: await listStoredVideos(context, user),
      }),
    },
  });
}
