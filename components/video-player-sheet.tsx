import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Notice, Sheet } from '@/components/ui';
import { SCREEN_MARGIN } from '@/constants/design-tokens';
import { useI18n } from '@/hooks/use-i18n';

interface PlayerProps {
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
}

const MAX_WINDOW_HEIGHT_FRACTION = 0.5;

/** Plays a video once, with the system's controls. */
export function VideoPlayer({ uri, aspectRatio }: PlayerProps) {
  const { t } = useI18n();
  const window = useWindowDimensions();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);
  if (status === 'error') return <Notice tone="danger" message={t('common.error.playback')} />;
  const height = Math.min((window.width - 2 * SCREEN_MARGIN) / aspectRatio, window.height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <View className="overflow-hidden rounded-card bg-scrim">
      <VideoView
        player={player}
        contentFit="contain"
        surfaceType="textureView"
        playsInline
        style={{ width: '100%', height }}
      />
    </View>
  );
}

interface VideoPlayerSheetProps extends PlayerProps {
  title: string;
  onClose(): void;
  /** Details and actions below the player. */
  children?: ReactNode;
}

export function VideoPlayerSheet({ title, onClose, children, ...playerProps }: VideoPlayerSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <VideoPlayer {...playerProps} />
      {children}
    </Sheet>
  );
}
