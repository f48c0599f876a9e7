import { drizzle } from 'drizzle-orm/expo-sqlite';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { openDatabaseSync } from 'expo-sqlite';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { DRIZZLE_OPTIONS } from '@/db/database';
import { createId } from '@/lib/id';

import { createFileStore } from './file-store';
import { PhoneDateTimePicker } from './phone-date-time-picker';
import { phoneFileSystem } from './phone-file-system';
import { phonePickers } from './phone-pickers';
import { photoConverter } from './photo-converter';
import type { CoreServices, SystemActions } from './types';

const phoneSystemActions: SystemActions = {
  openAppSettings: openSettings,
  async openUrl(url) {
    await (/^https?:/i.test(url) ? openBrowserAsync(url) : openURL(url));
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  keepScreenAwake() {
    const tag = createId();
    // Both calls reject on Android while the activity is destroyed, when there is no screen to keep on.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};

export function createPhoneCoreServices(): CoreServices {
  return {
    database: drizzle(openDatabaseSync('sidelight.db'), DRIZZLE_OPTIONS),
    files: createFileStore(phoneFileSystem),
    pickers: phonePickers,
    photos: photoConverter,
    system: phoneSystemActions,
    DateTimePicker: PhoneDateTimePicker,
  };
}
