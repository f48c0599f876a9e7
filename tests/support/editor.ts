import type { Locator, Page } from '@playwright/test';

import { expect, getButton, openRoute } from './preview';

export const SAMPLE_CUES = [
  { startMs: 0, endMs: 1600, text: 'You kept the ticket.', lang: 'en' },
  { startMs: 1800, endMs: 4200, text: 'Then I found out where it goes.', lang: 'en' },
  { startMs: 4400, endMs: 5000, text: 'So go, before the last ferry leaves.', lang: 'en' },
];

/** Opens the draft of a sample scene (1280×720, 8 s) with `changes` applied to it, and returns its ID. */
export async function openSampleDraft(page: Page, tool: string, changes = {}): Promise<string> {
  const draftId = await page.evaluate((contentChanges) => {
    const { services, schema } = window.sidelight;
    const takes = services.database.select().from(schema.takes).all();
    const take = takes.find(({ projectId, kind }) => projectId === 'night-ferry' && kind === 'scene');
    const { contentJson } = services.database
      .select()
      .from(schema.drafts)
      .all()
      .find(({ takeId }) => takeId === take.id);
    const values = { takeId: take.id, contentJson: JSON.stringify({ ...JSON.parse(contentJson), ...contentChanges }) };
    return services.database.insert(schema.drafts).values(values).returning().get().id;
  }, changes);
  await openRoute(page, 'Editor', { draftId, tool });
  return draftId;
}

export const readDraftContent = (page: Page, draftId: string) =>
  page.evaluate((id) => {
    const { services, schema } = window.sidelight;
    const drafts = services.database.select().from(schema.drafts).all();
    return JSON.parse(drafts.find((draft) => draft.id === id).contentJson);
  }, draftId);

export const selectTool = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

/** Previews `ratio`, and waits until the subject has been tracked for it. */
export async function selectRatio(page: Page, ratio: string) {
  await page.getByRole('radio', { name: ratio }).click();
  await expect(page.getByText('Finding you in the picture')).toBeHidden({ timeout: 60_000 });
}

export async function addSubtitle(page: Page, text: string) {
  await getButton(page, 'Add subtitle').click();
  await page.getByRole('textbox', { name: 'Text' }).fill(text);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Drags from the point at `xFraction` of the width of `target`. */
export async function dragBy(target: Locator, { deltaX = 0, deltaY = 0, xFraction = 0.5 }) {
  const { mouse } = target.page();
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width * xFraction, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: 12 });
  await mouse.up();
}
