import type { CoreServices } from '@/services/core/types';
import type { CloudServices } from './types';

export function createPhoneCloudServices(core: CoreServices): CloudServices {
  return {};
}
