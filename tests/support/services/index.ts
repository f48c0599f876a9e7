import { createTestBriefServices } from './brief';
import { createTestCaptureServices } from './capture';
import { createTestCipherServices } from './cipher';
import { createTestCloudServices } from './cloud';
import { createTestCoreServices } from './core';
import { createTestLanguageServices } from './language';
import { createTestMediaServices } from './media';
import { createTestPrintingServices } from './printing';
import { createTestSharingServices } from './sharing';
import { createTestVoiceServices } from './voice';

export async function createTestServices() {
  const core = await createTestCoreServices();
  return {
    ...core,
    ...createTestBriefServices(),
    ...createTestVoiceServices(),
    ...createTestMediaServices(core),
    ...createTestSharingServices(),
    ...createTestCaptureServices(core),
    ...createTestLanguageServices(),
    ...createTestCloudServices(core),
    ...createTestPrintingServices(core),
    ...createTestCipherServices(),
  };
}
