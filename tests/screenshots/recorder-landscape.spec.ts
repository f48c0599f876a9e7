import { captureScreen } from '@/tests/support/capture-screen';
import { createPerformerCameraFixture } from '@/tests/support/fake-camera';
import { expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

test.use({
  viewport: { width: 844, height: 390 },
  launchOptions: [createPerformerCameraFixture(), { scope: 'worker' }],
});

test('recorder in landscape', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0, left: 47, right: 47, bottom: 21 } });
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Recorder', { projectId: 'night-ferry' });
  await expect(page.getByText('Light OK')).toBeVisible();
  await captureScreen(page, 'recorder-landscape');

  await getButton(page, 'Recording options').click();
  await page.getByRole('switch', { name: 'Teleprompter' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'recorder-landscape-teleprompter');
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toContainText('0:00');
  await captureScreen(page, 'recorder-landscape-recording');
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Keep')).toBeVisible();
  await captureScreen(page, 'recorder-landscape-review');
});
