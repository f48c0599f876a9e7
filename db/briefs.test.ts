import { EMPTY_VALUES } from '@/lib/review/review-values';
import { createTestCoreServices } from '@/tests/support/services/core';

import { confirmBrief, findBrief, getReviewValues, updateReviewValues } from './briefs';
import { deleteProjectRows, updateProject } from './projects';
import { listChecklistItems, listRemindedDeadlines, setChecklistItemDone, setReminderEnabled } from './requirements';
import { projects } from './schema';
import { listScriptLines } from './script-lines';

let database;

beforeEach(async () => {
  ({ database } = await createTestCoreServices());
});

const confirmTestBrief = (values = {}, overrides = {}) =>
  confirmBrief(database, {
    sourceType: 'text',
    text: 'The brief',
    values: { ...EMPTY_VALUES, title: 'Night Ferry', ...values },
    scriptLines: null,
    ...overrides,
  });

function tickAllItems(projectId) {
  for (const { id } of listChecklistItems(database, projectId)) setChecklistItemDone(database, id, true);
}

test('saves the confirmed values', () => {
  const values = { role: 'Mara', maxFileMB: 100, requiredFiles: [{ kind: 'slate', label: '' }] };

  expect(getReviewValues(database, confirmTestBrief(values))).toMatchObject(values);
});

test('saves nothing when a value is invalid', () => {
  expect(() => confirmTestBrief({ ratios: ['1:1'] })).toThrow();

  expect(database.select().from(projects).all()).toEqual([]);
});

test('appends a second text to the first', () => {
  const projectId = confirmTestBrief();

  confirmTestBrief({}, { projectId, text: 'The sides' });

  expect(findBrief(database, projectId).rawText).toBe('The brief\n\nThe sides');
});

test('a second text without script lines keeps the script', () => {
  const projectId = confirmTestBrief({}, { scriptLines: [{ speaker: 'MARA', text: 'So go.' }] });

  confirmTestBrief({}, { projectId });

  expect(listScriptLines(database, projectId)).toMatchObject([{ text: 'So go.' }]);
});

test('the checklist has an item for each limit', () => {
  const projectId = confirmTestBrief({
    maxDurationSec: 120,
    maxFileMB: 100,
    ratios: ['16:9'],
    subtitlesRequired: true,
  });

  expect(listChecklistItems(database, projectId).map(({ kind }) => kind)).toEqual([
    'duration',
    'size',
    'ratio',
    'subtitle',
  ]);
});

test('removing a limit removes its item', () => {
  const projectId = confirmTestBrief({ maxFileMB: 100 });

  updateReviewValues(database, projectId, { maxFileMB: null });

  expect(listChecklistItems(database, projectId)).toEqual([]);
});

test('changing a limit unticks only its item', () => {
  const checklist = [{ id: 'slate', label: 'Slate', topic: 'slate' }];
  const projectId = confirmTestBrief({ maxDurationSec: 120, maxFileMB: 100, checklist });
  tickAllItems(projectId);

  updateReviewValues(database, projectId, { maxDurationSec: 90 });

  expect(listChecklistItems(database, projectId).map(({ done }) => done)).toEqual([false, true, true]);
});

test.each([
  ['shared', (projectId) => updateProject(database, projectId, { sharedAt: new Date() })],
  ['archived', (projectId) => updateProject(database, projectId, { archivedAt: new Date() })],
  ['deleted', (projectId) => deleteProjectRows(database, projectId)],
])('a project loses its reminder once it is %s', (_state, changeProject) => {
  const projectId = confirmTestBrief({ deadline: { date: '2099-01-15', time: null, utcOffsetMinutes: null } });
  setReminderEnabled(database, projectId, true);
  expect(listRemindedDeadlines(database)).toHaveLength(1);

  changeProject(projectId);

  expect(listRemindedDeadlines(database)).toEqual([]);
});
