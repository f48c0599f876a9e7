import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { updateRehearsalSettings } from '@/db/rehearsals';
import { saveRequirements } from '@/db/requirements';
import { listScriptLines, replaceScriptLines } from '@/db/script-lines';
import { listTakes } from '@/db/takes';
import { drawScene } from '@/dev/synthetic-scene';
import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';
import { insertTestProject, insertTestRequirements } from '@/tests/support/records';
import { confirmDialog, createTestServices, pressControl, renderApp } from '@/tests/support/render-app';

import { updateRecorderSettings, useRecorderSettings } from './use-recorder-settings';

let services;
let projectId;
let appStateListeners;

beforeEach(async () => {
  useRecorderSettings.setState(useRecorderSettings.getInitialState());
  services = await createTestServices();
  services.files.getFreeBytes = async () => 10_000_000_000;
  projectId = insertTestProject(services.database).id;
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});
afterEach(() => jest.useRealTimers());

const renderRecorder = (params = {}) => renderApp(services, 'Recorder', { projectId, ...params });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const changeAppState = (status) => act(async () => appStateListeners.forEach((listener) => listener(status)));
const getTakes = () => listTakes(services.database, projectId);

async function startCountdown() {
  await pressControl('Start recording');
  await pressControl('Skip and record');
}

async function startRecording() {
  await startCountdown();
  await advanceTime(3000);
}

async function recordTake() {
  await startRecording();
  await pressControl('Stop recording');
}

/** Saving writes real files, so the wait needs real time. */
async function waitForText(text) {
  jest.useRealTimers();
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

test('a dark preview gives the tip to add light', async () => {
  services.camera.sampleFrame.mockResolvedValue(drawScene({ brightness: 0.2 }));
  await renderRecorder();

  expect(await screen.findByText('Add light')).toBeOnTheScreen();
});

test('a landscape brief asks to turn the phone', async () => {
  insertTestRequirements(services.database, projectId, { ratios: ['16:9'] });
  await renderRecorder();

  expect(await screen.findByText('Turn your phone sideways')).toBeOnTheScreen();
});

test('the mic check reports its figures and releases the microphone within 5 s', async () => {
  await renderRecorder();
  await pressControl('Mic check');
  await pressControl('Check');

  act(() => [-62, -62, -12].forEach((levelDb) => services.microphone.emitLevel(levelDb)));
  await advanceTime(4900);

  expect(screen.getByText('-12 dBFS')).toBeOnTheScreen();
  expect(screen.getByText('-62 dBFS')).toBeOnTheScreen();
  expect(services.microphone.isListening()).toBe(false);
});

test('the coach’s tip is announced', async () => {
  services.camera.sampleFrame.mockResolvedValue(drawScene({ brightness: 0.2 }));
  await renderRecorder();

  await screen.findByText('Add light');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Add light. Face a window, or put a lamp behind the phone.',
  );
});

