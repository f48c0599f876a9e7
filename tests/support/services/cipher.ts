import { webCryptoCipher } from '@/dev/web-crypto-cipher';
import type { CipherServices } from '@/services/cipher/types';

export function createTestCipherServices(): CipherServices {
  return { cipher: webCryptoCipher };
}
