import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';

import { addTake } from './take-storage';

/** Lets the user pick a video, and adds it to the project as a take. */
export function useVideoImport(projectId: string) {
  const { t } = useI18n();
  return useLocalMutation(async (services, source: 'gallery' | 'files') => {
    const { pickers } = services;
    const [video] = await (source === 'gallery'
      ? pickers.pickFromGallery({ mediaType: 'videos', maxCount: 1 })
      : pickers.pickDocuments({ mimeTypes: ['video/*'] }));
    if (video) await addTake(services, t, { projectId, sourceUri: video.uri }).finally(() => pickers.discard(video));
  });
}