test('nothing is announced while the mic check listens', async () => {
  await renderRecorder();
  await pressControl('Mic check');
  await pressControl('Check');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  services.camera.sampleFrame.mockResolvedValue(drawScene({ brightness: 0.2 }));
  await advanceTime(3500);

  expect(screen.getByText('Add light', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('the countdown sounds each second before recording starts', async () => {
  await renderRecorder();

  await startRecording();

  expect(services.capture.playCountdownTone.mock.calls).toEqual([['tick'], ['tick'], ['final']]);
  expect(services.camera.record).toHaveBeenCalledTimes(1);
});

test('a cancelled countdown records nothing', async () => {
  await renderRecorder();
  await startCountdown();

  await pressControl('Cancel');
  await advanceTime(5000);

  expect(services.camera.record).not.toHaveBeenCalled();
});

test('the elapsed time is shown against the brief’s limit', async () => {
  insertTestRequirements(services.database, projectId, { maxDurationSec: 120 });
  await renderRecorder();
  await startRecording();

  await advanceTime(7500);

  expect(screen.getByRole('timer', { name: 'Take 1 · 0:07 of 2:00' })).toHaveTextContent(/0:07 \/ 2:00/);
});

test('a slate is saved as a slate', async () => {
  await renderRecorder({ kind: 'slate' });

  await recordTake();

  await waitForText('Keep');
  expect(getTakes()).toMatchObject([{ kind: 'slate', label: 'Slate 1' }]);
});

test('a slate that the brief asks for without details prompts for the usual ones', async () => {
  saveRequirements(services.database, projectId, EMPTY_REQUIREMENTS, [{ label: 'Slate', topic: 'slate' }]);

  await renderRecorder({ kind: 'slate' });

  expect(await screen.findByText('Your name, then your height, location and agent.')).toBeOnTheScreen();
});

test('Edit opens the new take in the editor, in place of the recorder', async () => {
  const { navigationRef } = await renderRecorder();
  await recordTake();
  await waitForText('Keep');

  await pressControl('Edit');

  expect(navigationRef.getCurrentRoute().name).toBe('Editor');
  expect(navigationRef.getRootState().routes.map((route) => route.name)).not.toContain('Recorder');
});

test('the orientation is locked from the start of the countdown', async () => {
  const { navigationRef } = await renderRecorder();

  await startCountdown();

  expect(navigationRef.getCurrentOptions()).toMatchObject({ orientation: 'portrait_up' });
});

test('the teleprompter continues after its first 300 lines', async () => {
  const lines = Array.from({ length: 301 }, (_, index) => ({ speaker: 'MARA', text: index < 300 ? 'Go.' : 'Stay.' }));
  replaceScriptLines(services.database, projectId, lines);
  updateRecorderSettings({ isTeleprompterOn: true, speedScale: 100 });
  await renderRecorder();
  await startRecording();

  await advanceTime(3500);

  expect(screen.getByText('Stay.')).toBeOnTheScreen();
});

test('Retake deletes the take', async () => {
  await renderRecorder();
  await recordTake();
  await waitForText('Keep');

  await pressControl('Retake');
  await confirmDialog('Delete');

  await waitFor(() => expect(getTakes()).toEqual([]));
});

test('going to the background keeps what was recorded', async () => {
  await renderRecorder();
  await startRecording();

  await changeAppState('background');

  await waitForText(/Everything up to then is saved/);
  expect(getTakes()).toHaveLength(1);
});

test('a recording that the camera ends at its size limit is kept', async () => {
  await renderRecorder();
  await startRecording();

  await act(async () => services.camera.stopRecording());

  await waitForText(/Everything up to then is saved/);
  expect(getTakes()).toHaveLength(1);
});

test('a failed save can be tried again', async () => {
  services.mediaEngine.probe.mockRejectedValueOnce(new Error('The engine stopped'));
  await renderRecorder();
  await recordTake();
  await waitForText('Try again');

  await pressControl('Try again');

  await waitForText('Keep');
  expect(getTakes()).toHaveLength(1);
});

test('the reader’s cue times are saved with the take', async () => {
  replaceScriptLines(services.database, projectId, [
    { speaker: 'MARA', text: 'So go.' },
    { speaker: 'JONAH', text: 'I keep everything.' },
  ]);
  updateRehearsalSettings(services.database, projectId, { myRole: 'MARA' });
  await renderRecorder();
  await advanceTime(100);
  await pressControl('Reader off');
  await startRecording();

  await advanceTime(2000);
  await pressControl('Stop recording');

  await waitForText('Keep');
  const [ownLine, partnerLine] = listScriptLines(services.database, projectId);
  expect(getTakes()[0].cueTimes).toEqual([
    { scriptLineId: ownLine.id, atMs: 0 },
    { scriptLineId: partnerLine.id, atMs: 1320 },
  ]);
});

test('a denied microphone is explained, with a button that opens the settings', async () => {
  services.capture.findMissingPermission.mockResolvedValue('microphone');
  await renderRecorder();

  await pressControl('Open settings');

  expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
  expect(services.system.openAppSettings).toHaveBeenCalled();
});

test('the camera opens on return from the settings', async () => {
  services.capture.findMissingPermission.mockResolvedValueOnce('camera');
  await renderRecorder();
  await screen.findByText('Open settings');

  await changeAppState('active');

  expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});

test('start-up turns a recording without a row into a take', async () => {
  jest.useRealTimers();
  await services.files.writeBytes(`recordings/${projectId}/first/video.mp4`, new Uint8Array(1000));

  await renderApp(services);

  await waitForText('An unsaved recording is back as Take 1.');
  expect(await services.files.list('recordings')).toEqual([]);
});
