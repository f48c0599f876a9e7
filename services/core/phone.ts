import { reloadAppAsync } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, I18nManager, Share } from 'react-native';

import { createId } from '@/lib/id';

import { createFileStore } from './file-store';
import { openPhoneDatabase } from './phone-database';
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
  async setLayoutDirection(direction) {
    const isRtl = (direction === 'system' ? getLocales()[0].textDirection : direction) === 'rtl';
    I18nManager.allowRTL(direction !== 'ltr');
    I18nManager.forceRTL(direction === 'rtl');
    if (isRtl !== I18nManager.isRTL) await reloadAppAsync();
  },
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  keepScreenAwake() {
    const tag = createId();
    // Both calls reject on Android while the activity is destroyed, when there is no screen to keep on.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};

export function createPhoneCoreServices(): CoreServices {
  return {
    database: openPhoneDatabase(),
    files: createFileStore(phoneFileSystem),
    pickers: phonePickers,
    photos: photoConverter,
    system: phoneSystemActions,
    DateTimePicker: PhoneDateTimePicker,
  };
}
