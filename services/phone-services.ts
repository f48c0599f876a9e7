import { createPhoneBriefServices } from './brief/phone';
import { createPhoneCaptureServices } from './capture/phone';
import { createPhoneCipherServices } from './cipher/phone';
import { createPhoneCloudServices } from './cloud/phone';
import { createPhoneCoreServices } from './core/phone';
import { createPhoneLanguageServices } from './language/phone';
import { createPhoneMediaServices } from './media/phone';
import { createPhonePrintingServices } from './printing/phone';
import { createPhoneSharingServices } from './sharing/phone';
import { createPhoneVoiceServices } from './voice/phone';
import type { Services } from './services';

export function createPhoneServices(): Services {
  const core = createPhoneCoreServices();
  return {
    ...core,
    ...createPhoneBriefServices(),
    ...createPhoneVoiceServices(),
    ...createPhoneMediaServices(core),
    ...createPhoneSharingServices(core),
    ...createPhoneCaptureServices(core),
    ...createPhoneLanguageServices(),
    ...createPhoneCloudServices(),
    ...createPhonePrintingServices(core),
    ...createPhoneCipherServices(),
  };
}
