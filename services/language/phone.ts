import type { CoreServices } from '@/services/core/types';
import type { LanguageServices } from './types';

export function createPhoneLanguageServices(core: CoreServices): LanguageServices {
  return {};
}
