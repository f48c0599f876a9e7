import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';

import { addTake } from './take-storage';

/** The gallery copies every picked video to the cache before any is stored. */
const MAX_PICKED_VIDEO_COUNT = 10;

/** Lets the user pick videos, and adds each to the project as a take. One that is refused does not stop the others. */
export function useVideoImport(projectId: string) {
  const { t } = useI18n();
  return useLocalMutation(async (services, source: 'gallery' | 'files') => {
    const { pickers } = services;
    const videos = await (source === 'gallery'
      ? pickers.pickFromGallery({ mediaType: 'videos', maxCount: MAX_PICKED_VIDEO_COUNT })
      : pickers.pickDocuments({ mimeTypes: ['video/*'], allowsMultiple: true }));
    const errors: unknown[] = [];
    for (const video of videos) {
      await addTake(services, t, { projectId, sourceUri: video.uri }).catch((error: unknown) => errors.push(error));
      pickers.discard(video);
    }
    if (errors.length > 0) throw errors[0];
  });
}
