import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { test as baseTest, type Page } from '@playwright/test';

import { createChromiumMediaEngine } from '@/dev/chromium-media-engine';
import { createNodeFileSystem } from '@/dev/node-file-system';
import { createDraftContent, type DraftContent } from '@/lib/draft/draft';
import { createExportPlan, type ExportRequest } from '@/lib/export/plan';
import { createFileStore } from '@/services/core/file-store';
import type { ExportOptions } from '@/services/media/types';

import { createMediaInspector } from './media-inspector';

export { expect } from '@playwright/test';

/** tests/fixtures/engine/generate.sh describes the picture and the sound of these files. */
export const getFixturePath = (fileName: string) => path.resolve('tests/fixtures/engine', fileName);
export const getFixtureUri = (fileName: string) => pathToFileURL(getFixturePath(fileName)).href;

function createEngineFixture(browser, rootDirectory: string) {
  const files = createFileStore(createNodeFileSystem(rootDirectory));
  const pages: Page[] = [];
  const initScripts: (() => void)[] = [];
  const engine = createChromiumMediaEngine(browser, files, {
    async preparePage(page) {
      pages.push(page);
      for (const script of initScripts) await page.addInitScript(script);
    },
  });

  async function createClip(fileName: string, changes: Partial<DraftContent> = {}) {
    const uri = getFixtureUri(fileName);
    const source = { uri, ...(await engine.probe(uri)) };
    return { source, draft: { ...createDraftContent(source.durationMs), ...changes } };
  }

  async function exportClips(clips, options: Partial<ExportRequest & ExportOptions> = {}) {
    const plan = createExportPlan({ clips, ratios: ['16:9'], maxSizeBytes: null, ...options });
    const videos = await engine.exportVideos(plan, {
      getOutputPath: (ratio) => `${ratio.replace(':', 'x')}.mp4`,
      ...options,
    });
    return videos.map((video) => ({ ...video, bytes: readFileSync(path.join(rootDirectory, video.path)) }));
  }

  return {
    ...engine,
    files,
    /** The engine's pages, oldest first. */
    pages,
    /** Scripts that change the browser's behaviour before the engine loads. */
    initScripts,
    createClip,
    exportClips,
    listPaths: async () => (await files.list('.')).map((entry) => entry.path).sort(),
  };
}

/** Runs the real engine through the app's bridge, without the preview. */
export const test = baseTest.extend<{
  engine: ReturnType<typeof createEngineFixture>;
  inspector: ReturnType<typeof createMediaInspector>;
}>({
  async engine({ browser }, use, testInfo) {
    const engine = createEngineFixture(browser, testInfo.outputPath('documents'));
    await use(engine);
    await Promise.all(engine.pages.map((page) => page.close()));
  },
  inspector: ({ page }, use) => use(createMediaInspector(page)),
});
