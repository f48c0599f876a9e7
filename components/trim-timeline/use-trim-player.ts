import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useSharedValue } from 'react-native-reanimated';

import type { TrimRange } from '@/lib/export-job/draft-edits';
import { getLastKeptMs } from '@/lib/export-job/frame-time';
import { SECOND_MS } from '@/shared/units';

const TIME_UPDATE_INTERVAL_SEC = 1 / 30;
/** Play starts over when the playhead is this near to the end. */
const RESTART_MARGIN_MS = 100;

function seekPlayer(player: VideoPlayer, atMs: number): void {
  player.currentTime = atMs / SECOND_MS;
}

/** Returns a player that stays inside `range`, and its position as a shared value, so playing causes no React render. */
export function useTrimPlayer(uri: string, { trimInMs, trimOutMs }: TrimRange) {
  const playheadMs = useSharedValue(trimInMs);
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    seekPlayer(newPlayer, trimInMs);
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });

  /** Pauses at `atMs`. */
  function seekTo(atMs: number) {
    player.pause();
    playheadMs.set(atMs);
    seekPlayer(player, atMs);
  }

  function togglePlayback() {
    if (isPlaying) return player.pause();
    if (playheadMs.get() < trimInMs || playheadMs.get() > trimOutMs - RESTART_MARGIN_MS) seekTo(trimInMs);
    player.play();
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!player.playing) return;
    const atMs = currentTime * SECOND_MS;
    if (atMs >= trimOutMs) seekTo(getLastKeptMs(trimOutMs));
    else playheadMs.set(atMs);
  });

  return { player, playheadMs, isPlaying, seekTo, togglePlayback };
}
