import type { CoreServices } from '@/services/core/types';
import type { CaptureServices } from './types';

export function createPhoneCaptureServices(core: CoreServices): CaptureServices {
  return {};
}
