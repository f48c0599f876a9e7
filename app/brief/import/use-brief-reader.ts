import { useState } from 'react';

import { useCancellableWork } from '@/hooks/use-cancellable-work';
import { useServices } from '@/hooks/use-services';
import { readBrief, type ReadingProgress } from '@/lib/recognition/read-brief';
import type { BriefFile, BriefSource } from '@/lib/recognition/types';
import { CancelledError } from '@/lib/user-error';

/** Keeps small print legible on a photo of a whole page. */
const OCR_PHOTO_OPTIONS = { maxSide: 3000, quality: 0.92 };

export interface PasswordRequest {
  fileName: string;
  failedAttemptCount: number;
  isChecking: boolean;
  submit(password: string): void;
  abandon(): void;
}

/** Reads sources into text, with progress, password prompts and cancellation. It saves nothing. */
export function useBriefReader(onError: (error: unknown, sources: BriefSource[]) => void) {
  const { pdfReader, textRecognizer, photos, pickers } = useServices();
  const [pageProgress, setPageProgress] = useState<ReadingProgress | null>(null);
  const [passwordRequest, setPasswordRequest] = useState<PasswordRequest | null>(null);

  async function withUprightPhoto(photo: BriefFile, read: (imageUri: string) => Promise<string>) {
    const jpeg = await photos.convertToJpeg(photo, OCR_PHOTO_OPTIONS);
    return read(jpeg.uri).finally(() => pickers.discard(jpeg));
  }

  /** The request stays until the password has opened the file, so a wrong one does not close and reopen the sheet. */
  const requestPassword = (file: Pick<PasswordRequest, 'fileName' | 'failedAttemptCount'>) =>
    new Promise<string>((resolve, reject) => {
      const request: PasswordRequest = {
        ...file,
        isChecking: false,
        submit(password) {
          setPasswordRequest({ ...request, isChecking: true });
          resolve(password);
        },
        abandon: () => reject(new CancelledError()),
      };
      setPasswordRequest(request);
    });

  const work = useCancellableWork(async (_services, sources: BriefSource[], { signal, onProgress }) => {
    function reportProgress(progress: ReadingProgress) {
      setPasswordRequest(null);
      setPageProgress(progress);
      onProgress(progress.pageIndex / progress.pageCount);
    }
    setPasswordRequest(null);
    setPageProgress(null);
    try {
      const dependencies = { pdfReader, textRecognizer, withUprightPhoto, requestPassword };
      return await readBrief(sources, { ...dependencies, signal, onProgress: reportProgress });
    } catch (error) {
      onError(error, sources);
      throw error;
    }
  });

  return {
    read: work.start,
    brief: work.result,
    isReading: work.isRunning || work.result !== undefined,
    pageProgress,
    remainingMs: work.progress.remainingMs,
    passwordRequest,
    /** Returns at once, although the page in progress finishes in the background. */
    cancel() {
      passwordRequest?.abandon();
      work.cancel();
      work.reset();
    },
  };
}
