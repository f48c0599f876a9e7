import type { Cipher } from '@/lib/backup/cipher';

export interface CipherServices {
  cipher: Cipher;
}
