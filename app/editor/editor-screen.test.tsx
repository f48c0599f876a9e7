import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { findDraft, insertDraft, saveDraft } from '@/db/drafts';
import { drafts } from '@/db/schema';
import { createDraftContent } from '@/lib/draft/draft';
import { CancelledError } from '@/lib/user-error';
import { insertTestProject, insertTestRequirements, insertTestTake } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

import { useModelStore } from './models/model-store';

const CUE = { startMs: 0, endMs: 3000, text: 'You kept it. So go.', lang: 'en' };
const NUDGE_LABEL = 'Start: one frame later';

let services;
let draftId;

const setWindowSize = (width: number, height: number) =>
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

beforeEach(async () => {
  setWindowSize(390, 844);
  useModelStore.setState(useModelStore.getInitialState());
  services = await createTestServices();
  const take = insertTestTake(services.database, insertTestProject(services.database).id);
  draftId = insertDraft(services.database, take, { ...createDraftContent(10_000), subtitles: [CUE] });
});
afterEach(() => jest.useRealTimers());

const renderEditor = (tool = 'trim') => renderApp(services, 'Editor', { draftId, tool });
const readContent = () => findDraft(services.database, draftId).content;

async function leaveAndReadContent() {
  await pressControl('Back');
  return readContent();
}

function emitAppState(status: string) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([eventName, listener]) => eventName === 'change' && listener(status as never)));
}

test('opens on the ratio that the brief asks for', async () => {
  const { projectId } = findDraft(services.database, draftId).take;
  insertTestRequirements(services.database, projectId, { ratios: ['4:5'] });

  await renderEditor();

  expect(await screen.findByRole('radio', { name: '4:5', checked: true })).toBeOnTheScreen();
});

test('a short window changes the ratio in a sheet', async () => {
  setWindowSize(320, 640);
  await renderEditor();

  await pressControl(/^Version: /);
  await pressControl('4:5', 'radio');

  expect(await screen.findByRole('button', { name: 'Version: 4:5' })).toBeOnTheScreen();
});

test('End here at the first frame leaves the take whole', async () => {
  await renderEditor();

  await pressControl('End here');

  expect((await leaveAndReadContent()).trimOutMs).toBe(10_000);
});

describe('saving', () => {
  test('saves on leaving', async () => {
    await renderEditor();
    await pressControl(NUDGE_LABEL);

    expect((await leaveAndReadContent()).trimInMs).toBe(34);
  });

  test('saves every 10 s', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    await renderEditor();
    await pressControl(NUDGE_LABEL);
    expect(readContent().trimInMs).toBe(0);

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(readContent().trimInMs).toBe(34);
  });

  test('saves when the app goes to the background', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await renderEditor();
    await pressControl(NUDGE_LABEL);

    await emitAppState('background');

    expect(readContent().trimInMs).toBe(34);
  });

  test('shows what the Export screen changed on returning from it', async () => {
    const { navigationRef } = await renderEditor();
    await pressControl('Export');
    saveDraft(services.database, draftId, { ...readContent(), trimInMs: 2500 });

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('0:02.50')).toBeOnTheScreen();
  });

  test('stays open and says so when the save before Export fails', async () => {
    const { navigationRef } = await renderEditor();
    await pressControl(NUDGE_LABEL);
    jest.spyOn(services.database, 'update').mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });

    await pressControl('Export');

    expect(screen.getByText('Your latest changes are not saved yet.')).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe('Editor');
  });
});

describe('a corrupt draft', () => {
  beforeEach(() => {
    saveDraft(services.database, draftId, createDraftContent(10_000));
    services.database.update(drafts).set({ contentJson: '{"trimInMs":' }).run();
  });

  test('is marked', async () => {
    await renderEditor();

    await waitFor(() => expect(services.database.select().from(drafts).get().corrupt).toBe(true));
  });

  test('opens with its last good autosave', async () => {
    await renderEditor();

    await pressControl('Restore last autosave');

    expect(await screen.findByRole('tab', { name: 'Trim' })).toBeOnTheScreen();
    expect(readContent().subtitles).toEqual([CUE]);
  });
});

