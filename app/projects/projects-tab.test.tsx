import { screen, waitFor } from '@testing-library/react-native';

import { findProject } from '@/db/projects';
import { projects } from '@/db/schema';
import { insertTestProject, insertTestRequirements, insertTestTake } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function chooseMenuAction(name) {
  await pressControl('Options for Night Ferry');
  await pressControl(name);
}

test('the empty state offers to import a brief', async () => {
  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Import a brief' })).toBeOnTheScreen();
});

test('creates a project without a brief', async () => {
  await renderApp(services);

  await pressControl('Start without one');
  await typeText('Project title', '  Night Ferry ');
  await pressControl('Create project');

  await screen.findByText('No takes yet');
  expect(services.database.select().from(projects).all()).toMatchObject([{ title: 'Night Ferry' }]);
});

test('shows a change that was saved while another screen covered the list', async () => {
  insertTestProject(services.database);
  await renderApp(services);
  await pressControl(/^Night Ferry/);
  await chooseMenuAction('Rename');
  await typeText('Project title', 'Day Ferry');
  await pressControl('Save');

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^Day Ferry/ })).toBeOnTheScreen();
});

test('shows a past deadline as overdue', async () => {
  const deadline = { date: '2025-06-01', time: null, utcOffsetMinutes: null };
  insertTestRequirements(services.database, insertTestProject(services.database).id, { deadline });

  await renderApp(services);

  expect(await screen.findByText('Overdue · Sun, Jun 1, 2025')).toBeOnTheScreen();
});

test('renames a project', async () => {
  insertTestProject(services.database);
  await renderApp(services);

  await chooseMenuAction('Rename');
  await typeText('Project title', 'Day Ferry');
  await pressControl('Save');

  expect(await screen.findByText('Day Ferry')).toBeOnTheScreen();
});

test('an archived project moves to the Archived filter', async () => {
  insertTestProject(services.database);
  await renderApp(services);

  await chooseMenuAction('Archive');
  await screen.findByText('No projects here');
  await pressControl('Archived', 'radio');

  expect(await screen.findByText('Night Ferry')).toBeOnTheScreen();
});

test('Undo unarchives the project', async () => {
  insertTestProject(services.database);
  await renderApp(services);
  await chooseMenuAction('Archive');
  await screen.findByText('No projects here');

  await pressControl('Undo');

  expect(await screen.findByText('Night Ferry')).toBeOnTheScreen();
});

test('deleting a project removes its files', async () => {
  const take = insertTestTake(services.database, insertTestProject(services.database).id);
  await services.files.writeBytes(take.filePath, new Uint8Array(8));
  await renderApp(services);

  await chooseMenuAction('Delete');
  await pressControl('Delete');

  await screen.findByText('From brief to finished tape');
  await waitFor(async () => expect(await services.files.list('projects')).toEqual([]));
});

test('cancelling the confirmation keeps the project', async () => {
  const project = insertTestProject(services.database);
  await renderApp(services);

  await chooseMenuAction('Delete');
  await pressControl('Cancel');

  expect(findProject(services.database, project.id)).not.toBeNull();
});
