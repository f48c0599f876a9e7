import { createBlobUri } from '@/dev/preview/stand-ins/core/browser-blobs';
import type { BriefSource } from '@/lib/recognition/types';
import type { BriefServices, IncomingShares, Reminders } from '@/services/brief/types';

import { browserPdfReader } from './browser-pdf-reader';
import { createBrowserTextRecognizer } from './browser-text-recognizer';

async function toBriefSource(file: File): Promise<BriefSource> {
  const { name, size: sizeBytes, type: mimeType } = file;
  if (mimeType === 'text/plain') return { type: 'text', text: await file.text() };
  const type = mimeType.startsWith('image/') ? 'image' : 'pdf';
  return { type, file: { uri: createBlobUri(file), name, sizeBytes, mimeType } };
}

/** Dropping files on the page stands in for the system's share menu. */
const browserIncomingShares: IncomingShares = {
  subscribe({ onShare, onError }) {
    const controller = new AbortController();
    function handleDrop(event: DragEvent) {
      event.preventDefault();
      const files = [...(event.dataTransfer?.files ?? [])];
      if (files.length > 0) Promise.all(files.map(toBriefSource)).then(onShare, onError);
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal: controller.signal });
    window.addEventListener('drop', handleDrop, { signal: controller.signal });
    return () => controller.abort();
  },
};

/** A page cannot schedule a notification, so the schedule goes to the console. */
const browserReminders: Reminders = {
  requestPermission: async () => {},
  async replaceAll(reminders) {
    if (reminders.length > 0) console.info('Scheduled reminders', reminders);
  },
  subscribeToTaps: () => () => {},
};

export function createBrowserBriefServices(): BriefServices {
  return {
    textRecognizer: createBrowserTextRecognizer(),
    pdfReader: browserPdfReader,
    incomingShares: browserIncomingShares,
    reminders: browserReminders,
  };
}
