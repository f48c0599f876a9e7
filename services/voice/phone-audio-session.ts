import { requireNativeModule } from 'expo';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import silence from '@/assets/sounds/silence.wav';

/** The app's own iOS module, in modules/audio-interruptions. */
interface AudioInterruptionsModule {
  addListener(eventName: 'onInterruption', listener: () => void): { remove(): void };
}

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
 */
function subscribeToFocusLoss(onInterruption: () => void): () => void {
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

/**
 * On iOS a call interrupts the audio session, which expo-audio does not report. A silent player cannot detect it there,
 * because the microphone stream's record-only session plays nothing.
 */
function subscribeToSessionInterruptions(onInterruption: () => void): () => void {
  const audioInterruptions = requireNativeModule<AudioInterruptionsModule>('AudioInterruptions');
  const subscription = audioInterruptions.addListener('onInterruption', onInterruption);
  return () => subscription.remove();
}

export function subscribeToInterruptions(onInterruption: () => void): () => void {
  return Platform.OS === 'ios' ? subscribeToSessionInterruptions(onInterruption) : subscribeToFocusLoss(onInterruption);
}
