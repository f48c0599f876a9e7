import { CancelledError } from '@/lib/user-error';
import { createBriefFile, toRecognitionResult } from '@/tests/support/recognition';

import { readBrief } from './read-brief';

const TYPED_PAGE = 'Please tape the attached scene against a plain wall and send it to us before the end of the week.';
const JAPANESE_PAGE = '動画は1月15日までに送ってください。締切厳守でお願いします。';

const createPhoto = (name) => ({ type: 'image', file: createBriefFile(name) });
const createPdf = (sizeBytes?) => ({ type: 'pdf', file: createBriefFile('brief.pdf', sizeBytes) });

const createDocument = (pageTexts) => ({
  pageCount: pageTexts.length,
  readPageText: async (pageIndex) => pageTexts[pageIndex],
  renderPage: async (pageIndex) => `page-${pageIndex}`,
  close: jest.fn(),
});

/** `images` maps an image's name to the text that each model finds in it. */
function createOptions({ images = {}, document = createDocument([]), ...overrides } = {}) {
  return {
    pdfReader: { open: async () => document },
    textRecognizer: { recognize: jest.fn(async (uri, system) => toRecognitionResult(images[uri]?.[system])) },
    withUprightPhoto: (photo, read) => read(photo.name),
    requestPassword: jest.fn(),
    onProgress: jest.fn(),
    ...overrides,
  };
}

test('joins photos in the given order', async () => {
  const images = { first: { latin: 'This is the first page' }, second: { latin: 'This is the second page' } };

  const brief = await readBrief([createPhoto('second'), createPhoto('first')], createOptions({ images }));

  expect(brief.text).toBe('This is the second page\n\nThis is the first page');
});

test('chooses the Japanese model over the Chinese one for a Japanese page', async () => {
  const images = { page: { chinese: '動画1月15日送締切厳守願', japanese: JAPANESE_PAGE } };

  expect((await readBrief([createPhoto('page')], createOptions({ images }))).text).toBe(JAPANESE_PAGE);
});

test('keeps the Korean text of a page that is partly English', async () => {
  const korean = 'Casting call for the feature film\n영상은 1월 15일까지 보내 주세요.';
  const images = { page: { latin: 'Casting call for the feature film', korean } };

  expect((await readBrief([createPhoto('page')], createOptions({ images }))).text).toBe(korean);
});

test('runs one model on a full page in the previous page’s writing system', async () => {
  const options = createOptions({ images: { page: { latin: `${TYPED_PAGE}\n`.repeat(4) } } });

  await readBrief([createPhoto('page'), createPhoto('page')], options);

  expect(options.textRecognizer.recognize).toHaveBeenCalledTimes(6);
});

test('recognises a scanned page whose text layer holds only a watermark', async () => {
  const document = createDocument(['CONFIDENTIAL']);
  const images = { 'page-0': { latin: TYPED_PAGE } };

  expect((await readBrief([createPdf()], createOptions({ document, images }))).text).toBe(TYPED_PAGE);
});

test('counts the pages that give no text', async () => {
  const brief = await readBrief([createPdf()], createOptions({ document: createDocument([TYPED_PAGE, '']) }));

  expect(brief.skippedPageCount).toBe(1);
});

test('reports progress across all sources', async () => {
  const options = createOptions({ document: createDocument([TYPED_PAGE]) });

  await readBrief([createPdf(), createPhoto('page')], options);

  expect(options.onProgress.mock.calls).toEqual([[{ pageIndex: 0, pageCount: 2 }], [{ pageIndex: 1, pageCount: 2 }]]);
});

test('closes the PDF when the reading is cancelled', async () => {
  const controller = new AbortController();
  const document = createDocument([TYPED_PAGE, TYPED_PAGE]);
  const options = createOptions({ document, signal: controller.signal, onProgress: () => controller.abort() });

  await expect(readBrief([createPdf()], options)).rejects.toThrow(CancelledError);
  expect(document.close).toHaveBeenCalled();
});

test('accepts a PDF at exactly the size and page limits', async () => {
  const options = createOptions({ document: createDocument(Array(200).fill(TYPED_PAGE)) });

  await expect(readBrief([createPdf(50_000_000)], options)).resolves.toMatchObject({ sourceType: 'pdf' });
});

test.each([
  ['brief.error.tooLarge', createPdf(50_000_001), [TYPED_PAGE]],
  ['brief.error.tooManyPages', createPdf(), Array(201).fill(TYPED_PAGE)],
  ['brief.error.tooLong', createPdf(), ['a'.repeat(250_000), 'a'.repeat(250_000)]],
  ['brief.error.emptyText', { type: 'text', text: ' \n' }, []],
  ['brief.error.unsupportedScript', createPhoto('page'), []],
])('refuses with %s', async (messageKey, source, pageTexts) => {
  const options = createOptions({ document: createDocument(pageTexts) });

  await expect(readBrief([source], options)).rejects.toMatchObject({ messageKey });
});
