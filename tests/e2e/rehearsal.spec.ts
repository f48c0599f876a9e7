import {
  finishUtterance,
  getFakeMicrophoneOptions,
  getUtteranceText,
  installVoices,
} from '@/tests/support/browser-audio';
import { expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

const ROOM_NOISE_DB = -55;

test.use({
  launchOptions: getFakeMicrophoneOptions(() => ROOM_NOISE_DB),
  permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
});

const SIDES = 'A: Is this seat taken?\nB: It is now.\nA: Then I will stand.\nB: Suit yourself.';

async function openRehearsal(page, sides = SIDES) {
  await installVoices(page);
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Project', { projectId: 'spring-lookbook', screen: 'Rehearse' });
  await getButton(page, 'Paste sides').click();
  await page.evaluate((text) => navigator.clipboard.writeText(text), sides);
  await getButton(page, 'Paste from clipboard').click();
  await getButton(page, 'Use these sides').click();
  await getButton(page, 'Choose your role').click();
  await page.getByRole('radio', { name: /^B,/ }).click();
}

const getDetectorSwitch = (page) => page.getByRole('switch', { name: 'Advance when I stop speaking' });

test('acceptance 3: silence after the partner’s line cues the next line', async ({ page }) => {
  await openRehearsal(page);
  await getDetectorSwitch(page).click();
  await getButton(page, 'Play').click();
  await expect.poll(() => getUtteranceText(page)).toBe('Is this seat taken?');

  await finishUtterance(page);

  await expect.poll(() => getUtteranceText(page)).toBe('Then I will stand.');
});

test('calibration sets the threshold just above the room’s noise', async ({ page }) => {
  await openRehearsal(page);
  await getDetectorSwitch(page).click();
  await getButton(page, 'Silence settings').click();

  await getButton(page, 'Set from room noise').click();

  await expect(page.getByRole('dialog').getByRole('slider', { name: 'Silence threshold' })).toHaveAttribute(
    'aria-valuenow',
    '-47',
  );
});

test('a recorded line plays instead of the voice, then cues the next line', async ({ page }) => {
  await openRehearsal(page);
  await getButton(page, 'Edit script').click();
  await getButton(page, 'Record this line').first().click();
  await page.evaluate(() => {
    const { microphone } = window.sidelight.services;
    const { listen } = microphone;
    let chunkCount = 0;
    microphone.listen = (onChunk) =>
      listen((chunk) => {
        onChunk(chunk);
        document.body.dataset.hasSound = String(++chunkCount >= 8);
      });
  });
  await getButton(page, 'Start recording').click();
  await expect(page.locator('body')).toHaveAttribute('data-has-sound', 'true');
  await getButton(page, 'Stop and save').click();
  await expect(page.getByText('Recorded', { exact: true })).toBeVisible();
  await page.evaluate(() => window.sidelight.navigationRef.goBack());
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Play').click();

  await expect(getButton(page, 'B · Your line: It is now.')).toBeVisible();
});

test('a 2,000-line script mounts only the lines near the screen', async ({ page }) => {
  const sides = Array.from({ length: 2000 }, (_, index) => `${index % 2 ? 'B' : 'A'}: This is speech ${index + 1}.`);

  await openRehearsal(page, sides.join('\n'));

  await expect(getButton(page, 'A: This is speech 1.')).toBeVisible();
  expect(await page.getByText('This is speech').count()).toBeLessThan(60);
});
