import { screen } from '@testing-library/react-native';

import { getRequirements } from '@/db/requirements';
import { projects } from '@/db/schema';
import { listScriptLines, replaceScriptLines } from '@/db/script-lines';
import { insertTestProject, insertTestRequirements } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

const SIDES = 'NORA: You left the lamp on.\nTOM: I did.\nNORA: Why?\nTOM: You came.';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const openReview = (text, projectId?) =>
  renderApp(services, 'BriefReview', { projectId, brief: { sourceType: 'text', text, skippedPageCount: 0 } });

/** Confirms the review and returns the ID of the only project. */
async function confirmReview() {
  await pressControl('Confirm requirements');
  await screen.findByRole('tab', { name: 'Brief' });
  return services.database.select().from(projects).get().id;
}

async function correctText(text) {
  await pressControl('Correct the text');
  await typeText('Original text', text);
  await pressControl('Done');
}

test('saves an edited suggestion', async () => {
  await openReview('Maximum file size: 100 MB');

  await pressControl('Max size, 100 MB');
  await typeText('Megabytes', '80');
  await pressControl('Done');

  expect(getRequirements(services.database, await confirmReview()).maxFileMB).toBe(80);
});

test('does not save a removed suggestion', async () => {
  await openReview('Maximum file size: 100 MB');

  await pressControl('Max size, 100 MB');
  await pressControl('Remove');

  expect(getRequirements(services.database, await confirmReview()).maxFileMB).toBeNull();
});

test('saves a detail that the user adds', async () => {
  await openReview('Thank you for coming in.');

  await pressControl('Add a detail');
  await pressControl('Framing');
  await pressControl('Full body', 'radio');

  expect(getRequirements(services.database, await confirmReview()).framing).toBe('fullBody');
});

test('the suggestions follow a correction of the text', async () => {
  await openReview('Maximum file size: 700 MB');

  await correctText('Maximum file size: 100 MB');

  expect(screen.getByRole('button', { name: 'Max size, 100 MB' })).toBeOnTheScreen();
});

test('an ambiguous deadline needs a choice before it is confirmed', async () => {
  await openReview('Deadline: 04/06/2091');
  await screen.findByText('This date can be read two ways. Which is right?');
  expect(screen.queryByRole('button', { name: 'Confirm requirements' })).toBeNull();

  await pressControl('Mon, Jun 4, 2091');

  expect(getRequirements(services.database, await confirmReview()).deadline.date).toBe('2091-06-04');
});

test('closing asks first and saves nothing', async () => {
  await openReview('Maximum file size: 100 MB');

  await pressControl('Close');
  await pressControl('Discard');

  await screen.findByRole('button', { name: 'Import a brief' });
  expect(services.database.select().from(projects).all()).toEqual([]);
});

test('a new text changes a saved value when the user accepts it', async () => {
  const { id } = insertTestProject(services.database);
  insertTestRequirements(services.database, id, { maxFileMB: 50 });
  await openReview('Maximum file size: 100 MB', id);
  expect(screen.getByRole('button', { name: 'Max size, 50 MB' })).toBeOnTheScreen();

  await pressControl('Use the new one');

  expect(getRequirements(services.database, await confirmReview()).maxFileMB).toBe(100);
});

test('new sides do not replace a saved script unasked', async () => {
  const { id } = insertTestProject(services.database);
  replaceScriptLines(services.database, id, [{ speaker: 'MARA', text: 'So go.' }]);
  await openReview(SIDES, id);

  expect(listScriptLines(services.database, await confirmReview())).toMatchObject([{ text: 'So go.' }]);
});

test('sides become the script of a new project', async () => {
  await openReview(SIDES);

  expect(listScriptLines(services.database, await confirmReview())).toHaveLength(4);
});

test('sides that arrive on their own can be saved to an existing project', async () => {
  const { id } = insertTestProject(services.database);
  await openReview(SIDES);

  await pressControl('Save to, New project');
  await pressControl('Night Ferry', 'radio');
  await confirmReview();

  expect(listScriptLines(services.database, id)).toHaveLength(4);
});

test('an ambiguous deadline that replaces a saved one needs a choice too', async () => {
  const { id } = insertTestProject(services.database);
  const deadline = { date: '2091-01-15', time: null, utcOffsetMinutes: null };
  insertTestRequirements(services.database, id, { deadline });
  await openReview('Deadline: 04/06/2091', id);

  await pressControl('Use the new one');

  expect(screen.getByText('This date can be read two ways. Which is right?')).toBeOnTheScreen();
});
