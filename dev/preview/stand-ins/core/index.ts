import { createFileStore } from '@/services/core/file-store';
import { photoConverter } from '@/services/core/photo-converter';
import type { CoreServices, SystemActions } from '@/services/core/types';

import { openBrowserDatabase } from './browser-database';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { createBrowserFileSystem } from './browser-file-system';
import { browserPickers } from './browser-pickers';

const browserSystemActions: SystemActions = {
  openAppSettings: async () => window.alert('On a phone, this opens the settings of Sidelight.'),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  shareText: async (text) => window.alert(text),
  // A browser mirrors the layout from the root view's `direction` style alone.
  setLayoutDirection: async () => {},
  setTheme: () => {},
  keepScreenAwake: () => () => {},
};

export async function createBrowserCoreServices(): Promise<CoreServices> {
  const [database, fileSystem] = await Promise.all([openBrowserDatabase(), createBrowserFileSystem()]);
  return {
    database,
    files: createFileStore(fileSystem),
    pickers: browserPickers,
    photos: photoConverter,
    system: browserSystemActions,
    DateTimePicker: BrowserDateTimePicker,
  };
}
