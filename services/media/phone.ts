import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import type { CoreServices } from '@/services/core/types';

import type { Base64Codec } from './file-bridge';
import enginePage from './generated/engine-page.html';
import { createMediaEngine } from './media-engine';
import { createWebViewHost } from './phone-engine-host';
import { createPhoneThumbnails } from './phone-thumbnails';
import type { MediaServices } from './types';

/** Every byte of video passes through this, and Hermes has no JIT to make a JavaScript codec fast. */
const nativeBase64: Base64Codec = {
  encode: (bytes) => fromByteArray(bytes),
  decode: (text) => toByteArray(text) as Uint8Array<ArrayBuffer>,
};

/** On Android, `downloadAsync` copies the asset out of the app's resources. It uses no network in a release build. */
async function readEnginePage(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(enginePage).downloadAsync();
  return new File(localUri ?? uri).text();
}

export function createPhoneMediaServices({ files }: CoreServices): MediaServices {
  const { openPage, MediaEngineHost } = createWebViewHost(readEnginePage);
  return {
    mediaEngine: createMediaEngine({ files, openPage, base64: nativeBase64 }),
    thumbnails: createPhoneThumbnails(files),
    MediaEngineHost,
  };
}