describe('subtitles', () => {
  test('adds a cue after the one at the playhead', async () => {
    await renderEditor('subtitles');

    await pressControl('Add subtitle');
    await typeText('Text', 'Now.');
    await pressControl('Save');

    expect((await leaveAndReadContent()).subtitles).toEqual([
      CUE,
      { ...CUE, startMs: 3000, endMs: 5000, text: 'Now.' },
    ]);
  });

  test('From script offers to paste a missing script', async () => {
    const { navigationRef } = await renderEditor('subtitles');
    await pressControl('Delete');

    await pressControl('From script');
    await pressControl('Paste sides');

    expect(navigationRef.getCurrentRoute().name).toBe('PasteSides');
  });

  test('undoes a deletion', async () => {
    await renderEditor('subtitles');

    await pressControl('Delete');
    await pressControl('Undo');

    expect((await leaveAndReadContent()).subtitles).toEqual([CUE]);
  });
});

describe('language models', () => {
  test('transcribes the speech once the model has been downloaded', async () => {
    const tone = Int16Array.from({ length: 160_000 }, (_, index) => (index >= 16_000 && index < 48_000 ? 8000 : 0));
    services.mediaEngine.extractAudio.mockResolvedValueOnce(tone);
    await renderEditor('subtitles');
    await pressControl('Delete');

    await pressControl('Transcribe, Download model');
    await pressControl('Download');
    await screen.findByText('Ready');
    await pressControl('Close');
    await pressControl('Transcribe');

    await screen.findByRole('button', { name: 'Split', disabled: false });
    expect((await leaveAndReadContent()).subtitles).toEqual([{ ...CUE, startMs: 1000, text: 'You kept the ticket.' }]);
  });

  test('a translation becomes a second track', async () => {
    useModelStore.setState({ translate: { es: 'ready' } });
    await renderEditor('translate');

    await pressControl('Translate');

    await screen.findByRole('radio', { name: 'Español' });
    expect((await leaveAndReadContent()).subtitles).toEqual([
      CUE,
      { ...CUE, text: 'es: You kept it. So go.', lang: 'es' },
    ]);
  });

  test('a model whose translation fails is offered for download again', async () => {
    useModelStore.setState({ translate: { es: 'ready' } });
    services.translator.translate.mockRejectedValue(new Error('The model is not installed'));
    await renderEditor('translate');

    await pressControl('Translate');

    expect(await screen.findByRole('button', { name: 'Translate, Download model' })).toBeOnTheScreen();
  });

  test.each([
    ['ready after one successful translation', () => {}, 'Ready'],
    [
      'failed if that translation fails',
      () => services.translator.translate.mockRejectedValue(new Error()),
      'Download failed',
    ],
    [
      'downloading until it ends',
      () => services.translator.translate.mockReturnValue(new Promise(() => {})),
      'Downloading',
    ],
  ])('a translation model is %s', async (_description, arrange, expected) => {
    arrange();
    await renderEditor('translate');

    await pressControl('Translate, Download model');
    await pressControl('Download');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a download that the user declines in the system’s prompt stays absent', async () => {
    services.translator.prepare.mockRejectedValue(new CancelledError());
    await renderApp(services, 'LanguageModels');
    await pressControl('Translation', 'radio');

    await pressControl(/^Deutsch/);
    await pressControl('Download');

    expect(useModelStore.getState().translate).toEqual({});
    expect(services.translator.translate).not.toHaveBeenCalled();
  });

  test('rereads the system’s models on returning to the app', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await renderApp(services, 'LanguageModels');
    await screen.findByText('Deutsch');
    services.transcriber.listModels.mockResolvedValue([{ lang: 'de', isInstalled: true }]);

    await emitAppState('active');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  test('tells a phone without on-device recognition so', async () => {
    services.transcriber.listModels.mockResolvedValue([]);

    await renderApp(services, 'LanguageModels');

    expect(await screen.findByText('Not available on this phone')).toBeOnTheScreen();
  });
});
