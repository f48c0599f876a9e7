import { useRootNavigation } from '@/app/navigation/stack';
import { useMissingTakeKinds } from '@/app/takes';
import { Notice } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import type { ExportForm } from './use-export-form';

/** Warns of what the export would lack, each with the way to add it. */
export function SetupNotices({ form: { setup, clips, previewClip } }: { form: ExportForm }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const { projectId, requirements, corruptDrafts } = setup;
  const isSlateMissing = useMissingTakeKinds(projectId).includes('slate');
  const areSubtitlesMissing =
    requirements.subtitlesRequired && clips.every(({ content }) => content.subtitles.length === 0);
  return (
    <>
      {corruptDrafts.map(({ id, take }) => (
        <Notice
          key={id}
          tone="warning"
          message={t('exporting.corruptDraft', { label: take.label })}
          action={{ label: t('exporting.openEditor'), onPress: () => navigation.navigate('Editor', { draftId: id }) }}
        />
      ))}
      {isSlateMissing && (
        <Notice
          tone="warning"
          title={t('common.takeKind.slate')}
          message={t('exporting.files.noTake')}
          action={{
            label: t('exporting.check.fix.record'),
            onPress: () => navigation.navigate('Recorder', { projectId, kind: 'slate' }),
          }}
        />
      )}
      {areSubtitlesMissing && previewClip && (
        <Notice
          tone="warning"
          title={t('exporting.subtitles.title')}
          message={t('exporting.subtitles.missing')}
          action={{
            label: t('exporting.openEditor'),
            onPress: () => navigation.navigate('Editor', { draftId: previewClip.id, tool: 'subtitles' }),
          }}
        />
      )}
    </>
  );
}
