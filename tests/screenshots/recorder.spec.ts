import { captureScreen } from '@/tests/support/capture-screen';
import { createPerformerCameraFixture } from '@/tests/support/fake-camera';
import { expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

const reframeToPortrait = (picture) => picture.resize(720, 820).extend({ top: 270, bottom: 190, extendWith: 'copy' });

test.use({ launchOptions: [createPerformerCameraFixture(reframeToPortrait), { scope: 'worker' }] });

async function openRecorder(page, params) {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Recorder', params);
  await expect(page.getByText('Light OK')).toBeVisible();
}

test('recorder with the coach', async ({ page }) => {
  await openRecorder(page, { projectId: 'oat-milk' });
  await captureScreen(page, 'recorder');

  await getButton(page, 'Mic check').click();
  await captureScreen(page, 'recorder-mic-check');
  await getButton(page, 'Check').click();
  await captureScreen(page, 'recorder-mic-check-running');
  await expect(page.getByText('Noise floor')).toBeVisible();
  await captureScreen(page, 'recorder-mic-check-result');
  await getButton(page, 'Done').click();

  await getButton(page, 'Recording options').click();
  await page.getByRole('switch', { name: 'Teleprompter' }).click();
  await page.getByRole('radio', { name: '4:5' }).click();
  await captureScreen(page, 'recorder-options');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'recorder-teleprompter');

  await getButton(page, 'Start recording').click();
  await captureScreen(page, 'recorder-countdown');
  await expect(page.getByRole('timer')).not.toContainText('0:00');
  await captureScreen(page, 'recorder-recording');
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Keep')).toBeVisible();
  await captureScreen(page, 'recorder-review');
});

test('recorder for a full-body slate in the wrong orientation', async ({ page }) => {
  await openRecorder(page, { projectId: 'night-ferry', kind: 'slate', framing: 'fullBody' });
  await captureScreen(page, 'recorder-slate');
});

test('recorder without the camera', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await page.evaluate(() => {
    window.sidelight.services.capture.findMissingPermission = async () => 'camera';
  });
  await openRoute(page, 'Recorder', { projectId: 'oat-milk' });
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'recorder-denied');
});
