import type { CoreServices } from '@/services/core/types';
import type { CloudServices } from '@/services/cloud/types';

export function createBrowserCloudServices(core: CoreServices): CloudServices {
  return {};
}
