import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getRehearsalSettings, updateRehearsalSettings } from '@/db/rehearsals';
import { listScriptLines, replaceScriptLines } from '@/db/script-lines';
import { parseScript } from '@/lib/script/parse-script';
import { PermissionDeniedError } from '@/lib/user-error';
import { insertTestProject } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp } from '@/tests/support/render-app';

const SIDES = 'JONAH: (softly) You came?\nMARA: I had a ticket.\nJONAH: Stay.\nMARA: No.';
const projectId = 'night-ferry';

let services;
let dateSpy;

beforeEach(async () => {
  services = await createTestServices();
  insertTestProject(services.database, { id: projectId, role: 'Mara' });
  replaceScriptLines(services.database, projectId, parseScript(SIDES));
  jest.mocked(AppState.addEventListener).mockClear();
});

afterEach(() => dateSpy?.mockRestore());

async function openRehearsal(settings?) {
  if (settings) updateRehearsalSettings(services.database, projectId, settings);
  await renderApp(services, 'Project', { projectId, screen: 'Rehearse' });
}

const listSpokenTexts = () => services.speech.speak.mock.calls.map(([text]) => text);

async function startPartnerLine() {
  await pressControl('Play');
  await waitFor(() => expect(services.speech.speak).toHaveBeenCalled());
}

async function reachMyLine() {
  await startPartnerLine();
  dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await act(async () => services.speech.finishSpeaking());
}

async function emitSound(levelDb, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    await act(async () => {
      dateSpy.mockReturnValue(Date.now() + 100);
      services.microphone.emitLevel(levelDb);
    });
  }
}

const changeAppState = (status) =>
  act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') listener(status);
    }
  });

test('speaks the partner’s words without the direction', async () => {
  await openRehearsal();

  await startPartnerLine();

  expect(services.speech.speak.mock.calls).toEqual([['You came?', { voiceId: 'en-ava', rate: 1, pitch: 1 }]]);
});

test('1.5 s of silence after the partner’s line cues the next line', async () => {
  await openRehearsal({ isDetectorEnabled: true });
  await reachMyLine();

  await emitSound(-70, 1500);

  expect(listSpokenTexts()).toEqual(['You came?', 'Stay.']);
});

test('waits while the user speaks', async () => {
  await openRehearsal({ isDetectorEnabled: true });
  await reachMyLine();

  await emitSound(-20, 3000);

  expect(screen.getByText('MARA · Your line')).toBeOnTheScreen();
});

test('saves how long the user’s line took', async () => {
  await openRehearsal({ isDetectorEnabled: true });
  await reachMyLine();

  await emitSound(-20, 800);
  await emitSound(-70, 1200);

  expect(listScriptLines(services.database, projectId)[1].spokenDurationMs).toBe(800);
});

test('closes the microphone while the device speaks', async () => {
  await openRehearsal({ isDetectorEnabled: true });

  await startPartnerLine();

  expect(services.microphone.isListening()).toBe(false);
});

test('a call stops the voice and leaves the microphone closed', async () => {
  await openRehearsal({ isDetectorEnabled: true });
  await startPartnerLine();

  await changeAppState('inactive');

  expect(services.speech.stop).toHaveBeenCalled();
  expect(services.microphone.isListening()).toBe(false);
});

test('a call that leaves the app in front stops the voice', async () => {
  await openRehearsal();
  await startPartnerLine();

  await act(async () => services.audioOutput.emitInterruption());

  expect(services.speech.stop).toHaveBeenCalled();
});

test('a call that leaves the app in front closes the microphone', async () => {
  await openRehearsal({ isDetectorEnabled: true });
  await reachMyLine();

  await act(async () => services.audioOutput.emitInterruption());

  expect(services.microphone.isListening()).toBe(false);
});

test('Play reopens the microphone after a call', async () => {
  await openRehearsal({ isDetectorEnabled: true });
  await reachMyLine();
  await act(async () => services.audioOutput.emitInterruption());

  await pressControl('Play');

  expect(services.microphone.isListening()).toBe(true);
});

test('leaving the tab stops the voice and leaves the microphone closed', async () => {
  await openRehearsal({ isDetectorEnabled: true });
  await startPartnerLine();

  await pressControl('Brief', 'tab');

  expect(services.speech.stop).toHaveBeenCalled();
  expect(services.microphone.isListening()).toBe(false);
});

test('a denied microphone turns the detector off', async () => {
  services.microphone.listen.mockRejectedValue(new PermissionDeniedError('microphone'));
  await openRehearsal();

  await pressControl('Advance when I stop speaking', 'switch');

  await screen.findByText('Permission needed');
  await waitFor(() => expect(getRehearsalSettings(services.database, projectId).isDetectorEnabled).toBe(false));
});

test('a looping scene starts again after its last line', async () => {
  await openRehearsal({ isLooping: true });
  await pressControl('MARA: No.');

  await pressControl('Next');

  await waitFor(() => expect(listSpokenTexts()).toEqual(['You came?']));
});

test('a tap reveals the hidden current line', async () => {
  await openRehearsal({ hideMode: 'initials' });
  await pressControl('Next');
  await screen.findByText('I h·· a t·····.');

  await pressControl('MARA · Your line: Tap to reveal');

  expect(screen.getByText('I had a ticket.')).toBeOnTheScreen();
});

test('choosing a voice previews it', async () => {
  await openRehearsal();
  await pressControl('Jonah');

  await pressControl('Daniel, English (GB)', 'radio');

  expect(services.speech.speak).toHaveBeenCalledWith('You came?', { voiceId: 'en-daniel', rate: 1, pitch: 1 });
});

describe('with no voice installed', () => {
  beforeEach(() => services.speech.listVoices.mockResolvedValue([]));

  test('the prompt opens the system’s voice settings', async () => {
    await openRehearsal();

    await pressControl('Open voice settings');

    expect(services.speech.openVoiceSettings).toHaveBeenCalled();
  });

  test('Next and Back still move through the scene', async () => {
    await openRehearsal();
    await pressControl('Play');

    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Back one line');

    expect(screen.getByRole('button', { name: 'MARA · Your line: I had a ticket.' })).toBeOnTheScreen();
  });
});

test('saves a threshold step that has no sliding events, as a screen reader makes it', async () => {
  await openRehearsal({ isDetectorEnabled: true });

  await fireEvent(screen.getByLabelText('Silence threshold'), 'valueChange', -33);

  await waitFor(() => expect(getRehearsalSettings(services.database, projectId).silenceDb).toBe(-33));
});

test('a project without sides offers to import them', async () => {
  replaceScriptLines(services.database, projectId, []);
  await openRehearsal();

  await pressControl('Add a brief or sides');

  expect(await screen.findByRole('button', { name: 'Choose a PDF' })).toBeOnTheScreen();
});
