import type { CoreServices } from '@/services/core/types';
import type { CipherServices } from './types';

export function createPhoneCipherServices(core: CoreServices): CipherServices {
  return {};
}
