import type { CoreServices } from '@/services/core/types';
import type { CaptureServices } from '@/services/capture/types';

export function createBrowserCaptureServices(core: CoreServices): CaptureServices {
  return {};
}
