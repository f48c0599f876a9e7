import type { CoreServices } from '@/services/core/types';
import type { PrintingServices } from '@/services/printing/types';

export function createTestPrintingServices(core: CoreServices): PrintingServices {
  return {};
}
