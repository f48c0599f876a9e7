import type { CoreServices } from '@/services/core/types';

export function createTestSharingServices(_core: CoreServices) {
  return {
    sharing: {
      shareFiles: jest.fn().mockResolvedValue(undefined),
      saveToGallery: jest.fn().mockResolvedValue(undefined),
      saveToDirectory: jest.fn().mockResolvedValue(undefined),
    },
  };
}
