import { useState } from 'react';

import {
  Deferred,
  EmptyState,
  Header,
  Notice,
  RowGroup,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { MODEL_KINDS, PIVOT_LANGUAGE, type ModelId, type ModelKind } from '@/lib/language/models';
import { LANGUAGES } from '@/locales/languages';

import { DownloadSheet } from './download-sheet';
import { ModelRow } from './model-row';
import { useLanguageModels, type LanguageModels } from './use-language-models';

function ModelList({ kind, models }: { kind: ModelKind; models: LanguageModels }) {
  const { t, formatError } = useI18n();
  const [selectedModel, setSelectedModel] = useState<ModelId | null>(null);
  const offeredModels = LANGUAGES.map((lang): ModelId => ({ kind, lang }))
    .filter(({ lang }) => kind === 'transcribe' || lang !== PIVOT_LANGUAGE)
    .filter((model) => models.getState(model) !== 'unsupported');

  if (kind === 'transcribe' && models.isLoading) return <SkeletonList />;
  if (kind === 'transcribe' && models.error) {
    const action = { label: t('common.action.retry'), onPress: () => models.refetch() };
    return <Notice tone="danger" message={formatError(models.error)} action={action} />;
  }
  if (offeredModels.length === 0) {
    const [title, message] = [t('editor.models.state.unsupported'), t(`editor.models.unsupported.${kind}`)];
    return <EmptyState illustration="phone-portrait-outline" title={title} message={message} />;
  }
  return (
    <>
      <Notice tone="info" icon="lock-closed-outline" message={t('editor.models.privacy')} />
      <RowGroup>
        {offeredModels.map((model) => {
          const state = models.getState(model);
          const openPrompt = state === 'ready' ? undefined : () => setSelectedModel(model);
          return <ModelRow key={model.lang} lang={model.lang} state={state} onPress={openPrompt} />;
        })}
      </RowGroup>
      {selectedModel && (
        <DownloadSheet models={models} requiredModels={[selectedModel]} onClose={() => setSelectedModel(null)} />
      )}
    </>
  );
}

export function LanguageModelsScreen() {
  const { t } = useI18n();
  const models = useLanguageModels();
  const [kind, setKind] = useState<ModelKind>('transcribe');
  return (
    <Screen header={<Header title={t('editor.models.title')} />}>
      <SegmentedControl
        label={t('editor.models.title')}
        options={MODEL_KINDS.map((value) => ({ value, label: t(`editor.models.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Deferred>
        <ModelList kind={kind} models={models} />
      </Deferred>
    </Screen>
  );
}
