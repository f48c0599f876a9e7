import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { printExample, printPresentation } from '@/app/presentation/presentation-storage';
import type { PresentationWithPhotos } from '@/db/presentations';
import { useI18n } from '@/hooks/use-i18n';
import { useIsAfterFirstFrame } from '@/hooks/use-is-after-first-frame';
import { useServices } from '@/hooks/use-services';
import { createId } from '@/lib/id';
import { TEMPORARY_DIRECTORY } from '@/lib/project/paths';

export const createTemporaryPdfPath = () => `${TEMPORARY_DIRECTORY}/${createId()}.pdf`;

/**
 * Prints `presentation`, or its example while it has no photos, to a temporary file. It prints again after each change
 * once the screen has the focus, and returns the previous file as placeholder data until then.
 */
export function usePdf(presentation: PresentationWithPhotos) {
  const services = useServices();
  const { files } = services;
  const i18n = useI18n();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['presentationPdf', presentation, i18n.locale],
    async queryFn({ signal }) {
      const path = createTemporaryPdfPath();
      const isExample = presentation.photos.length === 0;
      const { pageCount } = await (isExample ? printExample : printPresentation)(services, presentation, i18n, path);
      if (signal.aborted) await files.remove(path);
      return { path, pageCount, isExample };
    },
    placeholderData: keepPreviousData,
    enabled: useIsAfterFirstFrame() && isFocused,
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });

  const path = query.data?.path;
  useEffect(() => {
    if (path) return () => void files.remove(path).catch(console.warn);
  }, [files, path]);
  return query;
}
