// Exports one video with the app's own plan and media engine, in headless Chromium. See docs/export.md.
import { existsSync, realpathSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '@/dev/chromium';
import { createChromiumMediaEngine } from '@/dev/chromium-media-engine';
import { createNodeFileSystem } from '@/dev/node-file-system';
import { createDraftContent, type DraftContent } from '@/lib/draft/draft';
import { createExportPlan, type VideoSource } from '@/lib/export/plan';
import { assertSubtitleFileSize, parseSubtitleFile } from '@/lib/subtitles/subtitle-file';
import { UserError } from '@/lib/user-error';
import { createAppTranslator } from '@/locales/app';
import { createFileStore } from '@/services/core/file-store';
import { trackSubject } from '@/services/media/track-subject';
import type { MediaEngine } from '@/services/media/types';
import { findNearestRatio, type Ratio } from '@/shared/ratio';

import { parseRenderArguments, type RenderArguments } from './export-render-arguments';

const COVER_FILE_NAME = 'cover.jpg';
/** The BCP 47 tag for an undetermined language. */
const SUBTITLE_LANG = 'und';

const getVideoFileName = (ratio: Ratio) => `${ratio.replace(':', 'x')}.mp4`;
/** The file store's root is a temporary directory inside the output directory. */
const getStorePath = (fileName: string) => `../${fileName}`;

function assertFile(argumentName: string, filePath: string): void {
  if (!existsSync(filePath)) throw new RangeError(`${argumentName} (${filePath}) does not exist`);
  if (statSync(filePath).isDirectory()) throw new RangeError(`${argumentName} (${filePath}) is a directory`);
}

function assertUsableInput({ inputPath, subtitlesPath, outputDirectory, ratios }: RenderArguments): void {
  assertFile('INPUT', inputPath);
  if (subtitlesPath) assertFile('--subtitles', subtitlesPath);
  const outputPaths = [COVER_FILE_NAME, ...ratios.map(getVideoFileName)].map((name) =>
    path.join(outputDirectory, name),
  );
  if (
    outputPaths.some((outputPath) => existsSync(outputPath) && realpathSync(outputPath) === realpathSync(inputPath))
  ) {
    throw new RangeError(`INPUT (${inputPath}) would be replaced by an output: choose another OUTPUT_DIRECTORY`);
  }
}

async function createDraft(source: VideoSource, options: RenderArguments): Promise<DraftContent> {
  const { trimInMs, subtitlesPath } = options;
  const trimOutMs = Math.min(options.trimOutMs, source.durationMs);
  if (trimInMs >= trimOutMs) {
    throw new RangeError(`--trim-in-ms (${trimInMs}) must be less than --trim-out-ms and the duration (${trimOutMs})`);
  }
  const draft = { ...createDraftContent(source.durationMs), trimInMs, trimOutMs };
  if (!subtitlesPath) return draft;
  assertSubtitleFileSize((await stat(subtitlesPath)).size);
  return { ...draft, subtitles: parseSubtitleFile(await readFile(subtitlesPath), SUBTITLE_LANG) };
}

async function renderFiles(engine: MediaEngine, options: RenderArguments, signal: AbortSignal) {
  const { ratios, maxSizeBytes, outputDirectory } = options;
  const uri = pathToFileURL(options.inputPath).href;
  const source = { uri, ...(await engine.probe(uri, { signal })) };
  let draft = await createDraft(source, options);
  if (options.tracksSubject) draft = await trackSubject(engine, { source, draft }, ratios, { signal });

  const plan = createExportPlan({ clips: [{ source, draft }], ratios, maxSizeBytes });
  const getOutputPath = (ratio: Ratio) => getStorePath(getVideoFileName(ratio));
  const videos = await engine.exportVideos(plan, { getOutputPath, signal });
  const coverRatio = ratios[0] ?? findNearestRatio(source);
  const coverRequest = {
    uri,
    ratio: coverRatio,
    crop: draft.crop[coverRatio],
    atMs: (draft.trimInMs + draft.trimOutMs) / 2,
  };
  const cover = await engine.renderCover({ ...coverRequest, outputPath: getStorePath(COVER_FILE_NAME) }, { signal });

  const centerKeyframe = { atMs: draft.trimInMs, centerX: 0.5, centerY: 0.5 };
  const getKeyframes = (ratio: Ratio) =>
    draft.crop[ratio].keyframes.length > 0 ? draft.crop[ratio].keyframes : [centerKeyframe];
  return {
    videos: videos.map((video) => ({
      ...video,
      path: path.join(outputDirectory, getVideoFileName(video.ratio)),
      estimatedBytes: plan.outputs.find(({ ratio }) => ratio === video.ratio)?.maxSizeBytes,
    })),
    cover: { ...cover, path: path.join(outputDirectory, COVER_FILE_NAME) },
    cropKeyframes: Object.fromEntries(ratios.map((ratio) => [ratio, getKeyframes(ratio)])),
  };
}

async function runDriver(): Promise<void> {
  // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
  const options = parseRenderArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  assertUsableInput(options);
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => controller.abort());

  await mkdir(options.outputDirectory, { recursive: true });
  const browser = await chromium.launch({ ...getChromiumLaunchOptions(), handleSIGINT: false, handleSIGTERM: false });
  let storeDirectory: string | undefined;
  try {
    storeDirectory = await mkdtemp(path.join(options.outputDirectory, '.sidelight-'));
    const engine = createChromiumMediaEngine(browser, createFileStore(createNodeFileSystem(storeDirectory)));
    const startMs = performance.now();
    const report = await renderFiles(engine, options, controller.signal);
    console.log(JSON.stringify({ elapsedMs: Math.round(performance.now() - startMs), ...report }));
  } finally {
    if (storeDirectory) await rm(storeDirectory, { recursive: true, force: true });
    await browser.close();
  }
}

runDriver().catch((error: Error) => {
  const isUserError = error instanceof UserError;
  console.error(isUserError ? createAppTranslator('en')(error.messageKey, error.parameters) : error.message);
  process.exitCode = 1;
});
