import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { findUnusedFileName } from '@/lib/file-name/safe-file-name';
import { CancelledError, PermissionDeniedError } from '@/lib/user-error';
import type { CoreServices } from '@/services/core/types';

import type { OutgoingFile, SharingServices } from './types';

/** The error codes with which iOS and Android report a dismissed directory picker. */
const PICKER_CANCELLED_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

const getErrorCode = (error: unknown) => (error instanceof Error && 'code' in error ? error.code : undefined);

async function pickDirectory(): Promise<Directory> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    throw PICKER_CANCELLED_CODES.includes(getErrorCode(error)) ? new CancelledError() : error;
  }
}

function recreateCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export function createPhoneSharingServices({ files }: CoreServices): SharingServices {
  /** Copies `file` under its outgoing name. `directory` is in the cache, all that react-native-share serves on Android. */
  async function createNamedCopy({ path, name }: OutgoingFile, directory: Directory): Promise<File> {
    // As a separate argument, `name` would keep its square brackets unescaped, and Android rejects such a URI.
    const copy = new File(directory.uri + encodeURIComponent(name));
    await new File(files.getUri(path)).copy(copy);
    return copy;
  }

  async function withNamedCopy(file: OutgoingFile, saveCopy: (copy: File) => Promise<unknown>): Promise<void> {
    const directory = recreateCacheDirectory('saving');
    try {
      await saveCopy(await createNamedCopy(file, directory));
    } finally {
      directory.delete();
    }
  }

  async function saveUnderUnusedName(file: OutgoingFile, directory: Directory, usedNames: string[]): Promise<void> {
    const name = findUnusedFileName(file.name, usedNames);
    try {
      await withNamedCopy({ ...file, name }, (copy) => copy.copy(directory));
    } catch (error) {
      // Some Android providers list documents by ID, so only the copy reveals that `name` is in use.
      if (getErrorCode(error) !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
      await saveUnderUnusedName(file, directory, [...usedNames, name]);
    }
  }

  return {
    sharing: {
      async shareFiles(outgoingFiles) {
        // An Android app reads the files after the sheet has closed, so the copies stay until the next share.
        const directory = recreateCacheDirectory('sharing');
        const copies = await Promise.all(outgoingFiles.map((file) => createNamedCopy(file, directory)));
        const [firstCopy] = copies;
        if (firstCopy && copies.length === 1)
          return shareAsync(firstCopy.uri, { mimeType: outgoingFiles[0]?.mimeType });
        const { success } = await Share.open({ urls: copies.map((copy) => copy.uri), failOnCancel: false });
        if (!success) throw new CancelledError();
      },
      async saveToGallery(outgoingFiles) {
        const { granted } = await requestPermissionsAsync(true, []);
        if (!granted) throw new PermissionDeniedError('photos');
        for (const file of outgoingFiles) await withNamedCopy(file, (copy) => Asset.create(copy.uri));
      },
      async saveToDirectory(outgoingFiles) {
        const directory = await pickDirectory();
        for (const file of outgoingFiles) {
          const usedNames = directory.list().map((entry) => entry.name);
          await saveUnderUnusedName(file, directory, usedNames);
        }
      },
    },
  };
}
