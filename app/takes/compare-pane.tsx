import { VideoView, type VideoPlayer } from 'expo-video';
import { View } from 'react-native';

import { Badge, Button, Icon, mergeClassNames, Text, Touchable } from '@/components/ui';
import type { Take } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

import { usePreferredToggle } from './use-takes';

interface ComparePaneProps {
  take: Take;
  player: VideoPlayer;
  /** Width divided by height. */
  aspectRatio: number;
  isAudible: boolean;
  showsWholePicture: boolean;
  onChangeTake(): void;
}

export function ComparePane({
  take,
  player,
  aspectRatio,
  isAudible,
  showsWholePicture,
  onChangeTake,
}: ComparePaneProps) {
  const { t } = useI18n();
  const togglePreferred = usePreferredToggle();
  const { label, preferred } = take;
  return (
    <View className="flex-1 gap-2">
      <Touchable
        label={t('takes.compare.change', { label })}
        className="min-h-11 flex-row items-center justify-center gap-1"
        onPress={onChangeTake}
      >
        <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
          {label}
        </Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Touchable>
      <View
        className={mergeClassNames(
          'overflow-hidden rounded-card border-2 bg-scrim',
          preferred ? 'border-accent' : 'border-border',
        )}
        style={{ aspectRatio }}
      >
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          surfaceType="textureView"
          contentFit={showsWholePicture ? 'contain' : 'cover'}
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
        <Badge
          tone="overlay"
          icon={isAudible ? 'volume-high' : 'volume-mute'}
          label={formatTimecode(take.durationSec * SECOND_MS)}
          className="absolute bottom-2 start-2"
        />
      </View>
      <Button
        size="small"
        variant={preferred ? 'accent' : 'secondary'}
        icon={preferred ? 'star' : 'star-outline'}
        label={t(preferred ? 'takes.preferred' : 'takes.compare.prefer')}
        accessibilityLabel={preferred ? `${label}, ${t('takes.preferred')}` : t('takes.prefer', { label })}
        className="gap-1.5 px-2"
        onPress={() => togglePreferred(take)}
      />
    </View>
  );
}
