import { createExportPlan } from '@/lib/export/plan';
import type { EngineMethods, HostMethods, RenderOutput } from '@/lib/media/protocol';
import { createRpcEndpoint } from '@/lib/media/rpc';
import { UserError } from '@/lib/user-error';
import { createClip } from '@/tests/support/export-clips';
import { createTestCoreServices } from '@/tests/support/services/core';

import { INACTIVITY_TIMEOUT_MS } from './engine-connection';
import { createMediaEngine } from './media-engine';

const LIMIT_BYTES = 1_000_000;
const CAPTION_REQUEST = { text: 'Hello', lang: 'en', ratio: '16:9', style: { preset: 'box', scale: 1 } } as const;

/** Connects the app's side of the bridge to a page that writes files of the sizes that `getSizeBytes` returns. */
async function setUp(getSizeBytes: (output: RenderOutput, outputs: RenderOutput[]) => number | Promise<number>) {
  const { files } = await createTestCoreServices();
  await files.writeBytes('take.mp4', new Uint8Array(10));
  const pages = [];
  const engine = createMediaEngine({
    files,
    base64: { encode: (bytes) => Buffer.from(bytes).toString('base64'), decode: (text) => Buffer.from(text, 'base64') },
    openPage({ onMessage, onTerminated }) {
      const endpoint = createRpcEndpoint<EngineMethods, HostMethods>(
        (text) => void Promise.resolve(text).then(onMessage),
        {
          renderCaption: () => new Promise(() => {}),
          async renderVideos({ outputs }) {
            for (const output of outputs) {
              const offset = (await getSizeBytes(output, outputs)) - 1;
              await endpoint.call('writeFile', { fileId: output.fileId, offset, data: 'AA==' });
            }
            return outputs.map((output) => ({ ...output, durationMs: 2000, isPacketCopy: output.allowsPacketCopy }));
          },
        },
      );
      void endpoint.call('reportReady', { hasWebCodecs: true });
      const page = {
        postMessage: endpoint.receiveMessage,
        close: jest.fn(),
        terminate: onTerminated,
        call: endpoint.call,
      };
      pages.push(page);
      return page;
    },
  });
  const clips = [createClip({ uri: files.getUri('take.mp4'), durationMs: 2000 })];
  const exportVideos = (options = {}, ratios = ['9:16', '4:5'], maxSizeBytes = LIMIT_BYTES) =>
    engine.exportVideos(createExportPlan({ clips, ratios, maxSizeBytes }), {
      getOutputPath: (ratio) => ratio.replace(':', 'x'),
      ...options,
    });
  const listOutputs = async () => (await files.list('.')).filter(({ path }) => path !== 'take.mp4');
  return { engine, files, pages, exportVideos, listOutputs };
}

const createSizeSequence = (...sizesBytes: number[]) => jest.fn(() => sizesBytes.shift() ?? 0);

afterEach(() => jest.useRealTimers());

test('encodes again only the file that is over the limit', async () => {
  const { exportVideos, listOutputs } = await setUp(createSizeSequence(1_000_001, 1_000_000, 900_000));

  await exportVideos();

  expect(await listOutputs()).toEqual([
    { path: '4x5', sizeBytes: 1_000_000 },
    { path: '9x16', sizeBytes: 900_000 },
  ]);
});

test('keeps a small version when no larger one fits', async () => {
  const { exportVideos, listOutputs } = await setUp(createSizeSequence(400_000, 2e6, 2e6, 2e6, 2e6));

  await exportVideos({}, ['4:5']);

  expect(await listOutputs()).toEqual([{ path: '4x5', sizeBytes: 400_000 }]);
});

test('encodes a packet copy that came out over the limit', async () => {
  const { exportVideos } = await setUp(createSizeSequence(1_000_001, 900_000));

  expect(await exportVideos({}, ['16:9'])).toMatchObject([{ isPacketCopy: false, sizeBytes: 900_000 }]);
});

test('finishes the ratios that fit before it reports one that does not', async () => {
  const { exportVideos, listOutputs } = await setUp(({ ratio }) => (ratio === '9:16' ? 1_900_000 : 900_000));

  await expect(exportVideos()).rejects.toMatchObject({ name: 'SizeLimitError', suggestedDurationMs: 1000 });
  expect(await listOutputs()).toEqual([{ path: '4x5', sizeBytes: 900_000 }]);
});

