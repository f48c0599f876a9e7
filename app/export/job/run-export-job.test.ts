import { prepareStorage } from '@/app/prepare-storage';
import { findDraft, insertDraft } from '@/db/drafts';
import { getExportSetup } from '@/db/export-setup';
import { listExports } from '@/db/exports';
import { createDraftContent } from '@/lib/draft/draft';
import { createExportJob } from '@/lib/export-job/export-job';
import { createDefaultOptions } from '@/lib/export-job/export-options';
import { CancelledError, UserError } from '@/lib/user-error';
import { insertTestProject, insertTestTake } from '@/tests/support/records';
import { createTestCoreServices } from '@/tests/support/services/core';
import { createTestMediaServices } from '@/tests/support/services/media';

import { runExportJob } from './run-export-job';

const SOURCE_BYTES = new Uint8Array([1, 2, 3]);
const CUE = { startMs: 3000, endMs: 4000, text: 'So go.', lang: 'en' };

let services;
let take;
let draftId;

beforeEach(async () => {
  const core = await createTestCoreServices();
  services = { ...core, ...createTestMediaServices(core) };
  take = insertTestTake(core.database, insertTestProject(core.database, { role: 'Mara' }).id);
  draftId = insertDraft(core.database, take, { ...createDraftContent(10_000), trimInMs: 2000, subtitles: [CUE] });
  await core.files.writeBytes(take.filePath, SOURCE_BYTES);
});

function runJob(options = {}, callbacks = {}) {
  const setup = getExportSetup(services.database, take.projectId);
  const labels = { performerName: 'Ana Reyes', getFileLabel: () => 'Scene' };
  const job = createExportJob(setup, { ...createDefaultOptions(setup), ratios: ['16:9', '9:16'], ...options }, labels);
  const { signal } = new AbortController();
  return runExportJob(services, job, { signal, onProgress() {}, onFileFinished() {}, ...callbacks });
}

/** Returns the ratios that have a row, and the files that neither a row nor the take references. */
async function getStoredState() {
  const rows = listExports(services.database);
  const referencedPaths = [take.filePath, ...rows.flatMap((row) => [row.path, row.thumbnailPath, row.subtitlePath])];
  const entries = [...(await services.files.list('projects')), ...(await services.files.list('temporary'))];
  const strayPaths = entries.map(({ path }) => path).filter((path) => !referencedPaths.includes(path));
  return { ratios: rows.map((row) => row.ratio), strayPaths };
}

/** Makes the engine finish the first ratio, then call `continueExport`. */
function finishFirstRatioThen(continueExport) {
  const exportVideos = services.mediaEngine.exportVideos.getMockImplementation();
  services.mediaEngine.exportVideos.mockImplementationOnce(async (plan, options) => {
    await exportVideos({ ...plan, outputs: plan.outputs.slice(0, 1) }, options);
    return continueExport(options);
  });
}

test('writes a named row for each ratio and for the cover', async () => {
  await runJob();

  expect(listExports(services.database).reverse()).toMatchObject([
    { ratio: '16:9', fileName: 'Ana_Reyes_Mara_16x9.mp4', durationMs: 8000, hasBurntInSubtitles: true },
    { ratio: '9:16', fileName: 'Ana_Reyes_Mara_9x16.mp4', durationMs: 8000, hasBurntInSubtitles: true },
    { ratio: 'cover', fileName: 'Ana_Reyes_Mara_cover.jpg' },
  ]);
});

test('never changes the source', async () => {
  await runJob();

  expect(await services.files.readBytes(services.files.getUri(take.filePath))).toEqual(SOURCE_BYTES);
});

test('writes an SRT file in the time of the trimmed video', async () => {
  await runJob({ writesSubtitleFile: true, hasCover: false });

  const [{ subtitlePath }] = listExports(services.database);
  const bytes = await services.files.readBytes(services.files.getUri(subtitlePath));
  expect(Buffer.from(bytes).toString()).toBe('1\n00:00:01,000 --> 00:00:02,000\nSo go.\n\n');
});

test('passes no cues to the engine when burning in is off', async () => {
  await runJob({ burnsInSubtitles: false });

  expect(services.mediaEngine.exportVideos.mock.calls[0][0].clips[0].draft.subtitles).toEqual([]);
});

test('renders the chosen cover frame with the name and role', async () => {
  await runJob({ coverAtMs: 4034, coverRatio: '4:5', coverShowsName: true });

  const [request] = services.mediaEngine.renderCover.mock.calls[0];
  expect(request).toMatchObject({ atMs: 4034, ratio: '4:5', name: 'Ana Reyes', role: 'Mara' });
});

test('saves the tracked crop to the draft', async () => {
  await runJob();

  expect(findDraft(services.database, draftId).content.crop['9:16'].keyframes).not.toEqual([]);
});

test('does not track a ratio that shows the whole picture', async () => {
  await runJob({ ratios: ['16:9'] });

  expect(services.mediaEngine.locateSubject).not.toHaveBeenCalled();
});

test('refuses to start without enough free space', async () => {
  services.files.getFreeBytes = async () => 5_000_000;

  await expect(runJob()).rejects.toMatchObject({
    messageKey: 'exporting.job.notEnoughSpace',
    parameters: { freeMegabytes: 5 },
  });
  expect(services.mediaEngine.exportVideos).not.toHaveBeenCalled();
});

test('a cancellation keeps the finished ratio and nothing else', async () => {
  const controller = new AbortController();

  const job = runJob({}, { signal: controller.signal, onFileFinished: () => controller.abort() });

  await expect(job).rejects.toBeInstanceOf(CancelledError);
  expect(await getStoredState()).toEqual({ ratios: ['16:9'], strayPaths: [] });
});

test.each([
  ['a full disk', new Error('ENOSPC: no space left on device')],
  ['a truncated source', new UserError('media.error.truncated')],
  ['the death of the WebView', new UserError('media.error.interrupted')],
])('%s keeps the finished ratio and nothing else', async (_, error) => {
  finishFirstRatioThen(() => Promise.reject(error));

  await expect(runJob()).rejects.toBe(error);
  expect(await getStoredState()).toEqual({ ratios: ['16:9'], strayPaths: [] });
});

test('a video whose SRT file cannot be written is removed', async () => {
  const { writeBytes } = services.files;
  services.files.writeBytes = (path, bytes) =>
    path.endsWith('.srt') ? Promise.reject(new Error('ENOSPC')) : writeBytes(path, bytes);

  await expect(runJob({ writesSubtitleFile: true })).rejects.toThrow('ENOSPC');
  expect(await getStoredState()).toEqual({ ratios: [], strayPaths: [] });
});

test('a video is kept when its thumbnail fails', async () => {
  services.thumbnails.save.mockRejectedValue(new Error('No frame'));

  await runJob({ ratios: ['16:9'], hasCover: false });

  expect(listExports(services.database)).toMatchObject([{ ratio: '16:9', thumbnailPath: null }]);
});

test('after a crash, start-up keeps the finished ratio and nothing else', async () => {
  await new Promise<void>((resolveCrash) => {
    finishFirstRatioThen(async ({ getOutputPath }) => {
      await services.files.writeBytes(getOutputPath('9:16'), SOURCE_BYTES);
      await services.files.writeBytes('temporary/video.partial', SOURCE_BYTES);
      resolveCrash();
      return new Promise(() => {});
    });
    runJob();
  });

  await prepareStorage(services);

  expect(await getStoredState()).toEqual({ ratios: ['16:9'], strayPaths: [] });
});
