import type { CoreServices } from '@/services/core/types';
import type { CipherServices } from '@/services/cipher/types';

export function createBrowserCipherServices(core: CoreServices): CipherServices {
  return {};
}
