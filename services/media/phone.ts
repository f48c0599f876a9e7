import type { CoreServices } from '@/services/core/types';
import type { MediaServices } from './types';

export function createPhoneMediaServices(core: CoreServices): MediaServices {
  return { MediaEngineHost: () => null };
}
