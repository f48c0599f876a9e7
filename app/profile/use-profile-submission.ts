import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useApiCall, useApiRefresh } from '@/hooks/use-api';
import { useCancellableWork, type WorkControls } from '@/hooks/use-cancellable-work';
import { useI18n } from '@/hooks/use-i18n';
import { getDraftText, type ProfileDraft } from '@/lib/profile/draft';
import { isRefusal } from '@/services/cloud/api-errors';
import type { Services } from '@/services/services';

import { deleteDraft } from './draft-store';

/** Uploads the draft's new photos and submits it. Any failure leaves the draft as it was. */
export function useProfileSubmission(userId: string, onSubmitted: () => void) {
  const { t } = useI18n();
  const callApi = useApiCall();
  const refreshQueries = useApiRefresh();
  /** Maps a draft photo's ID to its ID on the server, so that a retry uploads only the photos that have not arrived. */
  const uploadedIdsRef = useRef(new Map<string, string>());

  async function uploadPhotos({ files }: Services, { photos }: ProfileDraft, { signal, onProgress }: WorkControls) {
    const photoIds: string[] = [];
    for (const [index, { id, path }] of photos.entries()) {
      if (path !== null && !uploadedIdsRef.current.has(id)) {
        const photo = await callApi('uploadProfilePhoto', {
          file: { uri: files.getUri(path), mimeType: 'image/jpeg' },
          signal,
          onProgress: (fraction) => onProgress((index + fraction) / photos.length),
        });
        uploadedIdsRef.current.set(id, photo.id);
      }
      photoIds.push(uploadedIdsRef.current.get(id) ?? id);
    }
    return photoIds;
  }

  async function sendContent(services: Services, draft: ProfileDraft, controls: WorkControls) {
    const photoIds = await uploadPhotos(services, draft, controls);
    await callApi('submitProfile', { body: { ...getDraftText(draft), photoIds }, signal: controls.signal });
  }

  async function submitDraft(services: Services, draft: ProfileDraft, controls: WorkControls) {
    const { signal } = controls;
    try {
      // The store's age range can differ from the one that it gave at the declaration.
      await callApi('updateAccount', { body: { ageSignal: await services.requestAgeSignal() }, signal });
      await sendContent(services, draft, controls).catch((error) => {
        if (!isRefusal(error, 'invalid_request')) throw error;
        // The server evicts uploads that were never submitted, so those of an earlier attempt may be gone.
        uploadedIdsRef.current.clear();
        return sendContent(services, draft, controls);
      });
    } finally {
      await refreshQueries();
    }
    // After the refresh, so that the screen does not show the previous version in between.
    await deleteDraft(services.files, userId);
  }

  return useCancellableWork(submitDraft, () => {
    AccessibilityInfo.announceForAccessibility(t('profile.submitted'));
    onSubmitted();
  });
}
