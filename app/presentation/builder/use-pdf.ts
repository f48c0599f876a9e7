import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { printPresentation } from '@/app/presentation/presentation-storage';
import type { PresentationWithPhotos } from '@/db/presentations';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { createId } from '@/lib/id';
import { TEMPORARY_DIRECTORY } from '@/lib/project/paths';

/** Prints `presentation` to a temporary file, and again after each change once the screen has the focus. */
export function usePdf(presentation: PresentationWithPhotos) {
  const services = useServices();
  const { files } = services;
  const i18n = useI18n();
  const query = useQuery({
    queryKey: ['presentationPdf', presentation, i18n.locale],
    async queryFn({ signal }) {
      const path = `${TEMPORARY_DIRECTORY}/${createId()}.pdf`;
      const { pageCount } = await printPresentation(services, presentation, i18n, path);
      if (signal.aborted) await files.remove(path);
      return { path, pageCount };
    },
    enabled: useIsFocused(),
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
