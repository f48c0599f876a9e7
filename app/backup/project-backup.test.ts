import { randomBytes } from 'node:crypto';

import JSZip from 'jszip';

import { insertDraft, listDrafts } from '@/db/drafts';
import { insertExport, listExports } from '@/db/exports';
import { TABLES } from '@/db/project-tables';
import { listProjects } from '@/db/projects';
import { getRequirements } from '@/db/requirements';
import { projects, scriptLines } from '@/db/schema';
import { listScriptLines } from '@/db/script-lines';
import { listTakes } from '@/db/takes';
import { webCryptoCipher } from '@/dev/web-crypto-cipher';
import { createEncryptingWriter } from '@/lib/backup/encrypted-stream';
import { CancelledError } from '@/lib/user-error';
import { insertTestProject, insertTestRequirements, insertTestTake } from '@/tests/support/records';
import { createTestCoreServices } from '@/tests/support/services/core';

import { planBackup, restoreBackup, writeBackup } from './project-backup';

const OPTIONS = { password: 'rehearse42' };
const VIDEO_BYTES = randomBytes(2_500_000);
const PROJECT_ROW = { id: 'p', title: 'Crafted', createdAt: 1, updatedAt: 1 };

const createServices = async () => ({ ...(await createTestCoreServices()), cipher: webCryptoCipher });

let source;
let target;
let projectId;

beforeEach(async () => {
  [source, target] = [await createServices(), await createServices()];
  const { database, files } = source;
  projectId = insertTestProject(database, { role: 'Mara' }).id;
  insertTestRequirements(database, projectId, { maxFileMB: 50, ratios: ['9:16'] });
  const line = database
    .insert(scriptLines)
    .values({ projectId, order: 0, speaker: 'MARA', text: 'So go.' })
    .returning()
    .get();
  const take = insertTestTake(database, projectId, { cueTimes: [{ scriptLineId: line.id, atMs: 500 }] });
  const path = `projects/${projectId}/exports/1.mp4`;
  const measurements = { ratio: '9:16', sizeBytes: 3, durationMs: 1000, width: 1080, height: 1920 };
  insertExport(database, {
    projectId,
    draftId: insertDraft(database, take),
    fileName: 'Ana.mp4',
    path,
    ...measurements,
  });
  await files.writeBytes(take.filePath, VIDEO_BYTES);
  await files.writeBytes(path, new Uint8Array(3));
});

async function createBackup({ includesExports = true } = {}) {
  await writeBackup(source, await planBackup(source, projectId, includesExports), 'backup', OPTIONS);
  return source.files.getUri('backup');
}

/** Returns a correctly encrypted backup whose manifest the app would never write. */
async function createCraftedBackup(manifest) {
  const archive = await new JSZip()
    .file('manifest.json', JSON.stringify(manifest))
    .generateAsync({ type: 'nodebuffer' });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(archive.length);
  await source.files.withWriter('crafted', async (output) => {
    const writer = await createEncryptingWriter(webCryptoCipher, OPTIONS.password, output);
    await writer.write(Buffer.concat([length, archive]));
    await writer.finish();
  });
  return source.files.getUri('crafted');
}

async function expectNothingImported() {
  expect(listProjects(target.database)).toEqual([]);
  expect([...(await target.files.list('projects')), ...(await target.files.list('temporary'))]).toEqual([]);
}

test('every table belongs to a project, so that a backup holds it', () => {
  const tablesWithoutOwner = TABLES.filter(({ references }) => !references.some(({ column }) => column.notNull));

  expect(tablesWithoutOwner.map(({ table }) => table)).toEqual([projects]);
});

test('restores media byte for byte', async () => {
  const restoredId = await restoreBackup(target, await createBackup(), OPTIONS);

  const [take] = listTakes(target.database, restoredId);
  expect(VIDEO_BYTES.equals(await target.files.readBytes(target.files.getUri(take.filePath)))).toBe(true);
});

test('restores the requirements', async () => {
  const restoredId = await restoreBackup(target, await createBackup(), OPTIONS);

  expect(getRequirements(target.database, restoredId)).toMatchObject({ maxFileMB: 50, ratios: ['9:16'] });
});

