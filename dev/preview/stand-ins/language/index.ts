import type { CoreServices } from '@/services/core/types';
import type { LanguageServices } from '@/services/language/types';

export function createBrowserLanguageServices(core: CoreServices): LanguageServices {
  return {};
}
