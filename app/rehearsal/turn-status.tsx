import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import type { Rehearsal } from './use-rehearsal';
import { Waveform } from './waveform';

/** Says what the scene is waiting for. */
export function TurnStatus({ turn, isListening, monitor }: Pick<Rehearsal, 'turn' | 'isListening' | 'monitor'>) {
  const { t } = useI18n();
  if (turn === 'paused') return null;
  const message = turn === 'device' ? 'rehearsal.speaking' : isListening ? 'rehearsal.listening' : 'rehearsal.tapNext';
  return (
    <View className={`min-h-7 flex-row items-center gap-2 ${isListening ? 'justify-between' : 'justify-start'}`}>
      {isListening ? (
        <Waveform monitor={monitor} />
      ) : (
        <Icon name={turn === 'device' ? 'volume-high' : 'play-skip-forward'} size={16} color="textMuted" />
      )}
      <Text variant="secondary" color="textMuted" className="shrink">
        {t(message)}
      </Text>
    </View>
  );
}
