import type { CoreServices } from '@/services/core/types';
import type { SharingServices } from '@/services/sharing/types';

export function createBrowserSharingServices(core: CoreServices): SharingServices {
  return {};
}
