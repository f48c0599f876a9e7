import type { CoreServices } from '@/services/core/types';
import type { VoiceServices } from './types';

export function createPhoneVoiceServices(core: CoreServices): VoiceServices {
  return {};
}
