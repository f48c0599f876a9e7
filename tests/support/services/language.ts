import type { CoreServices } from '@/services/core/types';
import type { LanguageServices } from '@/services/language/types';

export function createTestLanguageServices(core: CoreServices): LanguageServices {
  return {};
}
