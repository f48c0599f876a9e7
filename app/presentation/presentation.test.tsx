import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PRESENTATION_PALETTES } from '@/constants/presentation-palettes';
import { insertAttachment, listAttachments } from '@/db/attachments';
import { findPresentation, listPresentations, updatePresentation } from '@/db/presentations';
import { insertProjectSnapshot, readProjectSnapshot } from '@/db/project-snapshot';
import { listChecklistItems, saveRequirements } from '@/db/requirements';
import { updateSettings, useSettings } from '@/hooks/use-settings';
import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';
import { UserError } from '@/lib/user-error';
import { insertTestExport } from '@/tests/support/export-records';
import { insertTestProject } from '@/tests/support/records';
import { confirmDialog, createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

import { createPresentation } from './presentation-storage';

let services;
let projectId;

beforeEach(async () => {
  services = await createTestServices();
  projectId = insertTestProject(services.database).id;
});

const insertPresentation = (template) =>
  createPresentation(services.database, { projectId, template, regionCode: 'ES' }).id;
const getPresentation = (id) => findPresentation(services.database, id);
const readText = async (path) => Buffer.from(await services.files.readBytes(services.files.getUri(path))).toString();

async function createPickedFile(name, content = name) {
  await services.files.writeBytes(`picked/${name}`, new TextEncoder().encode(content));
  return { uri: services.files.getUri(`picked/${name}`), name, sizeBytes: content.length, mimeType: null };
}

describe('details', () => {
  test('a new presentation takes the paper and units of the region', async () => {
    await renderApp(services, 'Project', { projectId, screen: 'Presentation' });

    await pressControl('Media kit');

    expect(listPresentations(services.database, projectId)).toMatchObject([
      { template: 'mediakit', paper: 'letter', units: 'imperial' },
    ]);
  });

  test('stores each edit at once', async () => {
    const presentationId = insertPresentation('cv');
    await renderApp(services, 'PresentationDetails', { presentationId });

    await pressControl('Add to Film');
    await typeText('Role', 'Mara');

    expect(getPresentation(presentationId).fields.film).toEqual([['', 'Mara', '']]);
  });

  test('shares the performer’s details between presentations and Settings', async () => {
    const [presentationId, otherId] = [insertPresentation('card'), insertPresentation('cv')];
    await renderApp(services, 'PresentationDetails', { presentationId });

    await typeText('Name', 'Ana Reyes');

    expect(getPresentation(otherId).fields.name).toBe('Ana Reyes');
    expect(useSettings.getState().performerName).toBe('Ana Reyes');
  });

  test('a new presentation starts with the details from Settings', async () => {
    await renderApp(services, 'PerformerDetails');

    await typeText('Agency', 'Harbour Artists');

    expect(getPresentation(insertPresentation('card')).fields.agency).toBe('Harbour Artists');
  });

  test('a new presentation starts with the credits of the previous one', async () => {
    await renderApp(services, 'PresentationDetails', { presentationId: insertPresentation('cv') });
    await pressControl('Add to Film');
    await typeText('Production', 'Salt');

    expect(getPresentation(insertPresentation('cv')).fields.film).toEqual([['Salt', '', '']]);
  });

  test('keeps the last valid measurement and shows an error', async () => {
    const presentationId = insertPresentation('card');
    await renderApp(services, 'PresentationDetails', { presentationId });
    await typeText('Height (cm)', '170');

    await typeText('Height (cm)', '170x');

    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(getPresentation(presentationId).fields.height).toBe(170);
  });
});

describe('photos', () => {
  let presentationId;
  const readPhotos = () => Promise.all(getPresentation(presentationId).photos.map(({ path }) => readText(path)));

  beforeEach(async () => {
    presentationId = insertPresentation('card');
    services.pickers.pickFromGallery.mockResolvedValue([await createPickedFile('a'), await createPickedFile('b')]);
    await renderApp(services, 'PresentationPhotos', { presentationId });
  });

  test('moves a photo up', async () => {
    await pressControl('Add photos');
    await screen.findByText('Photo 2');

    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Move up' })[1]));

    expect(await readPhotos()).toEqual(['b', 'a']);
  });

  test('stores a focal point, limited to the photo', async () => {
    await pressControl('Add photos');
    await pressControl(/^Main photo/);

    const area = screen.getByTestId('focal-point-area', { includeHiddenElements: true });
    act(() => area.props.onResponderMove({ nativeEvent: { locationX: -10, locationY: 75 } }));
    await pressControl('Save');

    expect(getPresentation(presentationId).photos[0]).toMatchObject({ focalX: 0, focalY: 0.25 });
  });

  test('adds the other photos when one is unreadable', async () => {
    services.photos.convertToJpeg.mockRejectedValueOnce(new UserError('common.error.photoUnreadable', { name: 'a' }));

    await pressControl('Add photos');

    await screen.findByText('“a” is not a photo that Sidelight can read.');
    expect(await readPhotos()).toEqual(['b']);
  });

  test('deleting the presentation deletes its photo files', async () => {
    await pressControl('Add photos');
    await screen.findByText('Photo 2');
    await renderApp(services, 'Project', { projectId, screen: 'Presentation' });

    await pressControl('Remove Casting card');
    await confirmDialog('Delete');

    await waitFor(async () => expect(await services.files.list('projects')).toEqual([]));
  });
});

test('the builder of a presentation without photos opens the gallery in one tap', async () => {
  const presentationId = insertPresentation('pet');
  services.pickers.pickFromGallery.mockResolvedValue([await createPickedFile('a')]);
  await renderApp(services, 'PresentationBuilder', { presentationId });

  await pressControl('Add photos');

  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});

test('the PDF of a presentation without photos holds no placeholder', async () => {
  await renderApp(services, 'PresentationBuilder', { presentationId: insertPresentation('card') });
  await screen.findByText('Example');
  await pressControl('Preview');

  await pressControl('Share');

  const [file] = services.sharing.shareFiles.mock.calls[0][0];
  expect(await readText(file.path)).not.toMatch(/<img|Profession/);
});

test('one tap applies a Casting DNA palette to the only presentation', async () => {
  const presentationId = insertPresentation('card');
  await renderApp(services, 'CastingDna', { projectId });
  await typeText('Style keywords', 'noir');
  await pressControl('Get ideas');
  const [button] = await screen.findAllByRole('button', { name: 'Use these colours' });

  await act(async () => fireEvent.press(button));

  expect(getPresentation(presentationId).palette).toEqual({
    paper: '#15171C',
    tint: '#2A2E37',
    accent: '#D9A441',
    ink: '#EDEAE2',
  });
});

describe('attachments', () => {
  const getItem = () => listChecklistItems(services.database, projectId)[0];

  async function attach(buttonName) {
    await renderApp(services, 'Project', { projectId, screen: 'Brief' });
    await pressControl('Attach to Headshot');
    await pressControl(buttonName);
  }

  async function shareVideo() {
    await screen.findByText('Sent with your videos');
    insertTestExport(services.database, projectId);
    await renderApp(services, 'RequirementCheck', { projectId });
    await pressControl(/^Share/);
    await waitFor(() => expect(services.sharing.shareFiles).toHaveBeenCalled());
    return services.sharing.shareFiles.mock.calls[0][0];
  }

  beforeEach(async () => {
    saveRequirements(services.database, projectId, EMPTY_REQUIREMENTS, [
      { id: 'new', label: 'Headshot', topic: 'headshot' },
    ]);
    services.pickers.pickFromGallery.mockResolvedValue([await createPickedFile('IMG_1.heic')]);
    await updateSettings({ performerName: 'Ana Reyes' });
  });

  test('a photo ticks its item', async () => {
    await attach('Attach a photo');

    await waitFor(() => expect(getItem().done).toBe(true));
  });

  test('removing the last attachment unticks its item', async () => {
    await attach('Attach a photo');

    await pressControl('Remove Ana_Reyes_Headshot.jpg');

    expect(getItem().done).toBe(false);
  });

  test('a photo is sent with the video as a named JPEG', async () => {
    await attach('Attach a photo');

    expect(await shareVideo()).toMatchObject([
      { name: 'Ana_Reyes.mp4' },
      { name: 'Ana_Reyes_Headshot.jpg', mimeType: 'image/jpeg' },
    ]);
  });

  test('a presentation is sent with the edits made after it was attached', async () => {
    const presentationId = insertPresentation('cv');
    await attach(/^Visual CV/);
    await screen.findByText('Sent with your videos');
    updatePresentation(services.database, presentationId, { palette: PRESENTATION_PALETTES.midnight });

    const [, attachment] = await shareVideo();

    expect(await readText(attachment.path)).toContain('--paper: #10141D');
  });

  test('an attachment counts towards the email size hint', async () => {
    const values = { projectId, checklistItemId: getItem().id, path: 'cv.pdf', sizeBytes: 6_000_000 };
    insertAttachment(services.database, { ...values, kind: 'pdf' });
    insertTestExport(services.database, projectId, { sizeBytes: 15_000_000 });

    await renderApp(services, 'RequirementCheck', { projectId });

    expect(await screen.findByText(/Too large for most email/)).toBeOnTheScreen();
  });

  test('refuses a file that is not a PDF', async () => {
    services.pickers.pickDocuments.mockResolvedValue([await createPickedFile('cv.pdf', 'plain text')]);

    await attach('Attach a PDF');

    expect(await screen.findByText('“cv.pdf” is not a PDF of up to 25 MB.')).toBeOnTheScreen();
  });

  test('an attachment survives an edit of its item', async () => {
    await attach('Attach a photo');
    await screen.findByText('Sent with your videos');

    saveRequirements(services.database, projectId, EMPTY_REQUIREMENTS, [{ ...getItem(), label: 'Portrait' }]);

    expect(listAttachments(services.database, projectId)).toMatchObject([{ label: 'Portrait' }]);
  });

  test('a restored attachment refers to the restored presentation', async () => {
    insertPresentation('cv');
    await attach(/^Visual CV/);
    await screen.findByText('Sent with your videos');

    insertProjectSnapshot(services.database, readProjectSnapshot(services.database, projectId, []).tables, 'copy');

    const [presentation] = listPresentations(services.database, 'copy');
    expect(listAttachments(services.database, 'copy')).toMatchObject([{ presentationId: presentation.id }]);
  });
});
