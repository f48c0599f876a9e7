import { startActivityAsync } from 'expo-intent-launcher';
import * as Speech from 'expo-speech';
import { Linking, Platform } from 'react-native';

import type { SpeechSynthesizer } from './types';

/** Android's voices have no offline flag; those that need a connection carry this suffix. */
const NETWORK_VOICE_SUFFIX = '-network';
/** iOS lists its sound-effect voices (Bells, Bubbles, Zarvox) under this prefix. */
const NOVELTY_VOICE_PREFIX = 'com.apple.speech.synthesis.voice.';

const isEnhanced = (voice: Speech.Voice) => voice.quality === Speech.VoiceQuality.Enhanced;

export const phoneSpeech: SpeechSynthesizer = {
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices
      .filter(
        ({ identifier }) => !identifier.endsWith(NETWORK_VOICE_SUFFIX) && !identifier.startsWith(NOVELTY_VOICE_PREFIX),
      )
      .sort((first, second) => Number(isEnhanced(second)) - Number(isEnhanced(first)))
      .map(({ identifier, name, language }) => ({ id: identifier, name, language }));
  },

  // Android keeps the previous utterance's rate and pitch unless they are given.
  speak: (text, { voiceId, rate = 1, pitch = 1 }) =>
    new Promise((resolve, reject) => {
      const finish = () => resolve();
      Speech.speak(text, { voice: voiceId, rate, pitch, onDone: finish, onStopped: finish, onError: reject });
    }),

  stop: () => Speech.stop(),

  async openVoiceSettings() {
    // iOS has no public link to its voice settings.
    if (Platform.OS === 'android') await startActivityAsync('com.android.settings.TTS_SETTINGS');
    else await Linking.openSettings();
  },
};
