import { screen } from '@testing-library/react-native';

import { listDnaIdeas } from '@/db/dna-ideas';
import { RefusalError } from '@/services/cloud/api-errors';
import { insertTestProject, insertTestRequirements } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

let services;
let projectId;

beforeEach(async () => {
  services = await createTestServices();
  projectId = insertTestProject(services.database).id;
  insertTestRequirements(services.database, projectId, {
    framing: 'closeUp',
    ratios: ['9:16'],
    submitTo: 'a@example.com',
  });
  await renderApp(services, 'CastingDna', { projectId });
});

async function requestIdeas(keywords) {
  await typeText('Style keywords', keywords);
  await pressControl('Get ideas');
}

test('shows what will be sent', async () => {
  await typeText('Style keywords', 'noir');

  expect(screen.getByText('noir · Close-up · 9:16')).toBeOnTheScreen();
});

test('sends only the keywords, the framing and the ratios', async () => {
  const sendJson = jest.spyOn(services.fakeServer, 'sendJson');

  await requestIdeas('noir');

  await screen.findByText('After dark');
  expect(JSON.parse(sendJson.mock.calls[0][0].body)).toEqual({
    keywords: 'noir',
    requirements: { framing: 'closeUp', ratios: ['9:16'] },
  });
});

test('a pinned idea stays after new ideas arrive', async () => {
  await requestIdeas('noir');
  await pressControl('Keep After dark when asking again', 'checkbox');

  await requestIdeas('sitcom');

  await screen.findByText('Bright and quick');
  expect(listDnaIdeas(services.database, projectId).map(({ title }) => title)).toEqual([
    'Bright and quick',
    'Deadpan',
    'Cast of one',
    'After dark',
  ]);
});

test('says that the ideas for unknown keywords are general', async () => {
  await requestIdeas('quokka');

  expect(await screen.findByText(/these ideas are general/)).toBeOnTheScreen();
});

test('shows the offline message without a connection', async () => {
  services.fakeServer.isOnline = false;

  await requestIdeas('noir');

  expect(await screen.findByText('Offline, try again')).toBeOnTheScreen();
});

test('shows the offline message after a refusal', async () => {
  services.fakeServer.handlers.suggestIdeas = () =>
    Promise.reject(new RefusalError({ code: 'rate_limited', retryAfterSec: 60 }));

  await requestIdeas('noir');

  expect(await screen.findByText('Offline, try again')).toBeOnTheScreen();
});
