import type { CoreServices } from '@/services/core/types';
import type { BriefServices } from './types';

export function createPhoneBriefServices(core: CoreServices): BriefServices {
  return {};
}
