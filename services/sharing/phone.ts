import type { CoreServices } from '@/services/core/types';
import type { SharingServices } from './types';

export function createPhoneSharingServices(core: CoreServices): SharingServices {
  return {};
}
