import { phoneAudioOutput } from './phone-audio-output';
import { phoneMicrophone } from './phone-microphone';
import { phoneSpeech } from './phone-speech';
import type { VoiceServices } from './types';

export function createPhoneVoiceServices(): VoiceServices {
  return { speech: phoneSpeech, microphone: phoneMicrophone, audioOutput: phoneAudioOutput };
}
