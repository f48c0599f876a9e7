import { portableBase64 } from '@/dev/portable-base64';
import type { CoreServices } from '@/services/core/types';
import { createMediaEngine } from '@/services/media/media-engine';
import type { MediaServices } from '@/services/media/types';

import { createBrowserThumbnails } from './browser-thumbnails';
import { openIframePage } from './iframe-engine-page';

export function createBrowserMediaServices({ files }: CoreServices): MediaServices {
  return {
    mediaEngine: createMediaEngine({ files, openPage: openIframePage, base64: portableBase64 }),
    thumbnails: createBrowserThumbnails(files),
    MediaEngineHost: () => null,
  };
}
