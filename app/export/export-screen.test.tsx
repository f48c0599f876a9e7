import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { findDraft, insertDraft } from '@/db/drafts';
import { listExports } from '@/db/exports';
import { saveRequirements } from '@/db/requirements';
import { updateSettings } from '@/hooks/use-settings';
import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';
import { CancelledError, UserError } from '@/lib/user-error';
import { insertTestProject, insertTestRequirements, insertTestTake } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

let services;
let projectId;
let draftId;

beforeEach(async () => {
  services = await createTestServices();
  projectId = insertTestProject(services.database, { role: 'Mara' }).id;
  draftId = await insertTake({ durationSec: 108 });
  updateSettings({ performerName: 'Ana Reyes' });
});

async function insertTake(values) {
  const take = insertTestTake(services.database, projectId, values);
  await services.files.writeBytes(take.filePath, new Uint8Array(8));
  return insertDraft(services.database, take);
}

const openExport = (params = {}) => renderApp(services, 'Export', { projectId, ...params });
const getContent = () => findDraft(services.database, draftId).content;
const listFileNames = () => listExports(services.database).map((file) => file.fileName);

/** Starts an export that runs until it is aborted. */
async function startEndlessExport() {
  services.mediaEngine.exportVideos.mockImplementationOnce(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', () => reject(new CancelledError()))),
  );
  await pressControl('Export 1 video and cover');
  await waitFor(() => expect(services.mediaEngine.exportVideos).toHaveBeenCalled());
}

async function importSubtitles(text) {
  await services.files.writeBytes('temporary/picked.srt', new Uint8Array(Buffer.from(text)));
  const uri = services.files.getUri('temporary/picked.srt');
  services.pickers.pickDocuments.mockResolvedValue([{ uri, name: 'picked.srt', sizeBytes: text.length }]);
  await pressControl(/^Subtitles/);
  await pressControl('Import subtitles for Take 1');
}

test('preselects the ratios and the size limit of the brief', async () => {
  insertTestRequirements(services.database, projectId, { ratios: ['9:16'], maxFileMB: 50, maxDurationSec: 120 });

  await openExport();

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('9:16, In the brief');
  expect(screen.getByText('Fits 50 MB')).toBeOnTheScreen();
  expect(screen.getByText('1:48 of 2:00 allowed')).toBeOnTheScreen();
  expect(screen.getByText('1080p')).toBeOnTheScreen();
});

test('offers to record the slate that the brief asks for', async () => {
  saveRequirements(services.database, projectId, EMPTY_REQUIREMENTS, [{ label: 'Slate', topic: 'slate' }]);
  const { navigationRef } = await openExport();

  await pressControl('Record it');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Recorder', params: { kind: 'slate' } });
});

test('suggests a length when no watchable setting fits a custom size', async () => {
  await openExport({ sheet: 'fit' });

  await pressControl('A size you choose', 'radio');
  await typeText('Largest size in MB', '1');
  await pressControl('Save');

  expect(await screen.findByText(/Trim it to 0:\d\d/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export 1 video and cover' })).toBeDisabled();
});

test('offers another size limit when not even a second fits', async () => {
  insertTestRequirements(services.database, projectId, { maxFileMB: 0.02 });
  await openExport();
  await screen.findByText('This size limit is too small for any video.');

  await pressControl('Change settings');

  expect(await screen.findByRole('radio', { name: 'Best quality' })).toBeOnTheScreen();
});

test('the trim sheet shows the length that fits the size limit', async () => {
  insertTestRequirements(services.database, projectId, { maxFileMB: 0.2, maxDurationSec: 120 });

  await openExport({ sheet: 'trim' });

  expect(await screen.findByText('1:48 of 0:04 allowed')).toBeOnTheScreen();
});

test('announces the end of an export', async () => {
  await openExport();

  await pressControl('Export 1 video and cover');

  await screen.findByText('2 files are ready');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '2 files are ready. Saved on this phone. Nothing was uploaded.',
  );
});

test('asks for a missing name before it exports', async () => {
  insertTestRequirements(services.database, projectId, { fileNameRule: 'Lastname_Firstname_MAYA' });
  await openExport();
  await act(async () => updateSettings({ performerName: '' }));

  await pressControl('Export 1 video and cover');
  await typeText('Your name', 'Jo Park');
  await pressControl('Export');

  await screen.findByText('2 files are ready');
  expect(listFileNames()).toEqual(['Park_Jo_MAYA_cover.jpg', 'Park_Jo_MAYA.mp4']);
});

test('uses a typed file name, made safe', async () => {
  await openExport({ sheet: 'name' });

  fireEvent.changeText(await screen.findByDisplayValue('Ana_Reyes_Mara'), 'Final: cut?');
  await pressControl('Save');

  expect(await screen.findByText('Final cut.mp4')).toBeOnTheScreen();
});

test('joins a second take in front of the first', async () => {
  await insertTake({ label: 'Slate 1', kind: 'slate', durationSec: 5 });
  await openExport({ sheet: 'file' });

  await pressControl('Join Slate 1');
  await pressControl('Move Slate 1 up');

  expect(await screen.findByText('Slate 1 + Take 1 · 1:53')).toBeOnTheScreen();
});

test('adding a file leaves the first file its take', async () => {
  await insertTake({ label: 'Take 2', preferred: true });
  await openExport();

  await pressControl('Add a file');
  await typeText('What is in this file?', 'Song');
  await pressControl('Add');
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Song, Take 1 · 1:48' })).toBeOnTheScreen();
});

test('a nudge moves the trim by one frame', async () => {
  await openExport({ sheet: 'trim' });

  await pressControl('Start: one frame later');

  await waitFor(() => expect(getContent().trimInMs).toBe(34));
});

test('a screen reader can move a trim handle', async () => {
  await openExport({ sheet: 'trim' });

  const handle = await screen.findByRole('slider', { name: 'End' });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  await waitFor(() => expect(getContent().trimOutMs).toBe(107_500));
});

test('imports a subtitle file into the draft', async () => {
  await openExport();

  await importSubtitles('1\n00:00:01,000 --> 00:00:02,000\nSo go.\n');

  expect(await screen.findByText('1 subtitle')).toBeOnTheScreen();
});

test('explains a file that holds no subtitles', async () => {
  await openExport();

  await importSubtitles('Dear casting director');

  expect(await screen.findByText('No subtitles found. Choose an SRT or WebVTT file.')).toBeOnTheScreen();
});

test('Cancel returns to the settings and lets the screen sleep', async () => {
  await openExport();
  await startEndlessExport();

  await pressControl('Cancel');

  await screen.findByRole('button', { name: 'Export 1 video and cover' });
  expect(services.system.keepScreenAwake.mock.results[0].value).toHaveBeenCalled();
});

test('going to the background stops the export and gives the cause', async () => {
  await openExport();
  await startEndlessExport();

  await act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener('background');
    }
  });

  expect(await screen.findByText(/it can only export while it is open/)).toBeOnTheScreen();
  expect(listFileNames()).toEqual([]);
});

test('a retry exports only what is unfinished', async () => {
  services.mediaEngine.renderCover.mockRejectedValueOnce(new UserError('media.error.interrupted'));
  await openExport();
  await pressControl('Export 1 video and cover');
  await screen.findByText(/Your phone stopped the video work.*Finished files are kept/);

  await pressControl('Try again');

  await screen.findByText('2 files are ready');
  expect(listFileNames()).toEqual(['Ana_Reyes_Mara_cover.jpg', 'Ana_Reyes_Mara.mp4']);
});
