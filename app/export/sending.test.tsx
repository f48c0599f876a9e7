import { screen, waitFor } from '@testing-library/react-native';

import { insertDraft } from '@/db/drafts';
import { listExports } from '@/db/exports';
import { findProject } from '@/db/projects';
import { checklistItems } from '@/db/schema';
import { CancelledError, PermissionDeniedError } from '@/lib/user-error';
import { insertTestExport } from '@/tests/support/export-records';
import { insertTestProject, insertTestRequirements, insertTestTake } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp } from '@/tests/support/render-app';

let services;
let projectId;

beforeEach(async () => {
  services = await createTestServices();
  projectId = insertTestProject(services.database).id;
});

const openHistory = () => renderApp(services, 'Project', { projectId, screen: 'Exports' });
const openCheck = () => renderApp(services, 'RequirementCheck', { projectId });
const getSharedNames = () => services.sharing.shareFiles.mock.calls.flat(2).map((file) => file.name);

test('shares a file that passes the check under its name, and marks the project as shared', async () => {
  insertTestExport(services.database, projectId, { subtitlePath: 'projects/subtitles.srt' });
  await openHistory();

  await pressControl('Share Ana_Reyes.mp4');

  await waitFor(() => expect(findProject(services.database, projectId).sharedAt).not.toBeNull());
  expect(getSharedNames()).toEqual(['Ana_Reyes.mp4', 'Ana_Reyes.srt']);
});

test('a closed share sheet does not mark the project as shared', async () => {
  insertTestExport(services.database, projectId);
  services.sharing.shareFiles.mockRejectedValue(new CancelledError());
  await openHistory();

  await pressControl('Share Ana_Reyes.mp4');

  await waitFor(() => expect(services.sharing.shareFiles).toHaveBeenCalled());
  expect(findProject(services.database, projectId).sharedAt).toBeNull();
});

test('a file that fails the check shows the check first, and can still be shared', async () => {
  insertTestRequirements(services.database, projectId, { maxFileMB: 10 });
  insertTestExport(services.database, projectId, { sizeBytes: 10_000_001 });
  await openHistory();

  await pressControl('Share Ana_Reyes.mp4');
  await screen.findByText('10.1 MB, limit 10 MB');
  expect(getSharedNames()).toEqual([]);
  await pressControl('Share anyway');

  await waitFor(() => expect(getSharedNames()).toEqual(['Ana_Reyes.mp4']));
});

test('sends several files together under different names, with a hint about email', async () => {
  insertTestExport(services.database, projectId, { sizeBytes: 15_000_000 });
  insertTestExport(services.database, projectId, { sizeBytes: 16_000_000 });
  await openHistory();

  await pressControl('Select');
  await pressControl(/15 MB/, 'checkbox');
  await pressControl(/16 MB/, 'checkbox');
  await screen.findByText(/Too large for most email/);
  await pressControl('Share');

  await waitFor(() => expect(getSharedNames()).toEqual(['Ana_Reyes.mp4', 'Ana_Reyes_2.mp4']));
});

test('denied access to the gallery offers the settings', async () => {
  insertTestExport(services.database, projectId);
  services.sharing.saveToGallery.mockRejectedValue(new PermissionDeniedError('photos'));
  await openHistory();

  await pressControl(/^Ana_Reyes/);
  await pressControl('Save to gallery');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('deleting an export removes its row and its file', async () => {
  const { path } = insertTestExport(services.database, projectId);
  await services.files.writeBytes(path, new Uint8Array(8));
  await openHistory();

  await pressControl(/^Ana_Reyes/);
  await pressControl('Delete');
  await pressControl('Delete');

  await screen.findByText('No exports yet');
  expect([listExports(services.database), await services.files.list('projects')]).toEqual([[], []]);
});

test('the fix for a long video opens the trim sheet', async () => {
  insertTestRequirements(services.database, projectId, { maxDurationSec: 60 });
  insertDraft(services.database, insertTestTake(services.database, projectId, { durationSec: 60.4 }));
  await openCheck();
  await screen.findByText('1:01, limit 1:00');

  await pressControl('Trim: Length');

  expect(await screen.findByRole('slider', { name: 'Start' })).toBeOnTheScreen();
});

test('ticking the last open item makes the project ready to send', async () => {
  insertTestExport(services.database, projectId);
  services.database.insert(checklistItems).values({ projectId, order: 0, kind: 'custom', label: 'Plain wall' }).run();
  await openCheck();

  await pressControl(/^Plain wall/, 'checkbox');

  expect(await screen.findByText('Ready to send')).toBeOnTheScreen();
});

test('opens the submit address of the brief', async () => {
  insertTestRequirements(services.database, projectId, { submitTo: 'tapes@casting.example' });
  await openCheck();

  await pressControl(/^Send it to/);

  expect(services.system.openUrl).toHaveBeenCalledWith('mailto:tapes@casting.example');
});
