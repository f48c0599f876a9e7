import { readFile, utimes } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import sharp from 'sharp';

import { HOUR_MS, MEGABYTE } from '@/shared/units';
import { startTestServer, type TestServer } from '@/tests/support/server';
import { callEndpoint, type TestAccount } from '@/tests/support/server/client';
import { openUpload } from '@/tests/support/server/open-upload';
import type { ServerProcess } from '@/tests/support/server/server-process';
import { createUploader } from '@/tests/support/server/uploader';
import { createMp4 } from '@/tests/support/server/videos';
import { waitUntil } from '@/tests/support/server/wait-until';

let server: TestServer;
let secondProcess: ServerProcess;
beforeAll(async () => {
  server = await startTestServer();
  secondProcess = await server.startProcess();
});
afterAll(() => server.stop());

describe('limits', () => {
  test.each([
    ['30 MB', 0, { sizeBytes: 30_000_000 }],
    ['300 s', 0, { durationSec: 300 }],
    ['exactly the remaining quota', 290_000_000, { sizeBytes: 10_000_000 }],
  ])('accepts a video of %s', async (_, usedBytes, video) => {
    const { upload } = await createUploader(server, usedBytes);

    expect((await upload(await createMp4(video))).body.video).toMatchObject(video);
  });

  test.each([
    ['30 MB and a byte', 0, { sizeBytes: 30_000_001 }, { code: 'video_too_large', remainingBytes: 300_000_000 }],
    ['300.01 s', 0, { durationSec: 300.01 }, { code: 'video_too_long', remainingBytes: 300_000_000 }],
    [
      'a byte over the quota',
      290_000_000,
      { sizeBytes: 10_000_001 },
      { code: 'quota_exceeded', remainingBytes: 10_000_000 },
    ],
    [
      '20 MB with 10 MB left',
      290_000_000,
      { sizeBytes: 20_000_000 },
      { code: 'quota_exceeded', remainingBytes: 10_000_000 },
    ],
    ['any size with nothing left', 300_000_000, {}, { code: 'quota_exceeded', remainingBytes: 0 }],
  ])('refuses a video of %s and keeps no file', async (_, usedBytes, video, expectedError) => {
    const { upload, listNewFiles } = await createUploader(server, usedBytes);

    expect((await upload(await createMp4(video))).body.error).toEqual(expectedError);
    expect(await listNewFiles()).toEqual([]);
  });

  test('a room takes three videos and refuses the fourth', async () => {
    const { upload } = await createUploader(server);
    const file = await createMp4({ sizeBytes: MEGABYTE });

    const responses = [await upload(file), await upload(file), await upload(file), await upload(file)];

    expect(responses.map(({ body }) => body.error ?? null)).toEqual([
      null,
      null,
      null,
      { code: 'room_full', remainingBytes: 297_000_000 },
    ]);
  });

  test('stops reading an endless upload soon after 30 MB', async () => {
    const { account, roomId } = await createUploader(server);
    const upload = openUpload(server.url, account, roomId);

    let sentMegabytes = 0;
    while (sentMegabytes < 200 && (await upload.write(Buffer.alloc(MEGABYTE)))) sentMegabytes++;

    expect(await upload.responseBody).toMatchObject({ error: { code: 'video_too_large' } });
    // The socket buffers of both ends hold the megabytes beyond the limit.
    expect(sentMegabytes).toBeLessThan(80);
  });
});

