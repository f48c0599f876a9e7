import type { BriefServices } from '@/services/brief/types';

export function createTestBriefServices(): BriefServices {
  return {
    textRecognizer: { recognize: jest.fn().mockResolvedValue({ blocks: [] }) },
    pdfReader: { open: jest.fn().mockRejectedValue(new Error('The file is not a PDF')) },
    incomingShares: { subscribe: jest.fn(() => jest.fn()) },
    reminders: {
      requestPermission: jest.fn().mockResolvedValue(undefined),
      replaceAll: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps: jest.fn(() => jest.fn()),
    },
  };
}
