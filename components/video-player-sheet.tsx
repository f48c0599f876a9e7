import { useEvent } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, type ReactNode } from 'react';

import { SizedVideoView } from '@/components/sized-video-view';
import { Notice, Sheet } from '@/components/ui';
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
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);
  if (status === 'error') return <Notice tone="danger" message={t('common.error.playback')} />;
  return (
    <SizedVideoView
      player={player}
      aspectRatio={aspectRatio}
      maxWindowHeightFraction={MAX_WINDOW_HEIGHT_FRACTION}
      className="rounded-card"
    />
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
