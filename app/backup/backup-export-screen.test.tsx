import { screen, waitFor } from '@testing-library/react-native';

import { insertTestProject } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

async function createBackup() {
  const services = await createTestServices();
  await renderApp(services, 'BackupExport', { projectId: insertTestProject(services.database).id });
  await screen.findByText(/One encrypted file/);
  await typeText('Password', 'rehearse42');
  await typeText('Repeat password', 'rehearse42');
  await pressControl('Create backup');
  await screen.findByText('Your backup is ready');
}

test('asks before it discards a backup that was not saved', async () => {
  await createBackup();

  await pressControl('Back');

  expect(await screen.findByText('Leave without saving the backup?')).toBeOnTheScreen();
});

test('leaves at once after the backup is saved', async () => {
  await createBackup();
  await pressControl('Save to a folder');
  await screen.findByText('Backup saved');

  await pressControl('Back');

  await waitFor(() => expect(screen.queryByText('Your backup is ready')).toBeNull());
});
