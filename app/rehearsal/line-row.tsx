import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import type { ScriptLine } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import type { HideMode } from '@/lib/rehearsal/settings';
import { formatSpeech } from '@/lib/script/speech';

import { SpeakerLabel, SpeechText } from './speech-text';

interface LineRowProps {
  line: ScriptLine;
  index: number;
  position: 'past' | 'current' | 'upcoming';
  isMine: boolean;
  hideMode: HideMode;
  /** The last row of the current line's card. */
  status?: ReactNode;
  onPress(index: number): void;
}

export const LineRow = memo(function LineRow({
  line,
  index,
  position,
  isMine,
  hideMode,
  status,
  onPress,
}: LineRowProps) {
  const { t } = useI18n();
  const isCurrent = position === 'current';
  const isHidden = hideMode !== 'visible';
  const speakerLabel = isCurrent && isMine ? t('rehearsal.yourLine', { speaker: line.speaker }) : line.speaker;
  const cardClassName = `my-1.5 gap-1.5 bg-surface py-3.5 ${isMine ? 'border-accent' : 'border-info'}`;
  return (
    <View>
      {line.action !== '' && (
        <Text variant="secondary" color="textMuted" className="mx-4 my-2 border-s-2 border-border ps-3">
          {line.action}
        </Text>
      )}
      <Touchable
        label={`${speakerLabel}: ${isHidden ? t('rehearsal.hide.reveal') : formatSpeech(line)}`}
        className={`rounded-sheet border px-4 ${isCurrent ? cardClassName : 'gap-0.5 border-transparent py-2'}`}
        onPress={() => onPress(index)}
      >
        <SpeakerLabel color={position === 'past' ? 'textMuted' : isMine ? 'accentText' : 'info'}>
          {speakerLabel}
        </SpeakerLabel>
        <SpeechText
          speech={line}
          hideMode={hideMode}
          variant={isCurrent ? 'title' : 'headline'}
          weight={isCurrent ? 'semibold' : 'medium'}
          color={position === 'past' || hideMode === 'hidden' ? 'textMuted' : 'text'}
        />
        {isCurrent && isHidden && (
          <Text variant="secondary" weight="semibold" color="accentText" className="self-start">
            {t('rehearsal.hide.reveal')}
          </Text>
        )}
        {status}
      </Touchable>
    </View>
  );
});
