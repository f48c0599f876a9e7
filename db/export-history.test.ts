import { insertTestExport } from '@/tests/support/export-records';
import { insertTestProject, insertTestRequirements } from '@/tests/support/records';
import { createTestCoreServices } from '@/tests/support/services/core';

import { getExportTotals, listExportHistory } from './export-history';

let database;
let firstProjectId;

beforeEach(async () => {
  ({ database } = await createTestCoreServices());
  const projectIds = [0, 1, 2].map(() => insertTestProject(database).id);
  [firstProjectId] = projectIds;
  for (const [index, projectIndex] of [0, 1, 2, 0].entries()) {
    const values = { fileName: `${index}.mp4`, sizeBytes: 2_000_000, createdAt: new Date(index) };
    insertTestExport(database, projectIds[projectIndex], values);
  }
});

const listFileNames = (request) => listExportHistory(database, request).map((entry) => entry.fileName);

test('groups the exports by project, starting with the project that was exported last', () => {
  expect(listFileNames({ maxProjectCount: 3 })).toEqual(['3.mp4', '0.mp4', '2.mp4', '1.mp4']);
});

test('returns every export of the first maxProjectCount projects', () => {
  expect(listFileNames({ maxProjectCount: 1 })).toEqual(['3.mp4', '0.mp4']);
});

test('returns only the exports of projectId', () => {
  expect(listFileNames({ projectId: firstProjectId, maxProjectCount: 3 })).toEqual(['3.mp4', '0.mp4']);
});

test("checks each export against its own project's requirements", () => {
  insertTestRequirements(database, firstProjectId, { maxFileMB: 1 });

  const entries = listExportHistory(database, { maxProjectCount: 2 });

  expect(entries.map((entry) => entry.verdict)).toEqual(['size', 'size', null]);
});

test('runs a fixed number of queries', () => {
  const select = jest.spyOn(database, 'select');

  listExportHistory(database, { maxProjectCount: 3 });

  expect(select).toHaveBeenCalledTimes(2);
});

test('totals the exports of every project', () => {
  expect(getExportTotals(database)).toEqual({ fileCount: 4, sizeBytes: 8_000_000 });
});
