import { act, screen, waitFor } from '@testing-library/react-native';

import { appendBriefText, updateReviewValues } from '@/db/briefs';
import { PermissionDeniedError } from '@/lib/user-error';
import { insertTestProject } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

let services;

beforeEach(async () => {
  services = await createTestServices();
  const projectId = insertTestProject(services.database).id;
  const deadline = { date: '2099-01-15', time: '17:00', utcOffsetMinutes: null };
  appendBriefText(services.database, projectId, 'text', 'Maximum length: 90 seconds.');
  updateReviewValues(services.database, projectId, { deadline, maxDurationSec: 120 });
  await renderApp(services, 'Project', { projectId });
});

const getReminderDates = () => services.reminders.replaceAll.mock.lastCall[0].map(({ date }) => date);

test('the duration item follows an edit of the length', async () => {
  await pressControl('Max length, 2:00');
  await typeText('Minutes', '3');
  await pressControl('Done');

  expect(await screen.findByRole('checkbox', { name: 'Length up to 3:00' })).toBeOnTheScreen();
});

test('the original text shows the confirmed value beside its source', async () => {
  await pressControl('Read all');

  expect(await screen.findByRole('img', { name: 'Max length, 2:00' })).toBeOnTheScreen();
});

test('closing an editor asks before it discards typed text', async () => {
  await pressControl('Max length, 2:00');
  await typeText('Minutes', '3');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('refuses a minimum length above the maximum', async () => {
  await pressControl('Add a detail');
  await pressControl('Min length');
  await typeText('Minutes', '5');
  await pressControl('Done');

  expect(screen.getByText('The minimum can’t be longer than the maximum.')).toBeOnTheScreen();
});

test('the reminder follows an edit of the deadline', async () => {
  await pressControl(/^Remind me/, 'switch');

  await pressControl(/^Deadline/);
  const [datePicker] = services.DateTimePicker.mock.calls.findLast(([props]) => props.mode === 'date');
  await act(async () => datePicker.onChange(new Date('2099-01-20T12:00')));
  await pressControl('Done');

  await waitFor(() => expect(getReminderDates()).toEqual([new Date('2099-01-19T17:00'), new Date('2099-01-20T14:00')]));
});

test('the reminder stays off when notifications are denied', async () => {
  services.reminders.requestPermission.mockRejectedValue(new PermissionDeniedError('notifications'));

  await pressControl(/^Remind me/, 'switch');

  expect(await screen.findByText(/Sidelight needs notifications/)).toBeOnTheScreen();
  expect(getReminderDates()).toEqual([]);
});
