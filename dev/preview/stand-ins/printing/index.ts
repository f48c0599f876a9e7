import type { CoreServices } from '@/services/core/types';
import type { PrintingServices } from '@/services/printing/types';

export function createBrowserPrintingServices(core: CoreServices): PrintingServices {
  return {};
}
