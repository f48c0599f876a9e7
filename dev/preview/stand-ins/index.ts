import { createBrowserBriefServices } from './brief';
import { createBrowserCaptureServices } from './capture';
import { createBrowserCipherServices } from './cipher';
import { createBrowserCloudServices } from './cloud';
import { createBrowserCoreServices } from './core';
import { createBrowserLanguageServices } from './language';
import { createBrowserMediaServices } from './media';
import { createBrowserPrintingServices } from './printing';
import { createBrowserSharingServices } from './sharing';
import { createBrowserVoiceServices } from './voice';

export async function createBrowserServices() {
  const core = await createBrowserCoreServices();
  return {
    ...core,
    ...createBrowserBriefServices(),
    ...createBrowserVoiceServices(),
    ...createBrowserMediaServices(core),
    ...createBrowserSharingServices(core),
    ...createBrowserCaptureServices(core),
    ...createBrowserLanguageServices(),
    ...createBrowserCloudServices(),
    ...createBrowserPrintingServices(core),
    ...createBrowserCipherServices(),
  };
}
