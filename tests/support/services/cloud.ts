import type { CoreServices } from '@/services/core/types';
import type { CloudServices } from '@/services/cloud/types';

export function createTestCloudServices(core: CoreServices): CloudServices {
  return {};
}
