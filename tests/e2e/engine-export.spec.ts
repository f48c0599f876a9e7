import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';

import type { Crop } from '@/lib/draft/draft';
import { expect, getFixturePath, getFixtureUri, test } from '@/tests/support/engine';
import { readFrameHashes, readPicture, readTracks } from '@/tests/support/media-inspector';

const getCrops = (crop: Partial<Crop>) => {
  const fullCrop: Crop = { mode: 'manual', zoom: 1, keyframes: [], ...crop };
  return { '16:9': fullCrop, '9:16': fullCrop, '4:5': fullCrop };
};

test('a packet copy holds the frames of the trim and no others', async ({ engine, inspector }) => {
  const clip = await engine.createClip('landscape.mp4', { trimInMs: 1000, trimOutMs: 2500 });

  const [{ bytes }] = await engine.exportClips([clip]);

  // Frames 73 and 74 are B-frames that refer to frame 76, which is trimmed away.
  const sourceHashes = await readFrameHashes(readFileSync(getFixturePath('landscape.mp4')));
  expect(await readFrameHashes(bytes)).toEqual(sourceHashes.slice(30, 73));
  const pictures = await inspector.readPictures(bytes, [10, 1420]);
  expect(pictures.map(({ frameIndex }) => frameIndex)).toEqual([30, 72]);
  expect(await inspector.readBeepTimesMs(bytes)).toEqual([500]);
});

test('a packet copy of a rotated source stays upright', async ({ engine, inspector }) => {
  const [video] = await engine.exportClips([await engine.createClip('rotated.mov')], { ratios: ['9:16'] });

  expect(video).toMatchObject({ isPacketCopy: true, width: 180, height: 320 });
  expect((await inspector.readPictures(video.bytes, [10]))[0].topRow).toEqual(['red', 'green', 'blue']);
});

test('copied and encoded files have the index first and no location', async ({ engine }) => {
  const videos = await engine.exportClips([await engine.createClip('landscape.mp4')], { ratios: ['16:9', '4:5'] });

  const findBoxes = (bytes: Buffer) => bytes.toString('latin1').match(/moov|mdat|loci|©xyz/g);
  expect(findBoxes(readFileSync(getFixturePath('landscape.mp4')))).toContain('loci');
  expect(videos.map(({ bytes }) => findBoxes(bytes))).toEqual([
    ['moov', 'mdat'],
    ['moov', 'mdat'],
  ]);
});

test('a join of different formats keeps the audio in sync, without WebCodecs audio', async ({ engine, inspector }) => {
  // As on iOS before version 26.
  engine.initScripts.push(() => ['AudioDecoder', 'AudioEncoder', 'AudioData'].forEach((name) => delete window[name]));
  const clips = [
    await engine.createClip('portrait-24fps-mono.mp4', { trimInMs: 250, trimOutMs: 1250 }),
    await engine.createClip('silent.mp4', { trimOutMs: 500 }),
    await engine.createClip('25fps-pcm.mov', { trimInMs: 400, trimOutMs: 1000 }),
    await engine.createClip('landscape.mp4', { trimInMs: 1100 }),
  ];

  const [{ bytes }] = await engine.exportClips(clips);

  expect(await readTracks(bytes)).toMatchObject({ video: { durationMs: 5000 }, audio: { durationMs: 5000 } });
  expect(await inspector.readBeepTimesMs(bytes)).toEqual([250, 1600, 2500, 3500, 4500]);
  const pictures = await inspector.readPictures(bytes, [1610, 2510, 4510]);
  expect(pictures.map(({ frameIndex }) => frameIndex)).toEqual([12, 45, 105]);
});

test('a keyframed crop moves across the picture', async ({ engine, inspector }) => {
  const keyframes = [
    { atMs: 0, centerX: 0, centerY: 0.5 },
    { atMs: 2000, centerX: 1, centerY: 0.5 },
  ];
  const clip = await engine.createClip('silent.mp4', { crop: getCrops({ keyframes }) });

  const [{ bytes }] = await engine.exportClips([clip], { ratios: ['9:16'] });

  const pictures = await inspector.readPictures(bytes, [10, 1010, 1990]);
  expect(pictures.map(({ topRow }) => topRow[1])).toEqual(['red', 'green', 'blue']);
});

test('fit shows the whole picture on a plain background', async ({ engine, inspector }) => {
  const clip = await engine.createClip('silent.mp4', { crop: getCrops({ mode: 'fit' }), trimOutMs: 200 });

  const [{ bytes }] = await engine.exportClips([clip], { ratios: ['9:16'] });

  const [{ getColor }] = await inspector.readPictures(bytes, [10]);
  expect([getColor(0.5, 0.1), getColor(0.1, 0.36), getColor(0.9, 0.36)]).toEqual(['black', 'red', 'blue']);
});

