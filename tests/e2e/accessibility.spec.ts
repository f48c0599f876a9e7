import { listSeriousViolations } from '@/tests/support/accessibility';
import { openSampleDraft } from '@/tests/support/editor';
import { FAKE_DEVICE_LAUNCH_OPTIONS } from '@/tests/support/fake-camera';
import { expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

test.use({ launchOptions: FAKE_DEVICE_LAUNCH_OPTIONS });

const projectId = 'night-ferry';

/** Each route, and a button that is there once the screen has rendered its deferred content. */
const MAIN_SCREENS = [
  { route: 'Tabs', params: { screen: 'Projects' }, button: 'Options for Oat milk campaign' },
  { route: 'Tabs', params: { screen: 'AllExports' }, button: /^Share .*mp4/ },
  { route: 'Tabs', params: { screen: 'Share' }, button: 'Create account' },
  { route: 'Tabs', params: { screen: 'Settings' }, button: 'Privacy' },
  { route: 'Project', params: { projectId, screen: 'Brief' }, button: /^Deadline/ },
  { route: 'Project', params: { projectId, screen: 'Rehearse' }, button: 'Next' },
  { route: 'Project', params: { projectId, screen: 'Takes' }, button: /^Take 1,/ },
  { route: 'Project', params: { projectId, screen: 'Presentation' }, button: 'Casting card' },
  { route: 'BriefImport', params: {}, button: 'Choose a PDF' },
  { route: 'Export', params: { projectId }, button: /^Fit to/ },
  { route: 'RequirementCheck', params: { projectId: 'oat-milk' }, button: /^\d+:\d+ · / },
  { route: 'Recorder', params: { projectId }, button: 'Start recording' },
];

test('axe finds nothing serious on the main screens', async ({ page }) => {
  await openApp(page, { hasSampleData: true });

  for (const { route, params, button } of MAIN_SCREENS) {
    await openRoute(page, route, params);
    await expect(getButton(page, button).first()).toBeVisible();

    expect.soft(await listSeriousViolations(page), `${route} ${JSON.stringify(params)}`).toEqual([]);
  }
  await openSampleDraft(page, 'trim');
  await expect(page.getByRole('slider', { name: 'Start' })).toBeVisible();
  expect(await listSeriousViolations(page), 'Editor').toEqual([]);
});