test.each([null, 50_000_000])(
  'keeps the first version when none meets the estimate and the limit is %s',
  async (limit) => {
    const { exportVideos, listOutputs } = await setUp(({ width }) => 5_000_000 + width);

    await exportVideos({}, ['9:16'], limit);

    expect(await listOutputs()).toMatchObject([{ path: '9x16', sizeBytes: 5_001_080 }]);
  },
);

test('prefers a version within the estimate to a larger one within the limit', async () => {
  const { exportVideos } = await setUp(createSizeSequence(5_000_000, 3_000_000));

  expect(await exportVideos({}, ['9:16'], null)).toMatchObject([{ sizeBytes: 3_000_000 }]);
});

test('a finished ratio is reported and stays when the page dies during a later pass', async () => {
  const sizesBytes = [900_000, 2_000_000];
  const { exportVideos, listOutputs, pages } = await setUp(() => sizesBytes.shift() ?? new Promise(pages[0].terminate));
  const onFileFinished = jest.fn();

  await expect(exportVideos({ onFileFinished })).rejects.toMatchObject({ messageKey: 'media.error.interrupted' });

  expect(onFileFinished.mock.calls).toMatchObject([[{ ratio: '9:16', path: '9x16' }]]);
  expect(await listOutputs()).toEqual([{ path: '9x16', sizeBytes: 900_000 }]);
});

test('cancelling does not wait for an unresponsive page', async () => {
  const controller = new AbortController();
  const { exportVideos, listOutputs } = await setUp(() => new Promise(() => controller.abort()));

  await expect(exportVideos({ signal: controller.signal })).rejects.toMatchObject({ name: 'CancelledError' });
  expect(await listOutputs()).toEqual([]);
});

test('reports the refusal when the encoder also refuses one aligned ratio', async () => {
  const getSizeBytes = jest.fn().mockRejectedValue(new UserError('media.error.encoderUnavailable'));
  const { exportVideos } = await setUp(getSizeBytes);

  await expect(exportVideos()).rejects.toMatchObject({ messageKey: 'media.error.encoderUnavailable' });
  expect(getSizeBytes.mock.calls.map(([, outputs]) => outputs.map(({ width }) => width))).toEqual([
    [1080, 1080],
    [1080],
    [720],
  ]);
});

test('replaces a page that stops answering', async () => {
  const { engine, pages, exportVideos } = await setUp(() => 900_000);
  jest.useFakeTimers();
  const failure = engine.renderCaption(CAPTION_REQUEST).catch((error) => error);

  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS);

  expect(await failure).toMatchObject({ messageKey: 'media.error.interrupted' });
  expect(pages[0].close).toHaveBeenCalled();
  expect(await exportVideos()).toHaveLength(2);
});

test('the page cannot read a file after its call has ended', async () => {
  const { exportVideos, pages } = await setUp(() => 900_000);
  await exportVideos();

  await expect(pages[0].call('readFile', { fileId: 0, offset: 0, length: 1 })).rejects.toThrow('not open for reading');
});

test('names a missing source as the cause', async () => {
  const { files, exportVideos, listOutputs } = await setUp(() => 900_000);
  await files.remove('take.mp4');

  await expect(exportVideos()).rejects.toMatchObject({ messageKey: 'media.error.missing' });
  expect(await listOutputs()).toEqual([]);
});

test('probe refuses a file above 4 GB without starting the engine', async () => {
  const { engine, files, pages } = await setUp(() => 0);
  files.openReader = jest.fn().mockResolvedValue({ sizeBytes: 4_000_000_001, close: jest.fn() });

  await expect(engine.probe('file:///large.mp4')).rejects.toMatchObject({ parameters: { maxGigabytes: 4 } });
  expect(pages).toEqual([]);
});

test('extractAudio refuses a window above 60 s', async () => {
  const { engine } = await setUp(() => 0);

  await expect(engine.extractAudio({ uri: 'file:///take.mp4', startMs: 0, endMs: 60_001 })).rejects.toThrow(RangeError);
});
