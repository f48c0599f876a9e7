import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useServices } from '@/hooks/use-services';
import type { ModelId, ModelState } from '@/lib/language/models';

import { downloadModel, readTranscriptionModels, resumeTranslationDownloads, useModelStore } from './model-store';

const POLL_INTERVAL_MS = 5000;

/** Returns the state of each language model. The system is asked again whenever the app returns to the foreground. */
export function useLanguageModels() {
  const services = useServices();
  const downloadStates = useModelStore();
  const { data, isPending, error, refetch } = useQuery({
    queryKey: ['transcriptionModels'],
    queryFn: () => readTranscriptionModels(services),
    staleTime: 0,
    refetchInterval: Object.values(downloadStates.transcribe).includes('downloading') && POLL_INTERVAL_MS,
  });
  useEffect(() => void resumeTranslationDownloads(services), [services]);
  useAppStateChange((status) => status === 'active' && refetch());

  function getState({ kind, lang }: ModelId): ModelState {
    const downloadState = downloadStates[kind][lang] ?? 'absent';
    if (kind === 'translate') return services.translator.isSupported ? downloadState : 'unsupported';
    const model = data?.find((candidate) => candidate.lang === lang);
    if (data && !model) return 'unsupported';
    return model?.isInstalled ? 'ready' : downloadState;
  }

  async function download(model: ModelId): Promise<void> {
    await downloadModel(services, model);
    await refetch();
  }

  return { getState, download, isLoading: isPending, error, refetch };
}

export type LanguageModels = ReturnType<typeof useLanguageModels>;
