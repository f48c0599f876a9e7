import { screen, waitFor } from '@testing-library/react-native';

import { insertDraft, listDrafts } from '@/db/drafts';
import { listTakes } from '@/db/takes';
import { PermissionDeniedError, UserError } from '@/lib/user-error';
import { insertTestProject, insertTestTake } from '@/tests/support/records';
import { confirmDialog, createTestServices, pressControl, renderApp } from '@/tests/support/render-app';

let services;
let projectId;

beforeEach(async () => {
  services = await createTestServices();
  projectId = insertTestProject(services.database).id;
});

const renderTakes = () => renderApp(services, 'Project', { projectId, screen: 'Takes' });
const listPreferredLabels = () =>
  listTakes(services.database, projectId).flatMap((take) => (take.preferred ? take.label : []));

async function addVideoFromGallery() {
  await services.files.writeBytes('picked.mp4', new Uint8Array(2000));
  services.pickers.pickFromGallery.mockResolvedValueOnce([{ uri: services.files.getUri('picked.mp4') }]);
  await pressControl('Add a video');
  await pressControl('From your gallery');
}

test('a video from the gallery becomes a numbered take', async () => {
  insertTestTake(services.database, projectId, { label: 'Take 2' });
  await renderTakes();

  await addVideoFromGallery();

  expect(await screen.findByText('Take 3')).toBeOnTheScreen();
});

test('a refused video does not stop the others that were picked with it', async () => {
  await services.files.writeBytes('picked.mp4', new Uint8Array(2000));
  services.pickers.pickDocuments.mockResolvedValueOnce(Array(3).fill({ uri: services.files.getUri('picked.mp4') }));
  services.mediaEngine.probe.mockRejectedValueOnce(new UserError('media.error.notVideo'));
  await renderTakes();

  await pressControl('Add a video');
  await pressControl('From your files');

  await screen.findByText('Take 2');
  expect(listTakes(services.database, projectId)).toHaveLength(2);
});

test.each([
  ['Take 2', 'Slate 1'],
  ['Window light 2', 'Window light 2'],
])('marking "%s" as a slate names it "%s"', async (label, expectedLabel) => {
  insertTestTake(services.database, projectId, { label });
  await renderTakes();
  await pressControl(`${label}, Scene, 0:10`);

  await pressControl('Slate', 'radio');

  await waitFor(() =>
    expect(listTakes(services.database, projectId)).toMatchObject([{ kind: 'slate', label: expectedLabel }]),
  );
});

test('an upright slate shows its whole picture in the wider ratios', async () => {
  insertDraft(services.database, insertTestTake(services.database, projectId, { width: 1080, height: 1920 }));
  await renderTakes();
  await pressControl('Take 1, Scene, 0:10');

  await pressControl('Slate', 'radio');

  const expectedCrops = { '16:9': { mode: 'fit' }, '4:5': { mode: 'fit' }, '9:16': { mode: 'track' } };
  await waitFor(() => expect(listDrafts(services.database, projectId)[0].content.crop).toMatchObject(expectedCrops));
});

test('an upright scene starts with its whole picture in 16:9 only', async () => {
  const size = { width: 1080, height: 1920 };
  services.mediaEngine.probe.mockResolvedValueOnce({ ...size, durationMs: 4000, sizeBytes: 1000 });
  await renderTakes();

  await addVideoFromGallery();

  const expectedCrops = { '16:9': { mode: 'fit' }, '4:5': { mode: 'track' }, '9:16': { mode: 'track' } };
  await waitFor(() => expect(listDrafts(services.database, projectId)[0].content.crop).toMatchObject(expectedCrops));
});

test('Export opens from the list of takes', async () => {
  insertDraft(services.database, insertTestTake(services.database, projectId));
  await renderTakes();

  await pressControl('Export');

  expect(await screen.findByRole('button', { name: 'Export 1 video and cover' })).toBeOnTheScreen();
});

test('a full disk gives its cause and stores nothing', async () => {
  services.files.getFreeBytes = async () => 1999;
  await renderTakes();

  await addVideoFromGallery();

  await screen.findByText('This needs 1 MB of free space. Free some up and try again.');
  expect(await services.files.list('projects')).toEqual([]);
});

test('a denied permission leads to the system settings', async () => {
  services.pickers.pickFromGallery.mockRejectedValue(new PermissionDeniedError('photos'));
  await renderTakes();
  await pressControl('Add a video');
  await pressControl('From your gallery');

  await pressControl('Open settings');

  expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
});

test('preferring a scene unmarks the other scene but not the slate', async () => {
  insertTestTake(services.database, projectId, { label: 'Take 1', preferred: true, createdAt: new Date(1) });
  insertTestTake(services.database, projectId, {
    label: 'Slate 1',
    kind: 'slate',
    preferred: true,
    createdAt: new Date(2),
  });
  insertTestTake(services.database, projectId, { label: 'Take 2', createdAt: new Date(3) });
  await renderTakes();

  await pressControl('Prefer Take 2', 'checkbox');

  await waitFor(() => expect(listPreferredLabels()).toEqual(['Take 2', 'Slate 1']));
});

test('Takes Compare marks a take as preferred', async () => {
  insertTestTake(services.database, projectId, { label: 'Take 1' });
  insertTestTake(services.database, projectId, { label: 'Take 2' });
  await renderApp(services, 'TakesCompare', { projectId });

  await pressControl('Prefer Take 1');

  expect(await screen.findByRole('button', { name: 'Take 1, Preferred' })).toBeOnTheScreen();
});

test('duplicates a draft', async () => {
  insertDraft(services.database, insertTestTake(services.database, projectId));
  await renderTakes();
  await pressControl('Take 1, Scene, 0:10');

  await pressControl('Duplicate Draft 1');

  await screen.findByText('Draft 2');
  expect(listDrafts(services.database, projectId)).toHaveLength(2);
});

test('deleting a take removes its file', async () => {
  const take = insertTestTake(services.database, projectId);
  await services.files.writeBytes(take.filePath, new Uint8Array(8));
  await renderTakes();
  await pressControl('Take 1, Scene, 0:10');

  await pressControl('Delete');
  await confirmDialog('Delete');

  await screen.findByText('No takes yet');
  expect(await services.files.list('projects')).toEqual([]);
});
