import { useState } from 'react';
import { View } from 'react-native';

import { ModelButton } from '@/app/editor/models/model-button';
import { CueLane } from '@/app/editor/subtitles/cue-lane';
import { listSpokenLines } from '@/app/editor/subtitles/generate-cues';
import { SubtitleSheets, type SubtitleSheet, type SubtitleToolProps } from '@/app/editor/subtitles/subtitle-sheets';
import { useRootNavigation } from '@/app/navigation/stack';
import { Button, IconButton } from '@/components/ui';
import { getRehearsalSettings } from '@/db/rehearsals';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';
import { findFreeRange } from '@/lib/subtitles/cue-edits';

import { CueActions } from './cue-actions';

export function SubtitlesTool(props: SubtitleToolProps) {
  const { editor, track, jobs, models } = props;
  const { cues, currentIndex } = track;
  const { t } = useI18n();
  const { database } = useServices();
  const navigation = useRootNavigation();
  const [sheet, setSheet] = useState<SubtitleSheet | null>(null);

  function openSheet(newSheet: SubtitleSheet) {
    editor.player.pause();
    setSheet(newSheet);
  }

  /** Asks for the user's role only when neither the rehearsal settings nor the script tell it. */
  function timeScript() {
    const { projectId } = editor.take;
    const roles = [...new Set(listSpokenLines(database, projectId).map((line) => line.speaker))];
    const { myRole } = getRehearsalSettings(database, projectId);
    const role = roles.length === 1 ? roles[0] : roles.find((speaker) => speaker === myRole);
    if (role !== undefined) jobs.timeScript(role);
    else if (roles.length > 0) openSheet({ name: 'role', roles });
    else offerToPasteScript(projectId);
  }

  function offerToPasteScript(projectId: string) {
    const onPress = () => navigation.navigate('PasteSides', { projectId });
    showToast({
      message: t('editor.error.noScript'),
      tone: 'danger',
      action: { label: t('rehearsal.paste.title'), onPress },
    });
  }

  function addCue() {
    const freeRange = findFreeRange(cues, editor.playheadMs.get(), editor.source.durationMs);
    if (freeRange) openSheet({ name: 'add', freeRange });
    else showToast({ message: t('editor.cue.noRoom'), tone: 'danger' });
  }

  const editCurrentCue = () => openSheet({ name: 'edit', index: currentIndex });
  const openMoreSheet = () => openSheet({ name: 'more' });

  return (
    <>
      {cues.length > 0 ? (
        <>
          <CueLane editor={editor} track={track} onEditCue={editCurrentCue} />
          <CueActions editor={editor} track={track} onAdd={addCue} onEdit={editCurrentCue} onMore={openMoreSheet} />
        </>
      ) : (
        <>
          <View className="flex-row gap-2">
            <Button
              size="small"
              variant="secondary"
              icon="document-text-outline"
              label={t('editor.track.fromScript')}
              className="shrink grow px-3"
              onPress={timeScript}
            />
            <Button
              size="small"
              variant="secondary"
              icon="add"
              label={t('common.action.add')}
              accessibilityLabel={t('editor.cue.add')}
              className="grow px-3"
              onPress={addCue}
            />
          </View>
          <View className="flex-row items-center gap-2">
            <ModelButton
              icon="mic-outline"
              label={t('editor.track.transcribe')}
              isReady={models.getState({ kind: 'transcribe', lang: jobs.sourceLang }) === 'ready'}
              onRun={jobs.transcribe}
              onDownload={() => openSheet({ name: 'download' })}
            />
            <IconButton
              icon="ellipsis-horizontal"
              variant="secondary"
              label={t('common.action.more')}
              onPress={openMoreSheet}
            />
          </View>
        </>
      )}
      {sheet && <SubtitleSheets {...props} sheet={sheet} setSheet={setSheet} onTimeScript={timeScript} />}
    </>
  );
}
