import { useEffect, useEffectEvent, useState } from 'react';

import type { BriefRoutes } from '@/app/brief/routes';
import { useRootNavigation } from '@/app/navigation/stack';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import { moveItem } from '@/lib/collections';
import type { BriefSource } from '@/lib/recognition/types';
import { CancelledError, UserError } from '@/lib/user-error';
import { BRIEF_LIMITS } from '@/shared/input-limits';

import { useBriefReader } from './use-brief-reader';

export type PickerName = 'pdf' | 'gallery' | 'camera';

/** Collects the sources of one brief, reads them and opens the review. */
export function useBriefImport({ projectId, sources: sharedSources = [] }: BriefRoutes['BriefImport']) {
  const navigation = useRootNavigation();
  const { pickers } = useServices();
  const [sources, setSources] = useState(sharedSources);
  const [error, setError] = useState<unknown>(null);

  function discardFile(source: BriefSource) {
    if (source.type !== 'text') pickers.discard(source.file);
  }

  function removeSource(source: BriefSource) {
    discardFile(source);
    setSources((current) => current.filter((other) => other !== source));
  }

  function reportError(cause: unknown) {
    if (cause instanceof CancelledError) return;
    if (!(cause instanceof UserError)) console.warn(cause);
    setError(cause);
  }

  const reader = useBriefReader((cause, failedSources) => {
    reportError(cause);
    // A lone source that was refused would be refused again, and would get in the way of the next one.
    if (cause instanceof UserError && failedSources.length === 1) failedSources.forEach(removeSource);
  });

  function readSources(sourcesToRead: BriefSource[]) {
    setError(null);
    reader.read(sourcesToRead);
  }

  /** A first PDF or text is usually the whole brief, so it is read at once. Photos wait for further pages. */
  function addSources(newSources: BriefSource[]) {
    const allSources = [...sources, ...newSources];
    setSources(allSources);
    if (newSources.length > 0 && isSingleDocument(allSources)) readSources(allSources);
  }

  async function pickSources(pickerName: PickerName) {
    const openPicker = {
      pdf: () => pickers.pickDocuments({ mimeTypes: ['application/pdf'], allowsMultiple: true }),
      gallery: () => pickers.pickFromGallery({ mediaType: 'images', maxCount: BRIEF_LIMITS.maxPageCount }),
      camera: () => pickers.takePhoto(),
    }[pickerName];
    setError(null);
    const type = pickerName === 'pdf' ? 'pdf' : 'image';
    await openPicker().then((files) => addSources(files.map((file) => ({ type, file }))), reportError);
  }

  const handleOpen = useEffectEvent(() => isSingleDocument(sources) && reader.read(sources));
  const handleClose = useEffectEvent(() => sources.forEach(discardFile));
  useEffect(() => {
    handleOpen();
    return () => handleClose();
  }, []);

  const { brief } = reader;
  useDiscardGuard(sources.length > 0 && !brief);
  useEffect(() => {
    if (brief) navigation.replace('BriefReview', { projectId, brief });
  }, [navigation, projectId, brief]);

  return {
    sources,
    error,
    reader,
    pickSources,
    removeSource,
    addText: (text: string) => addSources([{ type: 'text', text }]),
    moveSourceUp: (index: number) => setSources(moveItem(sources, index, index - 1)),
    readAll: () => readSources(sources),
  };
}

const isSingleDocument = (sources: BriefSource[]) => sources.length === 1 && sources[0]?.type !== 'image';
