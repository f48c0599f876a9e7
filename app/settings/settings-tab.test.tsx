import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { insertDraft } from '@/db/drafts';
import { insertExport, listExports } from '@/db/exports';
import { insertTestProject, insertTestTake } from '@/tests/support/records';
import { confirmDialog, createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const renderSettings = () => renderApp(services, 'Tabs', { screen: 'Settings' });
const readStoredSettings = async () => JSON.parse(await AsyncStorage.getItem('settings')).state;

function insertProjectWithExport(fileName, { archivedAt = null, hasTake = true }) {
  const { database } = services;
  const projectId = insertTestProject(database, { archivedAt }).id;
  const draftId = hasTake ? insertDraft(database, insertTestTake(database, projectId)) : null;
  const measurements = { ratio: '16:9', sizeBytes: 5_000_000, durationMs: 1000, width: 1920, height: 1080 };
  insertExport(database, {
    projectId,
    draftId,
    fileName,
    path: `projects/${projectId}/exports/1.mp4`,
    ...measurements,
  });
}

test('stores the chosen theme', async () => {
  await renderSettings();

  await pressControl('Dark', 'radio');

  expect((await readStoredSettings()).theme).toBe('dark');
});

test('applies the chosen theme to the native controls', async () => {
  await renderSettings();

  await pressControl('Dark', 'radio');

  expect(services.system.setTheme).toHaveBeenLastCalledWith('dark');
});

test('stores the name of the performer', async () => {
  await renderSettings();

  await pressControl('Your name, Not set');
  await typeText('Your name', 'Ana Reyes');
  await pressControl('Save');

  await waitFor(async () => expect((await readStoredSettings()).performerName).toBe('Ana Reyes'));
});

test('choosing Arabic mirrors the layout', async () => {
  await renderSettings();

  await pressControl('Language, Same as this phone');
  await pressControl('العربية', 'radio');

  await waitFor(() => expect(services.system.setLayoutDirection).toHaveBeenCalledWith('rtl'));
});

test('clean-up removes only the exports of archived projects that can be made again', async () => {
  insertProjectWithExport('archived.mp4', { archivedAt: new Date() });
  insertProjectWithExport('only-copy.mp4', { archivedAt: new Date(), hasTake: false });
  insertProjectWithExport('active.mp4', {});
  await renderApp(services, 'LocalStorage');

  await pressControl(/^Remove exports of archived projects/);
  await confirmDialog('Remove');

  await screen.findByText('Exports removed');
  expect(listExports(services.database).map((file) => file.fileName)).toEqual(['active.mp4', 'only-copy.mp4']);
});
