import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { getChromiumLaunchOptions } from '@/dev/chromium';

const FAKE_DEVICE_ARGUMENTS = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

/** Launch options for Chromium's fake microphone and its test-pattern camera. */
export const FAKE_DEVICE_LAUNCH_OPTIONS = getChromiumLaunchOptions(FAKE_DEVICE_ARGUMENTS);

/** Returns a `launchOptions` fixture whose fake camera shows the sample picture `fileName` with `margins` added. */
export function createPictureCameraFixture(fileName: string, margins = {}) {
  // Playwright requires a fixture's first parameter to be a destructuring pattern.
  return async ({}, use) => {
    const videoPath = path.join(mkdtempSync(path.join(tmpdir(), 'sidelight-camera-')), 'camera.mjpeg');
    await sharp(path.join('dev/sample-data/media', fileName))
      .extend({ left: 0, ...margins, extendWith: 'copy' })
      .jpeg({ quality: 95 })
      .toFile(videoPath);
    await use(getChromiumLaunchOptions([...FAKE_DEVICE_ARGUMENTS, `--use-file-for-fake-video-capture=${videoPath}`]));
  };
}