describe('content', () => {
  test.each([
    ['an empty file', 'not_mp4', async () => Buffer.alloc(0)],
    ['a JPEG', 'not_mp4', () => readFile('dev/sample-data/media/slate.jpg')],
    ['a QuickTime file', 'not_mp4', () => createMp4({ isQuickTime: true })],
    ['a truncated MP4', 'not_mp4', async () => (await createMp4()).subarray(0, -1000)],
    ['HEVC', 'unsupported_codec', () => readFile('tests/fixtures/server/hevc.mp4')],
    ['10-bit H.264', 'unsupported_codec', () => readFile('tests/fixtures/server/h264-10-bit.mp4')],
  ])('refuses %s that is named and typed as MP4 with %s', async (_, expectedCode, createFile) => {
    const { upload } = await createUploader(server);

    expect((await upload(await createFile())).body.error?.code).toBe(expectedCode);
  });

  test('measures the ratio', async () => {
    const { upload } = await createUploader(server);

    expect((await upload(await readFile('dev/sample-data/media/vertical.mp4'))).body.video.ratio).toBe('9:16');
  });

  test('refuses a request without a file', async () => {
    const { account, roomId } = await createUploader(server);

    const { body } = await server.call('uploadVideo', { account, params: { roomId }, body: { label: 'Scene 1' } });

    expect(body.error).toEqual({ code: 'invalid_request', fields: ['file'] });
  });

  test('re-encodes a poster without its metadata', async () => {
    const { account, roomId, upload } = await createUploader(server);
    const params = { roomId, videoId: (await upload(await createMp4())).body.video.id };
    const file = await sharp('dev/sample-data/media/slate.jpg')
      .withExif({ IFD0: { Artist: 'Ana' } })
      .png()
      .toBuffer();

    const { body } = await server.call('uploadPoster', { account, params, file });

    const { format, exif } = await sharp(
      Buffer.from(await (await fetch(body.posterUrl ?? '')).arrayBuffer()),
    ).metadata();
    expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  });

  test('refuses an SVG poster', async () => {
    const { account, roomId, upload } = await createUploader(server);
    const params = { roomId, videoId: (await upload(await createMp4())).body.video.id };
    const file = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    expect((await server.call('uploadPoster', { account, params, file })).body.error).toEqual({
      code: 'invalid_image',
    });
  });
});

describe('50 concurrent uploads through two processes', () => {
  async function uploadConcurrently(account: TestAccount, roomIds: string[]) {
    const file = await createMp4({ sizeBytes: MEGABYTE });
    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) => {
        const params = { roomId: roomIds[index % roomIds.length] ?? '' };
        return callEndpoint(index % 2 ? server.url : secondProcess.url, 'uploadVideo', { account, params, file });
      }),
    );
    return responses.flatMap(({ body }) => body.error?.code ?? []);
  }

  test('fill the quota and never exceed it', async () => {
    const { account, getUsedBytes, listNewFiles } = await createUploader(server, 295 * MEGABYTE);
    const rooms = await Promise.all(Array.from({ length: 17 }, () => server.createRoom(account)));

    const refusalCodes = await uploadConcurrently(
      account,
      rooms.map(({ id }) => id),
    );

    expect(refusalCodes).toEqual(Array(45).fill('quota_exceeded'));
    expect(await getUsedBytes()).toBe(300_000_000);
    expect(await listNewFiles()).toHaveLength(5);
  });

  test('put three videos in one room', async () => {
    const { account, roomId, listNewFiles } = await createUploader(server);

    expect(await uploadConcurrently(account, [roomId])).toEqual(Array(47).fill('room_full'));
    expect(await listNewFiles()).toHaveLength(3);
  });
});

