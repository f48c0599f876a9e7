import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/hooks/persist-options';
import { listTranslationModels, PIVOT_LANGUAGE, type ModelId } from '@/lib/language/models';
import { CancelledError } from '@/lib/user-error';
import { LANGUAGES, type Language } from '@/locales/languages';
import type { LanguageServices, Translator } from '@/services/language/types';

const downloadStatesSchema = z.partialRecord(z.enum(LANGUAGES), z.enum(['downloading', 'ready', 'failed']));
const modelStoreSchema = z.object({ transcribe: downloadStatesSchema, translate: downloadStatesSchema });
type ModelStore = z.infer<typeof modelStoreSchema>;

/** The outcome of each download that the user started. Whether a transcription model is ready is the system's word. */
export const useModelStore = create<ModelStore>()(
  persist(
    (): ModelStore => ({ transcribe: {}, translate: {} }),
    createPersistOptions('language-models', modelStoreSchema),
  ),
);

const PROBE_TEXT = 'Good morning';
/** The translation models that this process is waiting for. */
const pendingLanguages = new Set<Language>();

function setDownloadState({ kind, lang }: ModelId, state: 'downloading' | 'ready' | 'failed' | null): void {
  const { [lang]: _previousState, ...otherStates } = useModelStore.getState()[kind];
  useModelStore.setState({ [kind]: state ? { ...otherStates, [lang]: state } : otherStates });
}

/** The translator cannot list its models, so only a successful translation proves that one is there. */
async function downloadTranslationModel(translator: Translator, lang: Language): Promise<void> {
  pendingLanguages.add(lang);
  try {
    await translator.prepare(PIVOT_LANGUAGE, lang);
    await translator.translate([PROBE_TEXT], PIVOT_LANGUAGE, lang);
  } finally {
    pendingLanguages.delete(lang);
  }
}

/** Asks the system for `model` and records the outcome. It never rejects. */
export async function downloadModel({ transcriber, translator }: LanguageServices, model: ModelId): Promise<void> {
  if (model.kind === 'translate' && pendingLanguages.has(model.lang)) return;
  setDownloadState(model, 'downloading');
  try {
    if (model.kind === 'translate') {
      await downloadTranslationModel(translator, model.lang);
      setDownloadState(model, 'ready');
    } else {
      const { isPending } = await transcriber.requestDownload(model.lang);
      if (!isPending) setDownloadState(model, null);
    }
  } catch (error) {
    setDownloadState(model, error instanceof CancelledError ? null : 'failed');
  }
}

/** The user can delete a model in the system's settings, so a failed translation ends the proof that it is ready. */
export function resetTranslationModels(sourceLang: Language, targetLang: Language): void {
  for (const model of listTranslationModels(sourceLang, targetLang)) setDownloadState(model, null);
}

/** Returns the system's transcription models, and forgets the downloads of those that have arrived. */
export async function readTranscriptionModels({ transcriber }: LanguageServices) {
  const models = await transcriber.listModels();
  const downloadStates = useModelStore.getState().transcribe;
  for (const { lang, isInstalled } of models) {
    if (isInstalled && downloadStates[lang]) setDownloadState({ kind: 'transcribe', lang }, null);
  }
  return models;
}

/** Waits again for the translation models that were downloading when the app was last closed. */
export async function resumeTranslationDownloads(services: LanguageServices): Promise<void> {
  for (const lang of LANGUAGES) {
    const isInterrupted = useModelStore.getState().translate[lang] === 'downloading';
    if (isInterrupted) await downloadModel(services, { kind: 'translate', lang });
  }
}
