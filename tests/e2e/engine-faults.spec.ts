import { expect, getFixtureUri, test } from '@/tests/support/engine';

const ENCODED_RATIOS = ['9:16', '4:5'] as const;

test('a cancelled export leaves no file, and the next one works', async ({ engine }) => {
  const clip = await engine.createClip('detailed.mp4');
  const controller = new AbortController();

  const exporting = engine.exportClips([clip], {
    ratios: ENCODED_RATIOS,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(exporting).rejects.toMatchObject({ name: 'CancelledError' });
  expect(await engine.listPaths()).toEqual([]);
  expect(await engine.exportClips([clip])).toHaveLength(1);
});

test('an export whose page dies leaves no file, and the next one works', async ({ engine }) => {
  const clip = await engine.createClip('detailed.mp4');

  const exporting = engine.exportClips([clip], { ratios: ENCODED_RATIOS, onProgress: () => engine.pages[0].close() });

  await expect(exporting).rejects.toMatchObject({ messageKey: 'media.error.interrupted' });
  expect(await engine.listPaths()).toEqual([]);
  expect(await engine.exportClips([clip])).toHaveLength(1);
});

test('a full disk ends the export with its cause and leaves no file', async ({ engine }) => {
  const clip = await engine.createClip('landscape.mp4');
  const { openWriter } = engine.files;
  engine.files.openWriter = async (path) => ({
    ...(await openWriter(path)),
    write: () => Promise.reject(new Error('ENOSPC: no space left on device')),
  });

  const exporting = engine.exportClips([clip], { ratios: ['16:9', ...ENCODED_RATIOS] });

  await expect(exporting).rejects.toMatchObject({ messageKey: 'common.error.storageFull' });
  expect(await engine.listPaths()).toEqual([]);
});

test('a source that is damaged in the middle ends the export with its cause', async ({ engine }) => {
  const clip = await engine.createClip('detailed.mp4');
  await engine.files.writeBytes(
    'take.mp4',
    (await engine.files.readBytes(clip.source.uri)).fill(0xff, 100_000, 150_000),
  );
  clip.source.uri = engine.files.getUri('take.mp4');

  const exporting = engine.exportClips([clip], { ratios: ['4:5'] });

  await expect(exporting).rejects.toMatchObject({ messageKey: 'media.error.truncated' });
  expect(await engine.listPaths()).toEqual(['take.mp4']);
});

test('a device with one encoder that needs multiples of 16 still exports every ratio', async ({ engine }) => {
  engine.initScripts.push(() => {
    const encoders: VideoEncoder[] = [];
    const { configure } = VideoEncoder.prototype;
    VideoEncoder.prototype.configure = function (config) {
      const isBusy = encoders.some(({ state }) => state === 'configured');
      if (isBusy || config.width % 16 || config.height % 16) throw new DOMException('Refused', 'NotSupportedError');
      encoders.push(this);
      configure.call(this, config);
    };
  });
  const clip = await engine.createClip('detailed.mp4', { trimOutMs: 500 });

  const videos = await engine.exportClips([clip], { ratios: ENCODED_RATIOS });

  expect(videos).toMatchObject([
    { width: 432, height: 768 },
    { width: 512, height: 640 },
  ]);
});

test('a caption request is answered while an export is running', async ({ engine }) => {
  const clip = await engine.createClip('detailed.mp4');
  const finishOrder: string[] = [];
  const style = { preset: 'box', scale: 1 } as const;
  let captioning: Promise<unknown>;

  await engine.exportClips([clip], {
    ratios: ['9:16'],
    onProgress() {
      const request = { text: 'Hello', lang: 'en', ratio: '9:16', style } as const;
      captioning ??= engine.renderCaption(request).then(() => finishOrder.push('caption'));
    },
    onFileFinished: () => void finishOrder.push('export'),
  });

  expect(finishOrder).toEqual(['caption', 'export']);
});

test('a WebView without WebCodecs asks for a system update', async ({ engine }) => {
  engine.initScripts.push(() => delete window.VideoEncoder);

  const probing = engine.probe(getFixtureUri('landscape.mp4'));

  await expect(probing).rejects.toMatchObject({ messageKey: 'media.error.unsupportedSystem' });
});
