import type { ExpoConfig } from 'expo/config';
import type { ConfigPlugin } from 'expo/config-plugins';

const MIME_TYPES = ['application/pdf', 'image/*', 'text/plain'];
const UNIFORM_TYPE_IDENTIFIERS = ['com.adobe.pdf', 'public.image', 'public.plain-text'];

/** Shows the share extension only for items that have one of the types. The dictionary form would accept any file. */
const ACTIVATION_RULE = `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ${UNIFORM_TYPE_IDENTIFIERS.map(
  (identifier) => `ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "${identifier}"`,
).join(' OR ')}).@count > 0).@count > 0`;

function listPlugins(config: ExpoConfig): NonNullable<ExpoConfig['plugins']> {
  const sharingOptions = {
    ios: { enabled: true, appGroupId: `group.${config.ios?.bundleIdentifier}`, activationRule: ACTIVATION_RULE },
    android: {
      enabled: true,
      singleShareMimeTypes: MIME_TYPES,
      multipleShareMimeTypes: ['application/pdf', 'image/*'],
    },
  };
  return [['expo-sharing', sharingOptions], 'expo-notifications'];
}

/** Lists Sidelight in the system's share and "Open in" menus for PDFs, images and text, and enables reminders. */
export const withBriefImport: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios?.infoPlist,
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Casting brief',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: UNIFORM_TYPE_IDENTIFIERS,
        },
      ],
    },
  },
  android: {
    ...config.android,
    intentFilters: [
      ...(config.android?.intentFilters ?? []),
      { action: 'VIEW', category: ['DEFAULT'], data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })) },
    ],
  },
  plugins: [...(config.plugins ?? []), ...listPlugins(config)],
});
