import type { CoreServices } from '@/services/core/types';
import type { MediaServices } from '@/services/media/types';

export function createTestMediaServices(core: CoreServices): MediaServices {
  return { MediaEngineHost: () => null };
}
