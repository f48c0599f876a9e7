import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import type { RehearsalSettings } from '@/lib/rehearsal/settings';

import { HideModeSheet, RoleSheet } from './choice-sheets';
import { DetectorCard } from './detector-card';
import { DetectorSheet } from './detector-sheet';
import { MissingVoiceNotice } from './missing-voice-notice';
import { RehearsalChips } from './rehearsal-chips';
import { ScriptList } from './script-list';
import { TransportControls } from './transport-controls';
import type { Reader } from './use-reader';
import { useRehearsal } from './use-rehearsal';
import { useRehearsalSettings, useSettingsUpdate } from './use-script';
import { VoiceSheet } from './voice-sheet';

type SheetName = 'role' | 'voice' | 'hideMode' | 'detector';

export function RehearsalView({ projectId, reader }: { projectId: string; reader: Reader }) {
  const navigation = useRootNavigation();
  const { hideMode, isLooping } = useRehearsalSettings(projectId);
  const updateSettings = useSettingsUpdate(projectId);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const rehearsal = useRehearsal(projectId, reader, sheetName === 'voice');
  const { lines, myRole } = reader;
  const { startAt } = rehearsal;
  const lacksVoice =
    !reader.areVoicesLoading && lines.some((line) => line.speaker !== myRole && !reader.canPerform(line));

  const closeSheet = () => setSheetName(null);
  const startOrChooseRole = useCallback(
    (index: number) => (myRole === null ? setSheetName('role') : startAt(index)),
    [myRole, startAt],
  );

  function openSheet(name: SheetName) {
    rehearsal.pause();
    setSheetName(name);
  }

  function applyChoice(changes: Partial<RehearsalSettings>) {
    updateSettings(changes);
    closeSheet();
  }

  function openEditor() {
    closeSheet();
    navigation.navigate('ScriptEditor', { projectId });
  }

  const voiceNotice = (
    <View className="pb-2">
      <MissingVoiceNotice />
    </View>
  );
  return (
    <>
      <View className="px-4 pb-1">
        <RehearsalChips reader={reader} hideMode={hideMode} onOpen={openSheet} />
      </View>
      <ScriptList
        lines={lines}
        myRole={myRole}
        hideMode={hideMode}
        rehearsal={rehearsal}
        header={lacksVoice ? voiceNotice : null}
        onStartAt={startOrChooseRole}
      />
      <View className="gap-2.5 px-4 py-2.5">
        <DetectorCard projectId={projectId} rehearsal={rehearsal} onOpenOptions={() => openSheet('detector')} />
        <TransportControls
          rehearsal={rehearsal}
          isLooping={isLooping}
          onPlay={() => startOrChooseRole(rehearsal.lineIndex)}
          onToggleLoop={() => updateSettings({ isLooping: !isLooping })}
          onEdit={openEditor}
        />
      </View>
      {sheetName === 'role' && (
        <RoleSheet reader={reader} onChoose={(role) => applyChoice({ myRole: role })} onClose={closeSheet} />
      )}
      {sheetName === 'hideMode' && (
        <HideModeSheet hideMode={hideMode} onChoose={(mode) => applyChoice({ hideMode: mode })} onClose={closeSheet} />
      )}
      {sheetName === 'voice' && (
        <VoiceSheet projectId={projectId} reader={reader} onRecordLines={openEditor} onClose={closeSheet} />
      )}
      {sheetName === 'detector' && (
        <DetectorSheet projectId={projectId} monitor={rehearsal.monitor} onClose={closeSheet} />
      )}
    </>
  );
}
