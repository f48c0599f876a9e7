import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Returns the impact and a one-line description of each element that has an axe finding. */
async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, impact, nodes }) =>
    nodes.map(({ html, any }) => ({
      impact,
      description: `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${any[0]?.message ?? ''}`,
    })),
  );
}

/** For the preview, where the milder findings concern HTML landmarks and heading levels, which a phone lacks. */
export async function listSeriousViolations(page: Page) {
  return (await listViolations(page)).filter(({ impact }) => impact === 'serious' || impact === 'critical');
}

/** For the server's web pages, which must have no finding of any impact. */
export async function expectAccessible(page: Page) {
  expect(await listViolations(page)).toEqual([]);
}
