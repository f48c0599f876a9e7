import { KEY_SIZE_BYTES, type Cipher, type GcmParameters } from '@/lib/backup/cipher';

const toAlgorithm = ({ nonce, additionalData }: GcmParameters) => ({ name: 'AES-GCM', iv: nonce, additionalData });

/** The cipher of the preview, the tests and the benchmark. */
export const webCryptoCipher: Cipher = {
  getRandomBytes: (sizeBytes) => crypto.getRandomValues(new Uint8Array(sizeBytes)),
  async deriveKey(password, salt, iterations) {
    const passwordKey = await crypto.subtle.importKey('raw', password, 'PBKDF2', false, ['deriveKey']);
    const key = await crypto.subtle.deriveKey(
      { name: 'PBKDF2', hash: 'SHA-512', salt, iterations },
      passwordKey,
      { name: 'AES-GCM', length: KEY_SIZE_BYTES * 8 },
      false,
      ['encrypt', 'decrypt'],
    );
    return {
      encrypt: async (bytes, parameters) =>
        new Uint8Array(await crypto.subtle.encrypt(toAlgorithm(parameters), key, bytes)),
      decrypt: async (bytes, parameters) =>
        new Uint8Array(await crypto.subtle.decrypt(toAlgorithm(parameters), key, bytes)),
    };
  },
};
