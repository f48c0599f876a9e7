import { useVideoPlayer } from 'expo-video';
import { useEffect, useMemo, useState } from 'react';

import type { Take } from '@/db/schema';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useServices } from '@/hooks/use-services';
import { createSyncedPlayback } from '@/lib/takes/synced-playback';

const SYNC_INTERVAL_MS = 200;

function useTakePlayer(take: Take) {
  const { files } = useServices();
  return useVideoPlayer(files.getUri(take.filePath), (player) => {
    // Otherwise each player takes the audio focus and pauses the other.
    player.audioMixingMode = 'mixWithOthers';
  });
}

export function useComparisonPlayback([firstTake, secondTake]: [Take, Take]) {
  const firstPlayer = useTakePlayer(firstTake);
  const secondPlayer = useTakePlayer(secondTake);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [audibleIndex, setAudibleIndex] = useState(0);
  const playback = useMemo(
    () =>
      createSyncedPlayback([
        { player: firstPlayer, durationSec: firstTake.durationSec },
        { player: secondPlayer, durationSec: secondTake.durationSec },
      ]),
    [firstPlayer, secondPlayer, firstTake.durationSec, secondTake.durationSec],
  );

  useEffect(() => playback.selectAudio(audibleIndex), [playback, audibleIndex]);

  useEffect(() => {
    if (!isPlaying) return;
    const intervalId = setInterval(() => {
      const state = playback.synchronize();
      setPositionSec(state.positionSec);
      if (state.hasEnded) setIsPlaying(false);
    }, SYNC_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [playback, isPlaying]);

  function pause() {
    playback.pause();
    setIsPlaying(false);
  }

  useAppStateChange(pause);

  return {
    players: [firstPlayer, secondPlayer] as const,
    durationSec: playback.durationSec,
    positionSec,
    isPlaying,
    audibleIndex,
    setAudibleIndex,
    pause,
    play() {
      playback.play();
      setIsPlaying(true);
    },
    seek(newPositionSec: number) {
      pause();
      playback.seek(newPositionSec);
      setPositionSec(newPositionSec);
    },
  };
}
