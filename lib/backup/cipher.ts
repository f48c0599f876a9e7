export type Bytes = Uint8Array<ArrayBuffer>;

export const KEY_SIZE_BYTES = 32;
export const NONCE_SIZE_BYTES = 12;
export const TAG_SIZE_BYTES = 16;

export interface GcmParameters {
  nonce: Bytes;
  additionalData: Bytes;
}

/** An AES-256-GCM key. */
export interface CipherKey {
  /** Returns the ciphertext followed by its tag. */
  encrypt(plaintext: Bytes, parameters: GcmParameters): Promise<Bytes>;
  /** Rejects when the tag does not match. */
  decrypt(ciphertextWithTag: Bytes, parameters: GcmParameters): Promise<Bytes>;
}

export interface Cipher {
  getRandomBytes(sizeBytes: number): Bytes;
  /** Derives the key with PBKDF2-HMAC-SHA512. */
  deriveKey(password: Bytes, salt: Bytes, iterationCount: number): Promise<CipherKey>;
}
