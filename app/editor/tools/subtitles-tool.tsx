import { useState } from 'react';
import { View } from 'react-native';

import { ModelButton } from '@/app/editor/models/model-button';
import { CueLane } from '@/app/editor/subtitles/cue-lane';
import { listSpokenLines } from '@/app/editor/subtitles/generate-cues';
import { SubtitleSheets, type SubtitleSheet, type SubtitleToolProps } from '@/app/editor/subtitles/subtitle-sheets';
import { useRootNavigation } from '@/app/navigation/stack';
import { Button } from '@/components/ui';
import { getRehearsalSettings } from '@/db/rehearsals';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';
import { canSplitCue, deleteCue, findFreeRange, mergeWithNextCue, splitCue } from '@/lib/subtitles/cue-edits';

import { ToolButton } from './tool-button';

export function SubtitlesTool(props: SubtitleToolProps) {
  const { editor, track, jobs, models } = props;
  const { cues, currentCue, currentIndex, setCues } = track;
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

  function splitCurrentCue() {
    const atMs = Math.round(editor.playheadMs.get());
    setCues(splitCue(cues, currentIndex, atMs));
    track.selectTime(atMs);
  }

  const editCurrentCue = () => openSheet({ name: 'edit', index: currentIndex });

  return (
    <>
      {cues.length > 0 ? (
        <CueLane editor={editor} track={track} onEditCue={editCurrentCue} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="small"
            variant="secondary"
            icon="document-text-outline"
            label={t('editor.track.fromScript')}
            className="grow"
            onPress={timeScript}
          />
          <ModelButton
            icon="mic-outline"
            label={t('editor.track.transcribe')}
            isReady={models.getState({ kind: 'transcribe', lang: jobs.sourceLang }) === 'ready'}
            onRun={jobs.transcribe}
            onDownload={() => openSheet({ name: 'download' })}
          />
        </View>
      )}
      <View className="-mx-2 flex-row">
        <ToolButton
          icon="add"
          label={t('common.action.add')}
          accessibilityLabel={t('editor.cue.add')}
          onPress={addCue}
        />
        <ToolButton
          icon="create-outline"
          label={t('common.action.edit')}
          disabled={!currentCue}
          onPress={editCurrentCue}
        />
        <ToolButton
          icon="cut-outline"
          label={t('editor.cue.split')}
          disabled={!currentCue || !canSplitCue(currentCue)}
          onPress={splitCurrentCue}
        />
        <ToolButton
          icon="git-merge-outline"
          label={t('editor.cue.merge')}
          accessibilityLabel={t('editor.cue.mergeWithNext')}
          disabled={!currentCue || currentIndex === cues.length - 1}
          onPress={() => setCues(mergeWithNextCue(cues, currentIndex))}
        />
        <ToolButton
          icon="trash-outline"
          label={t('common.action.delete')}
          disabled={!currentCue}
          onPress={() => setCues(deleteCue(cues, currentIndex))}
        />
        <ToolButton
          icon="ellipsis-horizontal"
          label={t('editor.cue.more')}
          accessibilityLabel={t('common.action.more')}
          onPress={() => openSheet({ name: 'more' })}
        />
      </View>
      {sheet && <SubtitleSheets {...props} sheet={sheet} setSheet={setSheet} onTimeScript={timeScript} />}
    </>
  );
}
