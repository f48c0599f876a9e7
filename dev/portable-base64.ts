import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { Base64Codec } from '@/services/media/file-bridge';

/** Stands in for the phone's native base64 module in Node and in a browser. */
export const portableBase64: Base64Codec = { encode: (bytes) => toBase64(bytes), decode: (text) => fromBase64(text) };
