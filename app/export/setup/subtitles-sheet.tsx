import { pickSubtitleCues } from '@/app/editor';
import { useRootNavigation } from '@/app/navigation/stack';
import { Thumbnail } from '@/components/thumbnail';
import { Button, ListRow, Notice, RowGroup, Sheet, SwitchRow, Text } from '@/components/ui';
import { findDraft, saveDraft } from '@/db/drafts';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { getActiveCues } from '@/lib/draft/draft';
import type { Clip } from '@/lib/export-job/clips';
import { applySubtitleTrack } from '@/lib/export-job/draft-edits';

import type { FormSheetProps } from './use-export-form';

export function SubtitlesSheet({ form: { clips, options, previewClip, changeOptions }, onClose }: FormSheetProps) {
  const { t, language, formatError } = useI18n();
  const navigation = useRootNavigation();

  const subtitleImport = useLocalMutation(
    async (services, clip: Clip) => {
      const [activeCue] = getActiveCues(clip.content);
      const lang = activeCue?.lang ?? language;
      const cues = await pickSubtitleCues(services, lang);
      if (!cues) return;
      const confirmation = {
        title: t('exporting.subtitles.replaceTitle'),
        message: t('exporting.subtitles.replaceMessage'),
        confirmLabel: t('exporting.subtitles.replace'),
        isDestructive: true,
      };
      if (activeCue && !(await requestConfirmation(confirmation))) return;
      const content = findDraft(services.database, clip.id)?.content ?? clip.content;
      saveDraft(services.database, clip.id, applySubtitleTrack(content, lang, cues));
    },
    { showsErrorInline: true },
  );

  function openEditor(clip: Clip) {
    onClose();
    navigation.navigate('Editor', { draftId: clip.id, tool: 'subtitles' });
  }

  return (
    <Sheet title={t('exporting.subtitles.title')} onClose={onClose}>
      <Text color="textMuted">{t('exporting.subtitles.importHint')}</Text>
      {subtitleImport.error && <Notice tone="danger" message={formatError(subtitleImport.error)} />}
      <RowGroup>
        {clips.map((clip) => {
          const count = getActiveCues(clip.content).length;
          const { label, thumbnailPath } = clip.take;
          return (
            <ListRow
              key={clip.id}
              title={label}
              subtitle={count > 0 ? t('exporting.subtitles.count', { count }) : t('exporting.subtitles.none')}
              leading={<Thumbnail path={thumbnailPath} className="h-11 w-11" />}
              action={
                <Button
                  variant="plain"
                  size="small"
                  label={t('exporting.subtitles.import')}
                  accessibilityLabel={t('exporting.subtitles.importFor', { label })}
                  className="px-2"
                  onPress={() => subtitleImport.mutate(clip)}
                />
              }
            />
          );
        })}
      </RowGroup>
      {clips.some((clip) => clip.content.subtitles.length > 0) && (
        <RowGroup>
          <SwitchRow
            title={t('exporting.subtitles.burntIn')}
            value={options.burnsInSubtitles}
            onChange={(burnsInSubtitles) => changeOptions({ burnsInSubtitles })}
          />
          <SwitchRow
            title={t('exporting.subtitles.file')}
            value={options.writesSubtitleFile}
            onChange={(writesSubtitleFile) => changeOptions({ writesSubtitleFile })}
          />
        </RowGroup>
      )}
      {previewClip && (
        <Button variant="secondary" label={t('exporting.openEditor')} onPress={() => openEditor(previewClip)} />
      )}
      <Button label={t('common.action.done')} onPress={onClose} />
    </Sheet>
  );
}
