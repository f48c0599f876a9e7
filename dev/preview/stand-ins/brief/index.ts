import type { CoreServices } from '@/services/core/types';
import type { BriefServices } from '@/services/brief/types';

export function createBrowserBriefServices(core: CoreServices): BriefServices {
  return {};
}
