import { MIC_CHECK_DURATION_MS } from '@/lib/coach/mic-check';
import { SECOND_MS } from '@/shared/units';
import { captureScreen } from '@/tests/support/capture-screen';
import { createPerformerCameraFixture } from '@/tests/support/fake-camera';
import { expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

const reframeToPortrait = (picture) => picture.resize(720, 820).extend({ top: 270, bottom: 190, extendWith: 'copy' });

test.use({ launchOptions: [createPerformerCameraFixture(reframeToPortrait), { scope: 'worker' }] });

async function openRecorder(page, params) {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Recorder', params);
  await expect(page.getByLabel('Light OK')).toBeVisible();
}

/** Waits for the sheet to arrive, since a click on a control below the viewport would scroll the whole page. */
async function openSheet(page, buttonName: string) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
}

/** Drops every later timer of `delayMs`, so that the state it would end outlasts any number of variants. */
function disableTimers(page, delayMs: number) {
  return page.evaluate((disabledDelayMs) => {
    for (const name of ['setTimeout', 'setInterval']) {
      const startTimer = window[name];
      window[name] = (handler, delay, ...args) => (delay === disabledDelayMs ? 0 : startTimer(handler, delay, ...args));
    }
  }, delayMs);
}

test('recorder with the coach', async ({ page }) => {
  await openRecorder(page, { projectId: 'oat-milk' });
  await captureScreen(page, 'recorder');

  await getButton(page, 'Mic check').click();
  await captureScreen(page, 'recorder-mic-check');
  await getButton(page, 'Check').click();
  await expect(page.getByText('Noise floor')).toBeVisible();
  await captureScreen(page, 'recorder-mic-check-result');
  await getButton(page, 'Done').click();

  await openSheet(page, 'Recording options');
  await page.getByRole('switch', { name: 'Teleprompter' }).click();
  await page.getByRole('radio', { name: '4:5' }).click();
  await captureScreen(page, 'recorder-options');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'recorder-teleprompter');

  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toContainText('0:00');
  await captureScreen(page, 'recorder-recording');
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Keep')).toBeVisible();
  await captureScreen(page, 'recorder-review');
});

test('recorder during the mic check', async ({ page }) => {
  await openRecorder(page, { projectId: 'oat-milk' });
  await disableTimers(page, MIC_CHECK_DURATION_MS);
  await page.evaluate(() => {
    window.sidelight.services.microphone.listen = async (onChunk) => {
      onChunk({ samples: new Float32Array(1024).fill(0.01) });
      return () => {};
    };
  });
  await openSheet(page, 'Mic check');
  await getButton(page, 'Check').click();
  await captureScreen(page, 'recorder-mic-check-running');
});

test('recorder during the countdown', async ({ page }) => {
  await openRecorder(page, { projectId: 'oat-milk' });
  await disableTimers(page, SECOND_MS);
  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'recorder-countdown');
});

test('recorder while it saves', async ({ page }) => {
  await openRecorder(page, { projectId: 'oat-milk' });
  await page.evaluate(() => void (window.sidelight.services.mediaEngine.probe = () => new Promise(() => {})));
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toContainText('0:00');
  await getButton(page, 'Stop recording').click();
  await expect(page.getByText('Saving your take')).toBeVisible();
  await captureScreen(page, 'recorder-saving');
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

test('recorder when the camera fails', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError'));
    window.sidelight.services.capture.findMissingPermission = async () => null;
  });
  await openRoute(page, 'Recorder', { projectId: 'oat-milk' });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'recorder-camera-error');
});

test('recorder after an interruption and a failed save', async ({ page }) => {
  await openRecorder(page, { projectId: 'winter-radio' });
  await page.evaluate(() => {
    const { mediaEngine } = window.sidelight.services;
    const { probe } = mediaEngine;
    mediaEngine.probe = () => {
      mediaEngine.probe = probe;
      return Promise.reject(new Error('The engine stopped'));
    };
  });
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Skip and record').click();
  await expect(page.getByRole('timer')).toContainText(/0:0[1-9]/);
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'recorder-save-failed');

  await getButton(page, 'Try again').click();
  await expect(page.getByText(/Everything up to then is saved/)).toBeVisible();
  await captureScreen(page, 'recorder-interrupted');
});
