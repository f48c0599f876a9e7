import { insertTestExport } from '@/tests/support/export-records';
import { insertTestProject, insertTestRequirements } from '@/tests/support/records';
import { createTestCoreServices } from '@/tests/support/services/core';

import { listReadyProjectIds } from './project-readiness';
import { listRequiredFiles, setRequiredFiles } from './required-files';

const NOW = new Date('2027-01-10T12:00:00Z');
const SLATE_AND_SCENE = [
  { kind: 'slate', label: 'Slate' },
  { kind: 'scene', label: 'Scene' },
] as const;

let database;
let projectId;

beforeEach(async () => {
  ({ database } = await createTestCoreServices());
  projectId = insertTestProject(database).id;
});

const isReady = () => listReadyProjectIds(database, NOW).has(projectId);

test('a project with an export that meets the brief is ready', () => {
  insertTestRequirements(database, projectId, { maxFileMB: 10 });
  insertTestExport(database, projectId);

  expect(isReady()).toBe(true);
});

test('a project with only a cover is not ready', () => {
  insertTestExport(database, projectId, { ratio: 'cover' });

  expect(isReady()).toBe(false);
});

test('a project whose newest export is too large is not ready', () => {
  insertTestRequirements(database, projectId, { maxFileMB: 10 });
  insertTestExport(database, projectId);
  insertTestExport(database, projectId, { sizeBytes: 10_000_001 });

  expect(isReady()).toBe(false);
});

test('a project that lacks one required file is not ready', () => {
  setRequiredFiles(database, projectId, [...SLATE_AND_SCENE]);
  insertTestExport(database, projectId);

  expect(isReady()).toBe(false);
});

test('setting the required files again keeps the row of a kind that stays', () => {
  setRequiredFiles(database, projectId, [{ kind: 'scene', label: '' }]);
  const [scene] = listRequiredFiles(database, projectId);

  setRequiredFiles(database, projectId, [...SLATE_AND_SCENE]);

  expect(listRequiredFiles(database, projectId)).toMatchObject([{ kind: 'slate' }, { id: scene.id, label: 'Scene' }]);
});

test('runs a fixed number of queries', () => {
  for (let index = 0; index < 20; index++) insertTestExport(database, insertTestProject(database).id);
  const select = jest.spyOn(database, 'select');

  listReadyProjectIds(database, NOW);

  expect(select).toHaveBeenCalledTimes(3);
});
