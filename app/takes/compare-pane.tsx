import { VideoView, type VideoPlayer } from 'expo-video';
import { useWindowDimensions, View } from 'react-native';

import { Badge, Button, Icon, IconButton, mergeClassNames, Text, Touchable } from '@/components/ui';
import { SCREEN_MARGIN } from '@/constants/design-tokens';
import type { Take } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

import { usePreferredToggle } from './use-takes';

const BORDER_WIDTH = 2;
const MIN_STACKED_HEIGHT = 112;

interface ComparePaneProps {
  take: Take;
  player: VideoPlayer;
  /** Width divided by height, in a column. */
  aspectRatio: number;
  isAudible: boolean;
  /** A stacked pane has the screen's width and a share of its free height. Its controls lie on the video. */
  isStacked: boolean;
  showsWholePicture: boolean;
  onChangeTake(): void;
}

function PreferButton({ take, isStacked }: Pick<ComparePaneProps, 'take' | 'isStacked'>) {
  const { t } = useI18n();
  const togglePreferred = usePreferredToggle();
  const { label, preferred } = take;
  const icon = preferred ? 'star' : 'star-outline';
  const accessibilityLabel = preferred ? `${label}, ${t('takes.preferred')}` : t('takes.prefer', { label });
  return isStacked ? (
    <IconButton
      variant={preferred ? 'accent' : 'overlay'}
      icon={icon}
      label={accessibilityLabel}
      className="absolute bottom-2 end-2"
      onPress={() => togglePreferred(take)}
    />
  ) : (
    <Button
      size="small"
      variant={preferred ? 'accent' : 'secondary'}
      icon={icon}
      label={t(preferred ? 'takes.preferred' : 'takes.compare.prefer')}
      accessibilityLabel={accessibilityLabel}
      className="mt-2 gap-1.5 px-2"
      onPress={() => togglePreferred(take)}
    />
  );
}

export function ComparePane(props: ComparePaneProps) {
  const { take, player, aspectRatio, isAudible, isStacked, showsWholePicture, onChangeTake } = props;
  const { t } = useI18n();
  const stackedVideoWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + BORDER_WIDTH);
  const maxHeight = (stackedVideoWidth * take.height) / take.width + 2 * BORDER_WIDTH;
  return (
    <View className="flex-1" style={isStacked && { minHeight: MIN_STACKED_HEIGHT, maxHeight }}>
      <Touchable
        label={t('takes.compare.change', { label: take.label })}
        className={mergeClassNames(
          'min-h-11 flex-row items-center justify-center',
          isStacked ? 'absolute start-2 top-0 z-10 max-w-[60%]' : 'mb-2',
        )}
        onPress={onChangeTake}
      >
        <View
          className={mergeClassNames(
            'shrink flex-row items-center gap-1',
            isStacked && 'rounded-full bg-scrim/60 px-2.5 py-1',
          )}
        >
          <Text
            variant={isStacked ? 'secondary' : 'headline'}
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {take.label}
          </Text>
          <Icon name="chevron-down" size={16} color={isStacked ? 'text' : 'textMuted'} />
        </View>
      </Touchable>
      <View
        className={mergeClassNames(
          'overflow-hidden rounded-card bg-scrim',
          take.preferred ? 'border-accent' : 'border-border',
        )}
        style={[{ borderWidth: BORDER_WIDTH }, isStacked ? { flex: 1 } : { aspectRatio }]}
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
      <PreferButton take={take} isStacked={isStacked} />
    </View>
  );
}
