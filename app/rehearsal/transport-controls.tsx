import { View } from 'react-native';

import { Icon, IconButton, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import type { Rehearsal } from './use-rehearsal';

interface TransportControlsProps {
  rehearsal: Rehearsal;
  isLooping: boolean;
  onPlay(): void;
  onToggleLoop(): void;
  onEdit(): void;
}

export function TransportControls({ rehearsal, isLooping, onPlay, onToggleLoop, onEdit }: TransportControlsProps) {
  const { t } = useI18n();
  const isPlaying = rehearsal.turn !== 'paused';
  return (
    <View style={{ direction: 'ltr' }} className="flex-row items-center justify-between">
      <Touchable
        role="switch"
        aria-checked={isLooping}
        label={t('rehearsal.loop')}
        className={`h-11 w-11 items-center justify-center rounded-full ${isLooping ? 'bg-accent/20' : 'bg-transparent'}`}
        onPress={onToggleLoop}
      >
        <Icon name="repeat" size={22} color={isLooping ? 'accentText' : 'textMuted'} />
      </Touchable>
      <View className="flex-row items-center gap-5">
        <IconButton
          variant="secondary"
          icon="play-skip-back"
          label={t('rehearsal.previousLine')}
          onPress={rehearsal.goBack}
        />
        <IconButton
          variant="primary"
          size="large"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'common.action.pause' : 'common.action.play')}
          onPress={isPlaying ? rehearsal.pause : onPlay}
        />
        <IconButton
          variant="secondary"
          icon="play-skip-forward"
          label={t('rehearsal.nextLine')}
          onPress={rehearsal.goNext}
        />
      </View>
      <IconButton icon="create-outline" color="textMuted" label={t('rehearsal.editor.title')} onPress={onEdit} />
    </View>
  );
}
