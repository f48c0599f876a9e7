import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';

import { PermissionDeniedError } from '@/lib/user-error';

import type { PickedFile, Pickers } from './types';

function toPickedFile(uri: string, name?: string | null, mimeType?: string): PickedFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, sizeBytes: file.size, mimeType: mimeType ?? null };
}

const toPickedFiles = ({ assets }: ImagePickerResult) =>
  (assets ?? []).map(({ uri, fileName, mimeType }) => toPickedFile(uri, fileName, mimeType));

export const phonePickers: Pickers = {
  async pickDocuments({ mimeTypes, allowsMultiple = false }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple });
    return (assets ?? []).map(({ uri, name, mimeType }) => toPickedFile(uri, name, mimeType));
  },
  // The system's photo picker runs outside the app, so it needs no permission.
  async pickFromGallery({ mediaType, maxCount }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: mediaType,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return toPickedFiles(result);
  },
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('camera');
    return toPickedFiles(await launchCameraAsync({ mediaTypes: 'images' }));
  },
  discard({ uri }) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
