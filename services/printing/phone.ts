import type { CoreServices } from '@/services/core/types';
import type { PrintingServices } from './types';

export function createPhonePrintingServices(core: CoreServices): PrintingServices {
  return {};
}
