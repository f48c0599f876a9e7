import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioOutput } from './types';

let finishPlayback: (() => void) | undefined;

export const phoneAudioOutput: AudioOutput = {
  activate: () => setAudioModeAsync({ playsInSilentMode: true }),

  play: (uri) =>
    new Promise((resolve, reject) => {
      finishPlayback?.();
      // Deactivating the audio session at the end of the file would cut the sound of a take that is being recorded.
      const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
      const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) reject(new Error(`Playback of ${uri} failed: ${error}`));
        if (error || didJustFinish) finishPlayback?.();
      });
      finishPlayback = () => {
        finishPlayback = undefined;
        subscription.remove();
        player.pause();
        player.remove();
        resolve();
      };
      player.play();
    }),

  stop: () => finishPlayback?.(),
};
