import { create } from 'zustand';

import type { UploadableExport } from '@/db/uploadable-exports';
import { sumSizes } from '@/lib/rooms/upload-check';

export interface Upload {
  id: string;
  roomId: string;
  source: UploadableExport;
  controller: AbortController;
  /** The share that has been sent, from 0 to 1. */
  fraction: number;
  /** Set once the server has stored the video. */
  videoId?: string;
  /** Set when the attempt has failed. Only the user starts another. */
  error?: unknown;
}

/** Uploads outlive the screen that starts them. They are held in memory only, so none resumes by itself. */
export const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

const changeUploads = (change: (uploads: Upload[]) => Upload[]) =>
  useUploadStore.setState(({ uploads }) => ({ uploads: change(uploads) }));

export const addUpload = (upload: Upload) => changeUploads((uploads) => [...uploads, upload]);

export const updateUpload = (uploadId: string, changes: Partial<Upload>) =>
  changeUploads((uploads) => uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)));

export const removeUpload = (uploadId: string) =>
  changeUploads((uploads) => uploads.filter((upload) => upload.id !== uploadId));

export function cancelUpload(upload: Upload): void {
  upload.controller.abort();
  removeUpload(upload.id);
}

export function cancelRoomUploads(roomId: string): void {
  useUploadStore
    .getState()
    .uploads.filter((upload) => upload.roomId === roomId)
    .forEach(cancelUpload);
}

export const isSending = (upload: Upload) => !upload.videoId && !upload.error;

export const isSendingExport = (roomId: string, exportId: string) =>
  useUploadStore
    .getState()
    .uploads.some((upload) => upload.roomId === roomId && upload.source.id === exportId && isSending(upload));

/** Returns the quota that the uploads in progress will use. */
export const useSendingBytes = () =>
  useUploadStore(({ uploads }) => sumSizes(uploads.filter(isSending).map((upload) => upload.source)));

export const useSendingCount = (roomId: string) =>
  useUploadStore(({ uploads }) => uploads.filter((upload) => upload.roomId === roomId && isSending(upload)).length);
