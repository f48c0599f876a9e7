import type { CoreServices } from '@/services/core/types';
import type { BriefServices } from '@/services/brief/types';

export function createTestBriefServices(core: CoreServices): BriefServices {
  return {};
}
