import { act, screen } from '@testing-library/react-native';

import { projects } from '@/db/schema';
import { PermissionDeniedError } from '@/lib/user-error';
import { createBriefFile, toRecognitionResult } from '@/tests/support/recognition';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await renderApp(services, 'BriefImport', {});
});

const listProjects = () => services.database.select().from(projects).all();

test('an empty paste gives a message and saves nothing', async () => {
  await pressControl('Paste text');
  await typeText('Original text', '  ');
  await pressControl('Continue');

  expect(screen.getByText('There is no text yet. Copy the brief, then paste it here.')).toBeOnTheScreen();
  expect(listProjects()).toEqual([]);
});

test('a denied camera gives a message with a way to the settings, and saves nothing', async () => {
  services.pickers.takePhoto.mockRejectedValue(new PermissionDeniedError('camera'));

  await pressControl('Take a photo');
  await pressControl('Open settings');

  expect(screen.getByText(/Sidelight needs the camera/)).toBeOnTheScreen();
  expect(services.system.openAppSettings).toHaveBeenCalled();
  expect(listProjects()).toEqual([]);
});

test('pasting works after photo access is denied', async () => {
  services.pickers.pickFromGallery.mockRejectedValue(new PermissionDeniedError('photos'));
  await pressControl('Choose photos');

  await pressControl('Paste text');
  await typeText('Original text', 'Maximum length: 90 seconds');
  await pressControl('Continue');

  expect(await screen.findByRole('button', { name: 'Max length, 1:30' })).toBeOnTheScreen();
});

test('reads photos in the order that the user arranges', async () => {
  services.pickers.pickFromGallery.mockResolvedValue([createBriefFile('second'), createBriefFile('first')]);
  services.textRecognizer.recognize.mockImplementation(async (uri) =>
    toRecognitionResult(`This is the ${uri.split('/').at(-1)} page`),
  );

  await pressControl('Choose photos');
  await pressControl('Move up');
  await pressControl('Read the brief');

  expect(await screen.findByText(/^This is the first page\sThis is the second page$/)).toBeOnTheScreen();
});

test('cancelling returns to the chosen pages', async () => {
  services.pickers.takePhoto.mockResolvedValue([createBriefFile('page.jpg')]);
  services.textRecognizer.recognize.mockReturnValue(new Promise(() => {}));
  await pressControl('Take a photo');
  await pressControl('Read the brief');
  await screen.findByText('Page 1 of 1');

  await pressControl('Cancel');

  expect(await screen.findByText('page.jpg')).toBeOnTheScreen();
});

test('text that another app shares opens in the review', async () => {
  const [listener] = services.incomingShares.subscribe.mock.lastCall;

  await act(async () => listener.onShare([{ type: 'text', text: 'Maximum length: 90 seconds' }]));

  expect(await screen.findByRole('button', { name: 'Max length, 1:30' })).toBeOnTheScreen();
});
