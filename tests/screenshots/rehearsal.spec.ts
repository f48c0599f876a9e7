import {
  finishUtterance,
  getFakeMicrophoneOptions,
  getUtteranceText,
  installVoices,
} from '@/tests/support/browser-audio';
import { captureScreen } from '@/tests/support/capture-screen';
import { expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

test.use({
  launchOptions: getFakeMicrophoneOptions((timeSec) => -42 + 26 * Math.sin(timeSec * 23) * Math.cos(timeSec * 3)),
});

const LONG_SIDES = `INT. HARBOR OFFICE - NIGHT

Rain on the skylight. The accountant feeds pages into a shredder.

DEPUTY HARBORMASTER OKONKWO
You're here late for someone who quit at lunch.

MAYA
(not turning around)
I like to leave a tidy desk. Eleven boats came in last month, and you paid duty on nine of them. (beat) I counted twice.

DISPATCHER (V.O.)
Gate four is open.

MAYA
Nobody else knows. Yet.`;

async function openRehearsal(page, projectId) {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Project', { projectId, screen: 'Rehearse' });
}

const closeSheet = (page) => page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();

test('rehearsal', async ({ page }) => {
  await installVoices(page);
  await openRehearsal(page, 'night-ferry');
  await page.getByRole('switch', { name: 'Advance when I stop speaking' }).click();
  await getButton(page, /^JONAH: I keep/).click();
  await expect.poll(() => getUtteranceText(page)).toContain('I keep');
  await captureScreen(page, 'rehearsal-partner');

  await finishUtterance(page);
  await expect(page.getByText('Listening')).toBeVisible();
  await captureScreen(page, 'rehearsal');

  await getButton(page, 'Silence settings').click();
  await captureScreen(page, 'rehearsal-silence');

  await closeSheet(page);
  await getButton(page, 'Jonah').click();
  await captureScreen(page, 'rehearsal-voice');

  await closeSheet(page);
  await getButton(page, 'Hide my lines').click();
  await captureScreen(page, 'rehearsal-hide');

  await page.getByRole('radio', { name: /^First letters only/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'rehearsal-initials');
});

test('rehearsal from pasted sides, without a voice', async ({ page }) => {
  await openRehearsal(page, 'spring-lookbook');
  await captureScreen(page, 'rehearsal-empty');

  await getButton(page, 'Paste sides').click();
  await page.getByLabel('Your scene').fill(LONG_SIDES);
  await captureScreen(page, 'rehearsal-paste');

  await getButton(page, 'Use these sides').click();
  await getButton(page, 'Choose your role').click();
  await captureScreen(page, 'rehearsal-role');

  await page.getByRole('radio', { name: /^Maya/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'rehearsal-no-voice');

  await page.evaluate(() => {
    const { services, userErrors } = window.sidelight;
    services.microphone.listen = () => Promise.reject(new userErrors.PermissionDeniedError('microphone'));
  });
  await page.getByRole('switch', { name: 'Advance when I stop speaking' }).click();
  await expect(page.getByText('Permission needed')).toBeVisible();
  await captureScreen(page, 'rehearsal-denied');
});

test('script editor', async ({ page }) => {
  await openRehearsal(page, 'night-ferry');
  await getButton(page, 'Edit script').click();
  await getButton(page, 'Options for line 4').click();
  await captureScreen(page, 'script-editor-menu');

  await getButton(page, 'Skip in rehearsal').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'script-editor');

  await getButton(page, /^JONAH: I keep/).click();
  await captureScreen(page, 'script-editor-line');

  await closeSheet(page);
  await getButton(page, 'Record this line').first().click();
  await getButton(page, 'Start recording').click();
  await captureScreen(page, 'script-editor-recording');
});
