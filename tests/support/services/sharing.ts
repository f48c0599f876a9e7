export function createTestSharingServices() {
  return {
    sharing: {
      shareFiles: jest.fn().mockResolvedValue(undefined),
      saveToGallery: jest.fn().mockResolvedValue(undefined),
      saveToDirectory: jest.fn().mockResolvedValue(undefined),
    },
  };
}
