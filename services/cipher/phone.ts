import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, getRandomValues } from 'expo-crypto';
import { pbkdf2 } from 'react-native-quick-crypto';

import { KEY_SIZE_BYTES, NONCE_SIZE_BYTES, type Bytes, type Cipher } from '@/lib/backup/cipher';

import type { CipherServices } from './types';

// expo-crypto has no PBKDF2, and in JavaScript it would take Hermes tens of seconds.
function deriveKeyBytes(password: Bytes, salt: Bytes, iterationCount: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    pbkdf2(password, salt, iterationCount, KEY_SIZE_BYTES, 'sha512', (error, keyBytes) =>
      keyBytes ? resolve(new Uint8Array(keyBytes)) : reject(error),
    );
  });
}

const phoneCipher: Cipher = {
  getRandomBytes: (sizeBytes) => getRandomValues(new Uint8Array(sizeBytes)),
  async deriveKey(password, salt, iterationCount) {
    const key = await AESEncryptionKey.import(await deriveKeyBytes(password, salt, iterationCount));
    // expo-crypto's combined form is the nonce, the ciphertext and the tag.
    return {
      async encrypt(plaintext, { nonce, additionalData }) {
        const sealedData = await aesEncryptAsync(plaintext, key, { nonce: { bytes: nonce }, additionalData });
        return (await sealedData.combined()).slice(NONCE_SIZE_BYTES);
      },
      async decrypt(ciphertextWithTag, { nonce, additionalData }) {
        const combined = new Uint8Array(NONCE_SIZE_BYTES + ciphertextWithTag.length);
        combined.set(nonce);
        combined.set(ciphertextWithTag, NONCE_SIZE_BYTES);
        return new Uint8Array(await aesDecryptAsync(AESSealedData.fromCombined(combined), key, { additionalData }));
      },
    };
  },
};

export function createPhoneCipherServices(): CipherServices {
  return { cipher: phoneCipher };
}
