import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { getChromiumLaunchOptions } from '@/dev/chromium';

const FAKE_DEVICE_ARGUMENTS = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

/** Launch options for Chromium's fake microphone and its test-pattern camera. */
export const FAKE_DEVICE_LAUNCH_OPTIONS = getChromiumLaunchOptions(FAKE_DEVICE_ARGUMENTS);

/** Returns a `launchOptions` fixture whose fake camera shows the sample performer, after `reframe`. */
export function createPerformerCameraFixture(reframe = (picture: Sharp) => picture) {
  return async ({ browserName }, use) => {
    const videoPath = path.join(mkdtempSync(path.join(tmpdir(), 'sidelight-camera-')), `${browserName}.mjpeg`);
    await reframe(sharp('dev/sample-data/media/scene-1.jpg')).jpeg({ quality: 95 }).toFile(videoPath);
    await use(getChromiumLaunchOptions([...FAKE_DEVICE_ARGUMENTS, `--use-file-for-fake-video-capture=${videoPath}`]));
  };
}
