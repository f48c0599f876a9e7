import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

import fc from 'fast-check';

import { webCryptoCipher } from '@/dev/web-crypto-cipher';

import {
  CHUNK_SIZE_BYTES,
  createDecryptingReader,
  createEncryptingWriter,
  getEncryptedSizeBytes,
  HEADER_SIZE_BYTES,
} from './encrypted-stream';

const PASSWORD = 'rehearse42';
const SEALED_CHUNK_SIZE_BYTES = CHUNK_SIZE_BYTES + 16;
const CANNOT_DECRYPT = { messageKey: 'backup.error.cannotDecrypt' };

// One PBKDF2 iteration keeps hundreds of runs quick. The interoperability test covers the real count.
const quickCipher = { ...webCryptoCipher, deriveKey: (password, salt) => webCryptoCipher.deriveKey(password, salt, 1) };

const createPlaintext = (sizeBytes) => Buffer.alloc(sizeBytes, 'A line of seventeen bytes');

async function encrypt(plaintext, password = PASSWORD, cipher = quickCipher) {
  const parts = [];
  const writer = await createEncryptingWriter(cipher, password, { write: async (_, bytes) => void parts.push(bytes) });
  await writer.write(plaintext);
  await writer.finish();
  return Buffer.concat(parts);
}

async function decrypt(file, sizeBytes, password = PASSWORD) {
  const read = async (offset, length) => new Uint8Array(file.subarray(offset, offset + length));
  const reader = await createDecryptingReader(quickCipher, password, { sizeBytes: file.length, read });
  const plaintext = Buffer.from(await reader.read(sizeBytes));
  reader.finish();
  return plaintext;
}

const BOUNDARY_SIZES = [1, CHUNK_SIZE_BYTES - 1, CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES + 1, 2 * CHUNK_SIZE_BYTES];

test.each(BOUNDARY_SIZES)('decrypts %i bytes unchanged', async (sizeBytes) => {
  const plaintext = createPlaintext(sizeBytes);

  expect((await decrypt(await encrypt(plaintext), sizeBytes)).equals(plaintext)).toBe(true);
});

test.each(BOUNDARY_SIZES)('predicts the encrypted size of %i bytes', async (sizeBytes) => {
  expect((await encrypt(createPlaintext(sizeBytes))).length).toBe(getEncryptedSizeBytes(sizeBytes));
});

test('node:crypto opens a file by the documented format', async () => {
  const file = await encrypt(Buffer.from('So go.'), PASSWORD, webCryptoCipher);
  const nonce = Buffer.from('000000000000000000000001', 'hex');

  const decipher = createDecipheriv(
    'aes-256-gcm',
    pbkdf2Sync(PASSWORD, file.subarray(5, 21), 210_000, 32, 'sha512'),
    nonce,
  );
  decipher.setAAD(Buffer.concat([file.subarray(0, 21), nonce])).setAuthTag(file.subarray(-16));

  expect(Buffer.concat([decipher.update(file.subarray(21, -16)), decipher.final()]).toString()).toBe('So go.');
});

test('two backups of the same content differ', async () => {
  const [first, second] = [await encrypt(createPlaintext(32)), await encrypt(createPlaintext(32))];

  expect(first.subarray(HEADER_SIZE_BYTES)).not.toEqual(second.subarray(HEADER_SIZE_BYTES));
});

test('accepts a password in another Unicode normalisation form', async () => {
  const file = await encrypt(Buffer.from('x'), 'caf\u00e9 ４２ noir');

  expect((await decrypt(file, 1, 'cafe\u0301 42 noir')).toString()).toBe('x');
});

test('rejects a wrong password', async () => {
  await expect(decrypt(await encrypt(createPlaintext(32)), 32, 'rehearse43')).rejects.toMatchObject(CANNOT_DECRYPT);
});

test.each([
  ['one chunk', 40, 400],
  ['two chunks', CHUNK_SIZE_BYTES + 40, 60],
])('rejects any changed byte in a file of %s', async (_, sizeBytes, numRuns) => {
  const file = await encrypt(createPlaintext(sizeBytes));

  await fc.assert(
    fc.asyncProperty(fc.nat(file.length - 1), fc.integer({ min: 1, max: 255 }), async (index, mask) => {
      const changedFile = Buffer.from(file);
      changedFile[index] ^= mask;
      await expect(decrypt(changedFile, sizeBytes)).rejects.toMatchObject({ name: 'UserError' });
    }),
    { seed: 1, numRuns },
  );
});

test('rejects a file truncated at a chunk boundary', async () => {
  const file = await encrypt(createPlaintext(CHUNK_SIZE_BYTES + 1));

  await expect(
    decrypt(file.subarray(0, HEADER_SIZE_BYTES + SEALED_CHUNK_SIZE_BYTES), CHUNK_SIZE_BYTES),
  ).rejects.toMatchObject(CANNOT_DECRYPT);
});

test('rejects reordered chunks', async () => {
  const file = await encrypt(createPlaintext(3 * CHUNK_SIZE_BYTES));
  const getChunk = (index) =>
    file.subarray(HEADER_SIZE_BYTES + index * SEALED_CHUNK_SIZE_BYTES).subarray(0, SEALED_CHUNK_SIZE_BYTES);

  const reorderedFile = Buffer.concat([file.subarray(0, HEADER_SIZE_BYTES), ...[1, 0, 2].map(getChunk)]);

  await expect(decrypt(reorderedFile, 3 * CHUNK_SIZE_BYTES)).rejects.toMatchObject(CANNOT_DECRYPT);
});

test('rejects bytes after the final chunk', async () => {
  const file = Buffer.concat([await encrypt(createPlaintext(CHUNK_SIZE_BYTES)), Buffer.alloc(20)]);

  await expect(decrypt(file, CHUNK_SIZE_BYTES)).rejects.toMatchObject(CANNOT_DECRYPT);
});

test('names a newer format version as the cause', async () => {
  const file = await encrypt(createPlaintext(32));
  file[4] = 2;

  await expect(decrypt(file, 32)).rejects.toMatchObject({ messageKey: 'backup.error.newerVersion' });
});
