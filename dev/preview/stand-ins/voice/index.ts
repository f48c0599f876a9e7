import type { VoiceServices } from '@/services/voice/types';

import { createBrowserAudioOutput } from './browser-audio-output';
import { browserMicrophone } from './browser-microphone';
import { browserSpeech } from './browser-speech';

export function createBrowserVoiceServices(): VoiceServices {
  return { speech: browserSpeech, microphone: browserMicrophone, audioOutput: createBrowserAudioOutput() };
}
