import type { CoreServices } from '@/services/core/types';
import type { VoiceServices } from '@/services/voice/types';

import { createBrowserAudioOutput } from './browser-audio-output';
import { browserMicrophone } from './browser-microphone';
import { browserSpeech } from './browser-speech';

export function createBrowserVoiceServices(_core: CoreServices): VoiceServices {
  return { speech: browserSpeech, microphone: browserMicrophone, audioOutput: createBrowserAudioOutput() };
}
