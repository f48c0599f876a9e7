import { webCryptoCipher } from '@/dev/web-crypto-cipher';
import type { CipherServices } from '@/services/cipher/types';

export function createBrowserCipherServices(): CipherServices {
  return { cipher: webCryptoCipher };
}
