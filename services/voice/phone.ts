import type { CoreServices } from '@/services/core/types';

import { phoneAudioOutput } from './phone-audio-output';
import { phoneMicrophone } from './phone-microphone';
import { phoneSpeech } from './phone-speech';
import type { VoiceServices } from './types';

export function createPhoneVoiceServices(_core: CoreServices): VoiceServices {
  return { speech: phoneSpeech, microphone: phoneMicrophone, audioOutput: phoneAudioOutput };
}
