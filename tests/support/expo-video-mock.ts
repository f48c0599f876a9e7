import { useMemo } from 'react';
import { View } from 'react-native';

function createPlayer(source) {
  const listeners = new Set<{ eventName: string; listener(payload: unknown): void }>();
  const player = {
    source,
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    duration: 0,
    emit: (eventName, payload) =>
      listeners.forEach((entry) => entry.eventName === eventName && entry.listener(payload)),
    addListener(eventName, listener) {
      const entry = { eventName, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    replaceAsync: async (newSource) => void (player.source = newSource),
  };
  function setPlaying(isPlaying) {
    player.playing = isPlaying;
    player.emit('playingChange', { isPlaying });
  }
  return player;
}

export function useVideoPlayer(source, setUpPlayer) {
  const sourceJson = JSON.stringify(source);
  return useMemo(() => {
    const player = createPlayer(JSON.parse(sourceJson));
    setUpPlayer?.(player);
    return player;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video recreates the player only for a new source.
  }, [sourceJson]);
}

export const VideoView = View;
