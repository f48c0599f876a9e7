import { expect, getFixtureUri, test } from '@/tests/support/engine';
import { readTracks } from '@/tests/support/media-inspector';

// Each is trimmed from 200 ms, which is no key frame, to 1200 ms. The indexes are those of the first and last frame.
const SOURCES = [
  { fileName: 'landscape.mp4', ratio: '16:9', frameCount: 30, frameIndexes: [6, 35], channelCount: 2 },
  { fileName: 'rotated.mov', ratio: '9:16', frameCount: 30, frameIndexes: [6, 35], channelCount: 2 },
  { fileName: '60fps-surround.mp4', ratio: '16:9', frameCount: 30, frameIndexes: [12, 70], channelCount: 2 },
  { fileName: '25fps-pcm.mov', ratio: '16:9', frameCount: 25, frameIndexes: [5, 29], channelCount: 1 },
  { fileName: 'variable-frame-rate.mp4', ratio: '16:9', frameCount: 30, frameIndexes: [6, 33], channelCount: 2 },
  { fileName: 'non-square-pixels.mp4', ratio: '16:9', frameCount: 30, frameIndexes: [6, 35], channelCount: 2 },
  { fileName: 'opus.webm', ratio: '16:9', frameCount: 30, frameIndexes: [6, 35], channelCount: 2 },
  { fileName: 'hdr.mp4', ratio: '16:9', frameCount: 30, frameIndexes: [6, 35], channelCount: 2 },
] as const;

for (const { fileName, ratio, frameCount, frameIndexes, channelCount } of SOURCES) {
  test(`exports a trim of ${fileName} as upright SDR H.264 with AAC in sync`, async ({ engine, inspector }) => {
    const clip = await engine.createClip(fileName, { trimInMs: 200, trimOutMs: 1200 });

    const [{ bytes }] = await engine.exportClips([clip], { ratios: [ratio] });

    const size = ratio === '16:9' ? { width: 320, height: 180 } : { width: 180, height: 320 };
    expect(await readTracks(bytes)).toEqual({
      video: { codec: 'avc', ...size, frameCount, durationMs: 1000, isHdr: false },
      audio: { codec: 'aac', channelCount, durationMs: 1000 },
    });
    const pictures = await inspector.readPictures(bytes, [10, 990]);
    expect(pictures.map(({ frameIndex }) => frameIndex)).toEqual(frameIndexes);
    expect(pictures[0].topRow).toEqual(['red', 'green', 'blue']);
    expect(await inspector.readBeepTimesMs(bytes)).toEqual([300]);
  });
}

test('exports a 4K source without audio at 1080p, with no audio track', async ({ engine }) => {
  const [{ bytes }] = await engine.exportClips([await engine.createClip('4k.mp4')]);

  expect(await readTracks(bytes)).toMatchObject({ video: { width: 1920, height: 1080, frameCount: 6 }, audio: null });
});

test('probe reports the upright size of a rotated source', async ({ engine }) => {
  const info = await engine.probe(getFixtureUri('rotated.mov'));

  expect(info).toMatchObject({ width: 180, height: 320, durationMs: 2000, frameRate: 30, hasAudio: true });
});

test('probe names the cause for each kind of unusable file', async ({ engine }) => {
  const writePrefix = async (fileName: string, length: number) => {
    await engine.files.writeBytes(
      fileName,
      (await engine.files.readBytes(getFixtureUri(fileName))).subarray(0, length),
    );
    return engine.files.getUri(fileName);
  };
  const getCause = (uri: string) => engine.probe(uri).catch((error) => error.messageKey);

  expect({
    text: await getCause(getFixtureUri('generate.sh')),
    empty: await getCause(await writePrefix('rotated.mov', 0)),
    audioOnly: await getCause(getFixtureUri('audio-only.m4a')),
    withoutLastFrames: await getCause(await writePrefix('landscape.mp4', 20_000)),
    withoutIndex: await getCause(await writePrefix('silent.mp4', 3000)),
    mpeg4: await getCause(getFixtureUri('undecodable.mp4')),
    above4k: await getCause(getFixtureUri('above-4k.mp4')),
    above60Minutes: await getCause(getFixtureUri('61-minutes.mp4')),
  }).toEqual({
    text: 'media.error.notVideo',
    empty: 'media.error.notVideo',
    audioOnly: 'media.error.notVideo',
    withoutLastFrames: 'media.error.truncated',
    withoutIndex: 'media.error.truncated',
    mpeg4: 'media.error.undecodable',
    above4k: 'media.error.resolutionTooHigh',
    above60Minutes: 'media.error.tooLong',
  });
});

test('extracts a window as 16 kHz PCM that is aligned with source time', async ({ engine }) => {
  const samples = await engine.extractAudio({
    uri: getFixtureUri('portrait-24fps-mono.mp4'),
    startMs: 1000,
    endMs: 3000,
  });

  expect(samples).toHaveLength(32_000);
  expect(Math.round(samples.findIndex((sample) => Math.abs(sample) > 5000) / 16)).toBe(500);
});
