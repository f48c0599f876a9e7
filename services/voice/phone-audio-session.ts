import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import silence from '@/assets/sounds/silence.wav';

/**
 * Makes sound audible, also in silent mode. Only with `doNotMix` does expo-audio reset the iOS session's mode, which the
 * microphone stream leaves at the much quieter `measurement`.
 */
export const setPlaybackMode = () => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });

/** `remove` only unregisters `player`. Its decoder lasts until `release`. */
export function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

/**
 * On Android a call takes the audio focus, which expo-audio holds only while a player plays and whose loss it reports
 * only by pausing that player. So a silent player runs until the returned function is called.
 * iOS needs none: a call interrupts its audio session, which silences the voice and the microphone.
 */
export function subscribeToInterruptions(onInterruption: () => void): () => void {
  if (Platform.OS !== 'android') return () => {};
  const player = createAudioPlayer(silence);
  let wasPlaying = false;
  const subscription = player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (wasPlaying && !playing) onInterruption();
    wasPlaying = playing;
  });
  player.loop = true;
  player.play();
  return () => {
    subscription.remove();
    releasePlayer(player);
  };
}
