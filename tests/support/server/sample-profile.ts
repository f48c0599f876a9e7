import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { TEST_PASSWORD } from '@/dev/server/test-logins';

import type { TestServer } from './index';
import { createPublicProfile, type TestModerator } from './profile';

export const SAMPLE_TEXT = {
  name: 'Ana Reyes',
  bio: 'Screen and stage actor based in Lisbon, trained at the Escola Superior de Teatro e Cinema.\n\nRecently Mara in Night Ferry, and the voice of the Winter Radio series. I’m drawn to quiet, stubborn characters.',
  skills: ['Stage combat', 'Portuguese', 'Spanish', 'Piano', 'Voice-over', 'Horse riding'],
};

const SAMPLE_PHOTOS = [
  ['scene-1', 1200, 1500],
  ['lookbook', 1200, 1500],
  ['vertical', 1000, 1500],
  ['scene-2', 1600, 900],
  ['slate', 1200, 1500],
  ['lookbook', 1600, 900],
] as const;

export const createSamplePhotos = () =>
  Promise.all(
    SAMPLE_PHOTOS.map(([name, width, height]) =>
      sharp(`dev/sample-data/media/${name}.jpg`).resize(width, height).toBuffer(),
    ),
  );

export async function createSampleProfile(server: TestServer, moderator: TestModerator) {
  return createPublicProfile(server, moderator, { ...SAMPLE_TEXT, photoFiles: await createSamplePhotos() });
}

export async function signInToQueue(page: Page, server: TestServer, email: string, password = TEST_PASSWORD) {
  await page.goto(`${server.url}/moderation`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Sign in' }).click()]);
}
