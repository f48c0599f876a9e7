import { summarizeStorage } from './storage-usage';

const FILES = [
  { path: 'projects/a/takes/1.mp4', sizeBytes: 100 },
  { path: 'projects/b/takes/2.mp4', sizeBytes: 400 },
  { path: 'projects/b/exports/3/video.mp4', sizeBytes: 50 },
  { path: 'projects/a/presentations/4.pdf', sizeBytes: 7 },
];
const PROJECTS = [{ id: 'a' }, { id: 'b' }, { id: 'empty' }];

test('adds up sizes by category', () => {
  expect(summarizeStorage(FILES, PROJECTS).categories).toEqual([
    { name: 'takes', sizeBytes: 500 },
    { name: 'exports', sizeBytes: 50 },
    { name: 'other', sizeBytes: 7 },
  ]);
});

test('lists the projects that have files, the largest first', () => {
  expect(summarizeStorage(FILES, PROJECTS).projects).toEqual([
    { id: 'b', sizeBytes: 450 },
    { id: 'a', sizeBytes: 107 },
  ]);
});
