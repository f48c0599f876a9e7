import { createAudioPlayer } from 'expo-audio';

import { releasePlayer, setPlaybackMode, subscribeToInterruptions } from './phone-audio-session';
import type { AudioOutput } from './types';

let finishPlayback: (() => void) | undefined;

export const phoneAudioOutput: AudioOutput = {
  activate: setPlaybackMode,
  subscribeToInterruptions,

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
        releasePlayer(player);
        resolve();
      };
      player.play();
    }),

  stop: () => finishPlayback?.(),
};