test('a restored export refers to the restored draft', async () => {
  const restoredId = await restoreBackup(target, await createBackup(), OPTIONS);

  expect(listExports(target.database, restoredId)[0].draftId).toBe(listDrafts(target.database, restoredId)[0].id);
});

test('restored cue times refer to the restored script lines', async () => {
  const restoredId = await restoreBackup(target, await createBackup(), OPTIONS);

  const [line] = listScriptLines(target.database, restoredId);
  expect(listTakes(target.database, restoredId)[0].cueTimes).toEqual([{ scriptLineId: line.id, atMs: 500 }]);
});

test('restoring beside the original makes a copy with its own files', async () => {
  await restoreBackup(source, await createBackup(), OPTIONS);

  expect(await source.files.list('projects')).toHaveLength(4);
});

test('holds no row of another project', async () => {
  insertTestTake(source.database, insertTestProject(source.database, { title: 'Private' }).id);

  await restoreBackup(target, await createBackup(), OPTIONS);

  expect(listProjects(target.database).map(({ title }) => title)).toEqual(['Night Ferry']);
});

test('leaves exports out on request', async () => {
  await restoreBackup(target, await createBackup({ includesExports: false }), OPTIONS);

  expect(listExports(target.database)).toEqual([]);
  expect(await target.files.list('projects')).toHaveLength(1);
});

test('the planned size is the size of the file', async () => {
  const plan = await planBackup(source, projectId, true);

  expect(await source.files.getSizeBytes(await createBackup())).toBe(plan.sizeBytes);
});

test('a truncated backup imports nothing', async () => {
  await source.files.writeBytes('truncated', (await source.files.readBytes(await createBackup())).subarray(0, -1));

  await expect(restoreBackup(target, source.files.getUri('truncated'), OPTIONS)).rejects.toMatchObject({
    messageKey: 'backup.error.cannotDecrypt',
  });
  await expectNothingImported();
});

test('a cancelled restore imports nothing', async () => {
  const controller = new AbortController();
  const options = { ...OPTIONS, signal: controller.signal, onProgress: () => controller.abort() };

  await expect(restoreBackup(target, await createBackup(), options)).rejects.toThrow(CancelledError);
  await expectNothingImported();
});

test('a cancelled backup leaves no file', async () => {
  const controller = new AbortController();
  const options = { ...OPTIONS, signal: controller.signal, onProgress: () => controller.abort() };

  await expect(writeBackup(source, await planBackup(source, projectId, true), 'out/backup', options)).rejects.toThrow(
    CancelledError,
  );
  expect([...(await source.files.list('out')), ...(await source.files.list('temporary'))]).toEqual([]);
});

test.each(['../escaped', 'takes/../../escaped', '/escaped', '..\\escaped', '%2e%2e/escaped'])(
  'rejects the entry name %s',
  async (name) => {
    const uri = await createCraftedBackup({ tables: { projects: [PROJECT_ROW] }, files: [{ name, sizeBytes: 0 }] });

    await expect(restoreBackup(target, uri, OPTIONS)).rejects.toMatchObject({ messageKey: 'backup.error.damaged' });
    await expectNothingImported();
  },
);

test('rejects a row that refers to a project outside the backup', async () => {
  const foreignLine = { id: 'l', projectId, order: 1, speaker: 'X', text: 'Injected' };
  const uri = await createCraftedBackup({
    tables: { projects: [PROJECT_ROW], script_lines: [foreignLine] },
    files: [],
  });

  await expect(restoreBackup(source, uri, OPTIONS)).rejects.toMatchObject({ messageKey: 'backup.error.damaged' });
  expect(listProjects(source.database)).toHaveLength(1);
});

test('an unknown column means a newer version', async () => {
  const uri = await createCraftedBackup({ tables: { projects: [{ ...PROJECT_ROW, mood: 'calm' }] }, files: [] });

  await expect(restoreBackup(target, uri, OPTIONS)).rejects.toMatchObject({ messageKey: 'backup.error.newerVersion' });
});
