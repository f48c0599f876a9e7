import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileEntry, FileSystem } from './file-store';

const getFile = (path: string) => new File(Paths.document, ...path.split('/'));
const getDirectory = (path: string) => new Directory(Paths.document, ...path.split('/'));

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listFiles(directoryPath: string): FileEntry[] {
  const directory = getDirectory(directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof File ? { path, sizeBytes: entry.size } : listFiles(path);
  });
}

export const phoneFileSystem: FileSystem = {
  getUri: (path) => getFile(path).uri,
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      sizeBytes: handle.size ?? 0,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },
  async openOutput(path) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.ReadWrite);
    return {
      async write(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },
  copy: async (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
  move: async (fromPath, toPath) => getFile(fromPath).move(prepareDestination(toPath), { overwrite: true }),
  async remove(path) {
    const { exists, isDirectory } = Paths.info(getFile(path).uri);
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },
  list: async (directory) => listFiles(directory),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