test('a caption shows at the bottom of the safe zone for the time of its cue', async ({ engine, inspector }) => {
  const clip = await engine.createClip('silent.mp4', {
    subtitles: [{ startMs: 500, endMs: 1000, text: '.       .', lang: 'en' }],
  });
  clip.draft.captionStyle.preset = 'gold';

  const [{ bytes }] = await engine.exportClips([clip], { ratios: ['9:16'] });

  const pictures = await inspector.readPictures(bytes, [480, 510, 990, 1010]);
  expect(pictures.map(({ getColor }) => getColor(0.467, 0.62))).toEqual(['black', 'red', 'red', 'black']);
});

test('a full cue keeps to two lines in 9:16', async ({ engine }) => {
  const text = 'I waited for the night ferry until sunrise\nand nobody came down to the harbour at all';

  const { height } = await engine.renderCaption({
    text,
    lang: 'en',
    ratio: '9:16',
    style: { preset: 'box', scale: 1 },
  });

  // Three lines of the smallest font are 116 pixels high.
  expect(height * 1920).toBeLessThan(116);
});

test('an encoded file declares limited-range BT.709', async ({ engine }) => {
  const [{ bytes }] = await engine.exportClips([await engine.createClip('silent.mp4')], { ratios: ['4:5'] });

  const track = await new Input({ formats: [MP4], source: new BufferSource(bytes) }).getPrimaryVideoTrack();
  expect(await track.getColorSpace()).toEqual({
    primaries: 'bt709',
    transfer: 'bt709',
    matrix: 'bt709',
    fullRange: false,
  });
});

test('a long caption in any script stays within the safe zone', async ({ engine }) => {
  const texts = [
    'Night ferry ',
    '夜のフェリーで会いましょう。',
    'रात की नौका ',
    'عبّارة الليل ',
    'เรือข้ามฟากกลางคืน',
    'W',
  ];
  for (const text of texts) {
    const style = { preset: 'box', scale: 1.5 } as const;
    const { width, height } = await engine.renderCaption({ text: text.repeat(40), lang: 'und', ratio: '9:16', style });

    expect(width).toBeLessThanOrEqual(768 / 1080);
    expect(height).toBeLessThanOrEqual(960 / 1920);
  }
});

test('detailed video under a tight limit uses between half and all of it', async ({ engine }) => {
  const clip = await engine.createClip('detailed.mp4');

  const videos = await engine.exportClips([clip], { ratios: ['16:9', '9:16'], maxSizeBytes: 200_000 });

  for (const { bytes } of videos) {
    expect(bytes.length).toBeGreaterThanOrEqual(100_000);
    expect(bytes.length).toBeLessThanOrEqual(200_000);
  }
});

test('the cover is the exact frame, in the chosen ratio', async ({ engine }) => {
  const request = { uri: getFixtureUri('landscape.mp4'), atMs: 1567, ratio: '4:5', crop: getCrops({})['4:5'] } as const;

  await engine.renderCover({ ...request, outputPath: 'cover.jpg' });

  const bytes = await engine.files.readBytes(engine.files.getUri('cover.jpg'));
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 180, height: 226 });
  expect((await readPicture(bytes)).frameIndex).toBe(47);
});

const runDriver = (args: string[]) => promisify(execFile)('npm', ['run', '--silent', 'export:render', '--', ...args]);

test('export:render writes three ratios and a cover, and prints only JSON', async () => {
  const subtitlesPath = test.info().outputPath('lines.srt');
  writeFileSync(subtitlesPath, '1\n00:00:00,500 --> 00:00:01,500\nHello\n');
  const outputDirectory = test.info().outputPath('new directory');
  const flags = ['--trim-in-ms', '500', '--trim-out-ms', '1500', '--max-mb', '1', '--subtitles', subtitlesPath];

  const { stdout } = await runDriver([getFixturePath('landscape.mp4'), outputDirectory, ...flags, '--track-subject']);

  const report = JSON.parse(stdout);
  expect(readdirSync(outputDirectory).sort()).toEqual(['16x9.mp4', '4x5.mp4', '9x16.mp4', 'cover.jpg']);
  expect(report).toMatchObject({ elapsedMs: expect.any(Number), videos: Array(3).fill({ durationMs: 1000 }) });
  expect(Object.keys(report.cropKeyframes)).toEqual(['16:9', '9:16', '4:5']);
});

test('export:render fails with a suggested length when nothing watchable fits', async () => {
  const args = [getFixturePath('detailed.mp4'), test.info().outputPath('output'), '--max-mb', '0.1'];

  await expect(runDriver(args)).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: 'This video won’t fit in 0.1 MB and still look good. Trim it to 0:02 or raise the limit.\n',
  });
});
