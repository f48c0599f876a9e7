import type { CoreServices } from '@/services/core/types';
import type { VoiceServices } from '@/services/voice/types';

export function createTestVoiceServices(core: CoreServices): VoiceServices {
  return {};
}
