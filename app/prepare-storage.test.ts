import { insertTestProject, insertTestTake } from '@/tests/support/records';
import { createTestCoreServices } from '@/tests/support/services/core';

import { prepareStorage } from './prepare-storage';

const BYTES = new Uint8Array([1, 2, 3]);

test('keeps a file that a row references', async () => {
  const services = await createTestCoreServices();
  const take = insertTestTake(services.database, insertTestProject(services.database).id);
  await services.files.writeBytes(take.filePath, BYTES);

  await prepareStorage(services);

  expect(await services.files.list('projects')).toEqual([{ path: take.filePath, sizeBytes: 3 }]);
});

test('removes a project file that no row references', async () => {
  const services = await createTestCoreServices();
  await services.files.writeBytes('projects/1/exports/orphan.mp4', BYTES);

  await prepareStorage(services);

  expect(await services.files.list('projects')).toEqual([]);
});

test('removes the partial file of an interrupted write', async () => {
  const services = await createTestCoreServices();
  const writer = await services.files.openWriter('projects/1/exports/partial.mp4');
  await writer.write(0, BYTES);

  await prepareStorage(services);

  expect(await services.files.list('temporary')).toEqual([]);
  await writer.abort();
});

test('removes no file when the migration fails', async () => {
  const services = await createTestCoreServices();
  await services.files.writeBytes('projects/1/takes/take.mp4', BYTES);
  services.database.run('DELETE FROM __drizzle_migrations');

  await expect(prepareStorage(services)).rejects.toThrow();

  expect(await services.files.list('projects')).toHaveLength(1);
});
