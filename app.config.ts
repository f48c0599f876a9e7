import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './constants/design-tokens';
import { CATALOG_LOADERS } from './locales/app';
import { LANGUAGES, type Language } from './locales/languages';
import { version } from './package.json';
import { withBackupExclusion } from './plugins/with-backup-exclusion';
import { withBriefImport } from './plugins/with-brief-import';
import { withoutPushEntitlement } from './plugins/without-push-entitlement';
import { withSharedTextFiles } from './plugins/with-shared-text-files';

const APP_IDENTIFIER = 'app.sidelight.mobile';

const { permissionTexts } = CATALOG_LOADERS.en();
const { camera: cameraPermission, microphone: microphonePermission, photos: photosPermission } = permissionTexts;

function getIosPermissionTexts(language: Language) {
  const texts = CATALOG_LOADERS[language]().permissionTexts;
  return {
    NSCameraUsageDescription: texts.camera,
    NSMicrophoneUsageDescription: texts.microphone,
    NSPhotoLibraryUsageDescription: texts.photos,
    NSPhotoLibraryAddUsageDescription: texts.savePhotos,
    NSSpeechRecognitionUsageDescription: texts.speechRecognition,
  };
}

const config: ExpoConfig = {
  name: 'Sidelight',
  slug: 'sidelight',
  scheme: 'sidelight',
  version,
  platforms: ['ios', 'android'],
  // The navigator holds every screen but the recorder in portrait.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: getIosPermissionTexts(language) }])),
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    // expo-age-range needs this entitlement and has no config plugin.
    entitlements: { 'com.apple.developer.declared-age-range': true },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: COLORS.light.featured },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: COLORS.dark.background },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    [
      'expo-media-library',
      { photosPermission, savePhotosPermission: permissionTexts.savePhotos, granularPermissions: [] },
    ],
    [
      'expo-speech-recognition',
      { microphonePermission, speechRecognitionPermission: permissionTexts.speechRecognition },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    'expo-sqlite',
    'expo-video',
    'react-native-quick-crypto',
  ],
};

export default withSharedTextFiles(withBriefImport(withBackupExclusion(withoutPushEntitlement(config))));
