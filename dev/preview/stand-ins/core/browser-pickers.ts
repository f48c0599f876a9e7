import type { PickedFile, Pickers } from '@/services/core/types';

import { createBlobUri, revokeBlobUri } from './browser-blobs';

const toPickedFile = (file: File): PickedFile => ({
  uri: createBlobUri(file),
  name: file.name,
  sizeBytes: file.size,
  mimeType: file.type || null,
});

function chooseFiles(mimeTypes: string[], multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join(), multiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])].map(toPickedFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserPickers: Pickers = {
  pickDocuments: ({ mimeTypes, allowsMultiple = false }) => chooseFiles(mimeTypes, allowsMultiple),
  async pickFromGallery({ mediaType, maxCount }) {
    const files = await chooseFiles([mediaType === 'images' ? 'image/*' : 'video/*'], maxCount > 1);
    return files.slice(0, maxCount);
  },
  takePhoto: () => chooseFiles(['image/*'], false),
  discard: ({ uri }) => revokeBlobUri(uri),
};
