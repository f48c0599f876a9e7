import { View } from 'react-native';

import { Badge, Card, IconButton, Touchable } from '@/components/ui';
import type { ScriptLine } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';

import { SpeakerLabel, SpeechText } from './speech-text';

export type LineTask = 'edit' | 'record' | 'menu';

interface EditorRowProps {
  line: ScriptLine;
  index: number;
  isMine: boolean;
  onOpen(task: LineTask): void;
}

export function EditorRow({ line, index, isMine, onOpen }: EditorRowProps) {
  const { t } = useI18n();
  const isRecorded = line.recordingPath !== null;
  return (
    <Card className="flex-row items-center gap-0 overflow-hidden p-0 pe-1">
      <Touchable
        label={`${line.speaker}: ${line.text}`}
        accessibilityHint={t('rehearsal.editor.editLine')}
        feedback="highlight"
        className="flex-1 gap-1 py-3 pe-1 ps-4"
        onPress={() => onOpen('edit')}
      >
        <SpeakerLabel color={line.isSkipped ? 'textMuted' : isMine ? 'accentText' : 'info'}>
          {line.speaker}
        </SpeakerLabel>
        <SpeechText speech={line} color={line.isSkipped ? 'textMuted' : 'text'} numberOfLines={6} />
        {(line.isSkipped || isRecorded) && (
          <View className="flex-row flex-wrap gap-2 pt-1">
            {line.isSkipped && <Badge label={t('rehearsal.editor.skipped')} tone="neutral" />}
            {isRecorded && <Badge label={t('rehearsal.recording.badge')} tone="success" />}
          </View>
        )}
      </Touchable>
      {!isMine && (
        <IconButton
          icon={isRecorded ? 'mic' : 'mic-outline'}
          color={isRecorded ? 'success' : 'textMuted'}
          label={t('rehearsal.recording.title')}
          onPress={() => onOpen('record')}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        color="textMuted"
        label={t('rehearsal.editor.optionsFor', { number: index + 1 })}
        onPress={() => onOpen('menu')}
      />
    </Card>
  );
}
