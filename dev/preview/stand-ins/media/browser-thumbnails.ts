import { createBlobUri } from '@/dev/preview/stand-ins/core/browser-blobs';
import type { FileStore } from '@/services/core/file-store';
import { THUMBNAIL_MAX_SIDE, THUMBNAIL_QUALITY, type Thumbnails } from '@/services/media/types';
import { SECOND_MS } from '@/shared/units';

function waitForEvent(video: HTMLVideoElement, type: 'loadeddata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(type, resolve, { once: true });
    video.onerror = () => reject(new Error(`The video at ${video.src} failed to load: ${video.error?.message}`));
  });
}

async function captureFrame(videoUri: string, atMs: number): Promise<Blob> {
  const video = Object.assign(document.createElement('video'), { src: videoUri, muted: true, preload: 'auto' });
  try {
    await waitForEvent(video, 'loadeddata');
    video.currentTime = atMs / SECOND_MS;
    await waitForEvent(video, 'seeked');
    const scale = Math.min(1, THUMBNAIL_MAX_SIDE / Math.max(video.videoWidth, video.videoHeight));
    const canvas = new OffscreenCanvas(Math.round(video.videoWidth * scale), Math.round(video.videoHeight * scale));
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: THUMBNAIL_QUALITY });
  } finally {
    // Releases the decoder.
    video.removeAttribute('src');
    video.load();
  }
}

export const createBrowserThumbnails = (files: FileStore): Thumbnails => ({
  create: async (videoUri, atMs) => createBlobUri(await captureFrame(videoUri, atMs)),
  async save(videoUri, atMs, outputPath) {
    const blob = await captureFrame(videoUri, atMs);
    await files.writeBytes(outputPath, new Uint8Array(await blob.arrayBuffer()));
  },
});
