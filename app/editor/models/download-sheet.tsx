import { Button, Notice, RowGroup, Sheet, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import type { ModelId } from '@/lib/language/models';

import { ModelRow } from './model-row';
import type { LanguageModels } from './use-language-models';

interface DownloadSheetProps {
  models: LanguageModels;
  /** Models of one kind, which one task needs. */
  requiredModels: ModelId[];
  /** The task, which is offered once every model is ready. */
  task?: { label: string; onPress(): void };
  onChangeLanguage?(): void;
  onClose(): void;
}

/** The download prompt. It shows only what the system reports, and that includes no size and no percentage. */
export function DownloadSheet({ models, requiredModels, task, onChangeLanguage, onClose }: DownloadSheetProps) {
  const { t } = useI18n();
  const { transcriber, system } = useServices();
  const reportError = useErrorReporter();
  const missingModels = requiredModels.filter((model) => models.getState(model) !== 'ready');
  const states = missingModels.map(models.getState);
  const kind = missingModels[0]?.kind;
  const isUnsupported = states.includes('unsupported');
  const isDownloading = states.includes('downloading');
  const needsSystemSetting = kind === 'transcribe' && !transcriber.canDownload && !isUnsupported;
  const canDownload = kind !== undefined && !isUnsupported && !needsSystemSetting;
  useAnnouncement(isDownloading ? t('editor.models.state.downloading') : undefined);
  useAnnouncement(missingModels.length === 0 ? t('editor.models.state.ready') : undefined);

  async function downloadMissingModels() {
    for (const model of missingModels) await models.download(model);
  }

  return (
    <Sheet title={t('editor.models.download')} onClose={onClose}>
      <Text color="textMuted">{t('editor.models.privacy')}</Text>
      <RowGroup>
        {requiredModels.map((model) => (
          <ModelRow key={model.lang} lang={model.lang} state={models.getState(model)} />
        ))}
      </RowGroup>
      {kind && isUnsupported && <Notice tone="warning" message={t(`editor.models.unsupported.${kind}`)} />}
      {needsSystemSetting && <Notice tone="info" message={t('editor.models.iosSetting')} />}
      {isDownloading && <Notice tone="info" message={t('editor.models.resumes')} />}
      {states.includes('failed') && <Notice tone="danger" message={t('editor.models.failedHint')} />}
      {needsSystemSetting && (
        <Button label={t('common.action.openSettings')} onPress={() => system.openAppSettings().catch(reportError)} />
      )}
      {canDownload && (
        <Button
          icon="arrow-down-circle-outline"
          label={t(states.every((state) => state === 'absent') ? 'editor.models.start' : 'common.action.retry')}
          // The system may drop a transcription download that it scheduled, so that one can be requested again.
          variant={isDownloading ? 'secondary' : 'primary'}
          disabled={isDownloading && kind === 'translate'}
          onPress={downloadMissingModels}
        />
      )}
      {!kind && <Button label={task?.label ?? t('common.action.done')} onPress={task?.onPress ?? onClose} />}
      {onChangeLanguage && (
        <Button variant="plain" label={t('editor.models.changeLanguage')} onPress={onChangeLanguage} />
      )}
    </Sheet>
  );
}
