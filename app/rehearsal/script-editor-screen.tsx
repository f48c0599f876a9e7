import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button, CardSeparator, Deferred, EmptyState, Header, LIST_CONTENT_STYLE, Screen } from '@/components/ui';
import { insertScriptLines, type NewScriptLine } from '@/db/script-lines';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { useProject } from '@/hooks/use-project';
import { listSpeakers, resolveRole } from '@/lib/rehearsal/roles';

import { EditorRow, type LineTask } from './editor-row';
import { LineMenu } from './line-menu';
import { LineSheet } from './line-sheet';
import { RecordingSheet } from './recording-sheet';
import { editLine } from './script-actions';
import { SidesIllustration } from './sides-illustration';
import { SpeakerChips } from './speaker-chips';
import { useRehearsalSettings, useScriptLines } from './use-script';

export function ScriptEditorScreen({ route, navigation }: ScreenProps<'ScriptEditor'>) {
  const { projectId } = route.params;
  const { t } = useI18n();
  const lines = useScriptLines(projectId);
  const speakers = listSpeakers(lines);
  const myRole = resolveRole(speakers, useRehearsalSettings(projectId).myRole, useProject(projectId)?.role ?? '');
  // `add` inserts after the line at `index`.
  const [sheet, setSheet] = useState<{ task: LineTask | 'add'; index: number } | null>(null);
  const closeSheet = () => setSheet(null);
  const line = sheet ? lines[sheet.index] : undefined;

  const save = useLocalMutation(
    (services, changes: NewScriptLine) =>
      sheet?.task === 'edit' && line
        ? editLine(services, line, changes)
        : insertScriptLines(services.database, projectId, [changes], line ? line.order + 1 : 0),
    { onSuccess: closeSheet },
  );

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        label={t('rehearsal.paste.title')}
        className="grow"
        onPress={() => navigation.navigate('PasteSides', { projectId })}
      />
      <Button
        icon="add"
        label={t('rehearsal.editor.addLine')}
        className="grow"
        onPress={() => setSheet({ task: 'add', index: lines.length - 1 })}
      />
    </View>
  );
  return (
    <Screen header={<Header title={t('rehearsal.editor.title')} />} footer={footer} isScrollable={lines.length === 0}>
      {lines.length === 0 ? (
        <EmptyState
          illustration={<SidesIllustration />}
          title={t('rehearsal.empty.title')}
          message={t('rehearsal.empty.message')}
        />
      ) : (
        <>
          <View className="px-4 pb-2">
            <SpeakerChips projectId={projectId} speakers={speakers} />
          </View>
          <Deferred>
            <FlashList
              data={lines}
              keyExtractor={(item) => item.id}
              renderItem={({ item, index }) => (
                <EditorRow
                  line={item}
                  index={index}
                  isMine={item.speaker === myRole}
                  onOpen={(task) => setSheet({ task, index })}
                />
              )}
              ItemSeparatorComponent={CardSeparator}
              contentContainerStyle={LIST_CONTENT_STYLE}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          </Deferred>
        </>
      )}
      {sheet?.task === 'add' && <LineSheet speakers={speakers} onSave={save.mutate} onClose={closeSheet} />}
      {sheet?.task === 'edit' && (
        <LineSheet line={line} speakers={speakers} onSave={save.mutate} onClose={closeSheet} />
      )}
      {sheet?.task === 'record' && line && <RecordingSheet line={line} onClose={closeSheet} />}
      {sheet?.task === 'menu' && line && (
        <LineMenu
          line={line}
          previousLine={lines[sheet.index - 1]}
          nextLine={lines[sheet.index + 1]}
          onAddBelow={() => setSheet({ task: 'add', index: sheet.index })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
