import { updateProject } from '@/db/projects';
import type { UploadableExport } from '@/db/uploadable-exports';
import { useApiCall, useApiRefresh } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalRefresh } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';
import { createId } from '@/lib/id';
import { findUploadRefusal } from '@/lib/rooms/upload-check';
import { CancelledError } from '@/lib/user-error';
import { RefusalError } from '@/services/cloud/api-errors';

import { addUpload, isSendingExport, removeUpload, updateUpload, type Upload } from './upload-store';

/** Returns a function that uploads an export to a room. Its progress and failure appear in the upload store. */
export function useUploadStarter(): (roomId: string, source: UploadableExport) => Promise<void> {
  const { t } = useI18n();
  const { database, files, system } = useServices();
  const callApi = useApiCall();
  const refreshApiQueries = useApiRefresh();
  const refreshLocalQueries = useLocalRefresh();

  /** Spares the user's data plan a video that the server would refuse, for example after another phone's upload. */
  async function assertUploadFits({ roomId, source, controller: { signal } }: Upload) {
    const [room, { remainingBytes }, sizeBytes] = await Promise.all([
      callApi('getRoom', { params: { roomId }, signal }),
      callApi('getQuota', { signal }),
      files.getSizeBytes(files.getUri(source.path)),
    ]);
    const refusal = findUploadRefusal([{ ...source, sizeBytes }], { videoCount: room.videos.length, remainingBytes });
    if (refusal) throw new RefusalError({ code: refusal.code, remainingBytes });
  }

  async function sendVideo({ id, roomId, source, controller: { signal } }: Upload) {
    const { video } = await callApi('uploadVideo', {
      params: { roomId },
      body: { label: source.label },
      file: { uri: files.getUri(source.path), mimeType: 'video/mp4' },
      signal,
      onProgress: (fraction) => updateUpload(id, { fraction }),
    });
    updateUpload(id, { videoId: video.id });
    updateProject(database, source.projectId, { sharedAt: new Date() });
    await refreshLocalQueries();
    if (!source.thumbnailPath) return;
    const file = { uri: files.getUri(source.thumbnailPath), mimeType: 'image/jpeg' };
    await callApi('uploadPoster', { params: { roomId, videoId: video.id }, file, signal }).catch((error) => {
      // The video plays without a poster, so a failure here must not invite a second upload.
      if (error instanceof CancelledError) throw error;
    });
  }

  return async (roomId, source) => {
    // A double tap must not use the quota twice.
    if (isSendingExport(roomId, source.id)) return;
    const upload: Upload = { id: createId(), roomId, source, controller: new AbortController(), fraction: 0 };
    addUpload(upload);
    // iOS suspends a foreground upload when the screen locks.
    const releaseScreen = system.keepScreenAwake();
    try {
      await assertUploadFits(upload);
      await sendVideo(upload);
      await refreshApiQueries();
      removeUpload(upload.id);
      showToast({ message: t('rooms.upload.finished', { label: source.label }) });
    } catch (error) {
      if (error instanceof CancelledError) {
        removeUpload(upload.id);
      } else {
        updateUpload(upload.id, { error });
        showToast({ message: t('rooms.upload.failed'), tone: 'danger' });
      }
      // The server may have stored the video just before the cancellation or the lost response.
      void refreshApiQueries();
    } finally {
      releaseScreen();
    }
  };
}
