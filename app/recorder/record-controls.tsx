import { View } from 'react-native';

import { Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { LabeledAction } from './labeled-action';
import type { RecordingState } from './use-recording';
import type { TakeReader } from './use-take-reader';

interface RecordControlsProps {
  phase: RecordingState['phase'];
  isVertical: boolean;
  canRecord: boolean;
  /** Null for a slate, which has no other roles. */
  reader: TakeReader | null;
  onMicCheck(): void;
  onStart(): void;
  onStop(): void;
}

export function RecordControls({ phase, isVertical, canRecord, reader, ...actions }: RecordControlsProps) {
  const { t } = useI18n();
  const isIdle = phase === 'idle';
  const stopLabel = phase === 'countdown' ? t('common.action.cancel') : t('recorder.stop');
  // In a row, the slots align at the top, so that both icons stay level when one label wraps.
  const slotClassName = isVertical ? 'flex-1 items-center justify-center' : 'flex-1 items-center self-stretch pt-2';
  return (
    <View className={isVertical ? 'w-24 flex-1 items-center' : 'flex-row items-center gap-2'}>
      <View className={slotClassName}>
        {isIdle && <LabeledAction icon="mic-outline" label={t('recorder.mic.title')} onPress={actions.onMicCheck} />}
      </View>
      <Touchable
        label={isIdle ? t('recorder.start') : stopLabel}
        disabled={isIdle && !canRecord}
        className="h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-onScrim"
        onPress={isIdle ? actions.onStart : actions.onStop}
      >
        <View className={isIdle ? 'h-[60px] w-[60px] rounded-full bg-record' : 'h-8 w-8 rounded-lg bg-record'} />
      </Touchable>
      <View className={slotClassName}>
        {isIdle && reader && (
          <LabeledAction
            icon={reader.isOn ? 'chatbubbles' : 'chatbubbles-outline'}
            label={reader.isOn ? t('recorder.reader.on') : t('recorder.reader.off')}
            isActive={reader.isOn}
            onPress={reader.toggle}
          />
        )}
        {phase === 'recording' && reader?.isOn && (
          <LabeledAction icon="play-skip-forward-outline" label={t('recorder.reader.next')} onPress={reader.advance} />
        )}
      </View>
    </View>
  );
}
