import type { Page } from '@playwright/test';

import { SEED_PIN } from '@/dev/server/seed';

export async function submitPin(page: Page, pin = SEED_PIN) {
  await page.getByLabel('PIN').fill(pin);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Open room' }).click()]);
}

export async function openRoomPage(page: Page, link: string) {
  await page.goto(link);
  await submitPin(page);
}

export async function seekVideo(page: Page, timeSec: number) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState);
  await page.locator('video').evaluate((video: HTMLVideoElement, currentTime) => {
    video.currentTime = currentTime;
    return new Promise((resolve) => video.addEventListener('seeked', () => resolve(null)));
  }, timeSec);
}
