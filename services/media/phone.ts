import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import type { CoreServices } from '@/services/core/types';

import type { Base64Codec } from './file-bridge';
import { ENGINE_PAGE_HTML } from './generated/engine-page';
import { createMediaEngine } from './media-engine';
import { createWebViewHost } from './phone-engine-host';
import { createPhoneThumbnails } from './phone-thumbnails';
import type { MediaServices } from './types';

/** Every byte of video passes through this, and Hermes has no JIT to make a JavaScript codec fast. */
const nativeBase64: Base64Codec = {
  encode: (bytes) => fromByteArray(bytes),
  decode: (text) => toByteArray(text) as Uint8Array<ArrayBuffer>,
};

export function createPhoneMediaServices({ files }: CoreServices): MediaServices {
  const { openPage, MediaEngineHost } = createWebViewHost(ENGINE_PAGE_HTML);
  return {
    mediaEngine: createMediaEngine({ files, openPage, base64: nativeBase64 }),
    thumbnails: createPhoneThumbnails(files),
    MediaEngineHost,
  };
}
