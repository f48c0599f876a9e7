import { File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { AppState } from 'react-native';

import { createId } from '@/lib/id';
import { assertBriefSize } from '@/lib/recognition/brief-limits';
import type { BriefSource } from '@/lib/recognition/types';
import { UserError } from '@/lib/user-error';

import { briefFiles } from './phone-brief-files';
import type { IncomingShares } from './types';

const FILE_URL_PATTERN = /^(file|content):\/\//;

/** Copies the file, because the sender's grant and the share extension's copy both end with the share. */
async function receiveFile(uri: string, declaredMimeType?: string): Promise<BriefSource> {
  const original = new File(uri);
  const name = await briefFiles.getDisplayName(uri);
  const sizeBytes = original.size;
  const mimeType = original.type || declaredMimeType || '';
  assertBriefSize({ name, sizeBytes });
  if (mimeType === 'text/plain') return { type: 'text', text: await original.text() };
  const isImage = mimeType.startsWith('image/');
  if (!isImage && mimeType !== 'application/pdf') throw new UserError('brief.error.unsupportedFile', { name });
  const copy = new File(Paths.cache, createId());
  await original.copy(copy);
  return { type: isImage ? 'image' : 'pdf', file: { uri: copy.uri, name, sizeBytes, mimeType } };
}

async function receivePayload({ shareType, value, mimeType }: SharePayload): Promise<BriefSource> {
  return shareType === 'text' || shareType === 'url' ? { type: 'text', text: value } : receiveFile(value, mimeType);
}

async function receiveSharedPayloads(): Promise<BriefSource[]> {
  const payloads = getSharedPayloads();
  return payloads.length > 0 ? Promise.all(payloads.map(receivePayload)).finally(clearSharedPayloads) : [];
}

async function receiveOpenedFile(uri: string): Promise<BriefSource[]> {
  const file = new File(uri);
  // A restart repeats the launch URL, whose file has been deleted or whose grant has ended.
  if (!file.exists) return [];
  try {
    return [await receiveFile(uri)];
  } finally {
    // "Open in" on iOS leaves its own copy in the app's inbox.
    if (uri.includes('/Documents/Inbox/')) file.delete();
  }
}

export const phoneIncomingShares: IncomingShares = {
  subscribe({ onShare, onError }) {
    // One share raises both a URL event and a state change, so the queue keeps it from being received twice.
    let queue = Promise.resolve();
    function receive(url: string | null) {
      queue = queue
        .then(() => (url && FILE_URL_PATTERN.test(url) ? receiveOpenedFile(url) : receiveSharedPayloads()))
        .then((sources) => (sources.length > 0 ? onShare(sources) : undefined))
        .catch(onError);
    }
    getInitialURL().then(receive, onError);
    const subscriptions = [
      addEventListener('url', ({ url }) => receive(url)),
      AppState.addEventListener('change', (status) => status === 'active' && receive(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
