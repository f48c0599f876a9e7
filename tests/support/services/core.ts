import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrateDatabase } from '@/db/migrate';
import { createNodeFileSystem } from '@/dev/node-file-system';
import { openSqlJsDatabase } from '@/dev/sql-js-database';
import { createFileStore } from '@/services/core/file-store';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'sidelight-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

/** Returns a migrated in-memory database, a file store on disk, and mocks of the system's dialogs. */
export async function createTestCoreServices() {
  const { database } = await openSqlJsDatabase();
  await migrateDatabase(database);
  return {
    database,
    files: createFileStore(createNodeFileSystem(mkdtempSync(path.join(rootDirectory, 'documents-')))),
    pickers: {
      pickDocuments: jest.fn().mockResolvedValue([]),
      pickFromGallery: jest.fn().mockResolvedValue([]),
      takePhoto: jest.fn().mockResolvedValue([]),
      discard: jest.fn(),
    },
    photos: { convertToJpeg: jest.fn(async ({ uri }) => ({ uri, width: 1200, height: 1600 })) },
    system: {
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      setLayoutDirection: jest.fn().mockResolvedValue(undefined),
      setTheme: jest.fn(),
      keepScreenAwake: jest.fn(() => jest.fn()),
    },
    DateTimePicker: jest.fn(() => null),
  };
}