describe('interruptions', () => {
  /** Sends half of a video to the process at `url` and waits until its partial file exists. */
  async function startHalfUpload(url: string) {
    const uploader = await createUploader(server);
    const file = await createMp4({ sizeBytes: 2 * MEGABYTE });
    const upload = openUpload(url, uploader.account, uploader.roomId);
    await upload.write(file.subarray(0, MEGABYTE));
    const partialFileName = await waitUntil(async () => (await uploader.listNewFiles())[0]);
    async function finish() {
      await upload.write(file.subarray(MEGABYTE));
      upload.finish();
      return upload.responseBody;
    }
    return { ...uploader, partialFileName, finish, abort: upload.abort };
  }

  test('a dropped connection leaves no file and no used quota', async () => {
    const { abort, listNewFiles, getUsedBytes } = await startHalfUpload(server.url);

    abort();

    await waitUntil(async () => (await listNewFiles()).length === 0);
    expect(await getUsedBytes()).toBe(0);
  });

  test('a full disk leaves no file and no used quota', async () => {
    const { url } = await server.startProcess({ maxFileSizeBytes: 2 * MEGABYTE });
    const { account, roomId, listNewFiles, getUsedBytes } = await createUploader(server);
    const file = await createMp4({ sizeBytes: 8 * MEGABYTE });

    const { body } = await callEndpoint(url, 'uploadVideo', { account, params: { roomId }, file });

    expect(body.error).toEqual({ code: 'storage_unavailable' });
    expect([await listNewFiles(), await getUsedBytes()]).toEqual([[], 0]);
  });

  test('a database error leaves no file and no used quota', async () => {
    const { account, roomId, listNewFiles, getUsedBytes } = await createUploader(server);
    await server.database.execute(sql`ALTER TABLE room_videos ADD CHECK (label <> 'Fails to insert')`);

    const { body } = await server.uploadVideo(account, roomId, await createMp4(), 'Fails to insert');

    expect(body.error).toEqual({ code: 'internal_error' });
    expect([await listNewFiles(), await getUsedBytes()]).toEqual([[], 0]);
  });

  test('a room deleted during an upload leaves no file', async () => {
    const { account, roomId, finish, listNewFiles } = await startHalfUpload(server.url);

    await server.call('deleteRoom', { account, params: { roomId } });

    expect(await finish()).toEqual({ error: { code: 'not_found' } });
    expect(await listNewFiles()).toEqual([]);
  });

  test('a killed process uses no quota, and clean-up removes only its hour-old file', async () => {
    const killedProcess = await server.startProcess();
    const { partialFileName, getUsedBytes } = await startHalfUpload(killedProcess.url);
    await killedProcess.stop('SIGKILL');
    const pastTime = new Date(Date.now() - HOUR_MS);
    for (const name of await server.listMediaFiles())
      await utimes(path.join(server.mediaDirectory, name), pastTime, pastTime);
    const activeUpload = await startHalfUpload(server.url);
    const expectedFiles = (await server.listMediaFiles()).filter((name) => name !== partialFileName);

    const restartedProcess = await server.startProcess();
    await waitUntil(() => restartedProcess.readLog().includes('Maintenance finished'));

    expect(await server.listMediaFiles()).toEqual(expectedFiles);
    expect(await getUsedBytes()).toBe(0);
    await activeUpload.finish();
  });

  test('SIGTERM lets an upload in progress finish', async () => {
    const stoppingProcess = await server.startProcess();
    const { finish } = await startHalfUpload(stoppingProcess.url);

    const exitCode = stoppingProcess.stop('SIGTERM');
    await waitUntil(() => stoppingProcess.readLog().includes('Server shutting down'));

    expect(await finish()).toMatchObject({ quota: { usedBytes: 2_000_000 } });
    expect(await exitCode).toBe(0);
  });
});

describe('removal', () => {
  test('removing a video deletes its files and frees the quota', async () => {
    const { account, roomId, upload, listNewFiles } = await createUploader(server);
    const params = { roomId, videoId: (await upload(await createMp4())).body.video.id };
    await server.call('uploadPoster', { account, params, file: await readFile('dev/sample-data/media/slate.jpg') });

    const { body } = await server.call('deleteVideo', { account, params });

    expect([await listNewFiles(), body.remainingBytes]).toEqual([[], 300_000_000]);
  });

  test('deleting a room deletes its files and frees the quota', async () => {
    const { account, roomId, upload, listNewFiles, getUsedBytes } = await createUploader(server);
    await upload(await createMp4());

    await server.call('deleteRoom', { account, params: { roomId } });

    expect([await listNewFiles(), await getUsedBytes()]).toEqual([[], 0]);
  });

  test("the storage list is ordered by size and includes a revoked room's videos", async () => {
    const { account, roomId, upload } = await createUploader(server, MEGABYTE);
    await upload(await createMp4({ sizeBytes: 2 * MEGABYTE }));
    await server.call('revokeRoom', { account, params: { roomId } });

    expect((await server.call('getStorage', { account })).body.videos).toMatchObject([
      { sizeBytes: 2_000_000, roomClosedReason: 'revoked' },
      { sizeBytes: 1_000_000, roomClosedReason: null },
    ]);
  });
});
