import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listScriptLines, replaceScriptLines } from '@/db/script-lines';
import { parseScript } from '@/lib/script/parse-script';
import { insertTestProject } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

const projectId = 'night-ferry';

let services;

beforeEach(async () => {
  services = await createTestServices();
  insertTestProject(services.database, { id: projectId, role: 'Mara' });
  replaceScriptLines(services.database, projectId, parseScript('JONAH: You came?\nMARA: I did.'));
  await renderApp(services, 'ScriptEditor', { projectId });
});

const listLines = () => listScriptLines(services.database, projectId);
const expectScript = (expectedLines) =>
  waitFor(() => expect(listLines().map((line) => `${line.speaker}: ${line.text}`)).toEqual(expectedLines));

async function chooseFirstLineAction(name) {
  await pressControl('Options for line 1');
  await pressControl(name);
}

async function recordPartnerLine() {
  await pressControl('Record this line');
  await pressControl('Start recording');
  await act(async () => services.microphone.emitLevel(-20, 500));
  await pressControl('Stop and save');
  await waitFor(() => expect(listLines()[0].recordingPath).not.toBeNull());
}

test('changes a line’s speaker and words', async () => {
  await pressControl('JONAH: You came?');

  await pressControl('MARA', 'radio');
  await typeText('Line', '(beat) You left?');
  await pressControl('Save');

  await expectScript(['MARA: You left?', 'MARA: I did.']);
});

test('adds a line below another', async () => {
  await chooseFirstLineAction('Add a line below');

  await typeText('Speaker', 'PURSER');
  await typeText('Line', 'Tickets.');
  await pressControl('Save');

  await expectScript(['JONAH: You came?', 'PURSER: Tickets.', 'MARA: I did.']);
});

test('moves a line down', async () => {
  await chooseFirstLineAction('Move down');

  await expectScript(['MARA: I did.', 'JONAH: You came?']);
});

test('skips a line', async () => {
  await chooseFirstLineAction('Skip in rehearsal');

  await waitFor(() => expect(listLines().map((line) => line.isSkipped)).toEqual([true, false]));
});

test('renaming a speaker to another’s name merges them', async () => {
  fireEvent.press(await screen.findByLabelText('JONAH'));

  await typeText('Speaker', 'mara');
  await pressControl('Save');
  await pressControl('Continue');

  await expectScript(['MARA: You came?', 'MARA: I did.']);
});

test('stores a recording of a partner’s line', async () => {
  await recordPartnerLine();

  expect(await services.files.list('projects')).toEqual([{ path: listLines()[0].recordingPath, sizeBytes: 16_044 }]);
});

test('a call closes the microphone during a recording', async () => {
  await pressControl('Record this line');
  await pressControl('Start recording');
  await waitFor(() => expect(services.microphone.isListening()).toBe(true));

  await act(async () => services.audioOutput.emitInterruption());

  await waitFor(() => expect(services.microphone.isListening()).toBe(false));
});

test('deleting a line removes its recording', async () => {
  await recordPartnerLine();
  await pressControl('Close');

  await chooseFirstLineAction('Delete');
  await pressControl('Delete');

  await expectScript(['MARA: I did.']);
  await waitFor(async () => expect(await services.files.list('projects')).toEqual([]));
});

test('pasted sides replace the script after confirmation', async () => {
  await pressControl('Paste sides');

  await typeText('Your scene', 'TOM: Tea?\nEDITH: No.');
  await pressControl('Replace script');
  await pressControl('Continue');

  await expectScript(['TOM: Tea?', 'EDITH: No.']);
});

test('pasted sides can follow the script', async () => {
  await pressControl('Paste sides');

  await typeText('Your scene', 'TOM: Tea?\nEDITH: No.');
  await pressControl('Add to the end');

  await expectScript(['JONAH: You came?', 'MARA: I did.', 'TOM: Tea?', 'EDITH: No.']);
});
