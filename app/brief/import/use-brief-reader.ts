import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useServices } from '@/hooks/use-services';
import { readBrief, type ReadingProgress } from '@/lib/recognition/read-brief';
import type { BriefFile, BriefSource } from '@/lib/recognition/types';
import { CancelledError } from '@/lib/user-error';

/** Keeps small print legible on a photo of a whole page. */
const OCR_PHOTO_OPTIONS = { maxSide: 3000, quality: 0.92 };

export interface PasswordRequest {
  fileName: string;
  failedAttemptCount: number;
  /** Null cancels the reading. */
  answer(password: string | null): void;
}

/** Reads sources into text, with progress, password prompts and cancellation. It saves nothing. */
export function useBriefReader(onError: (error: unknown, sources: BriefSource[]) => void) {
  const { pdfReader, textRecognizer, photos, pickers } = useServices();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ReadingProgress | null>(null);
  const [passwordRequest, setPasswordRequest] = useState<PasswordRequest | null>(null);

  async function withUprightPhoto(photo: BriefFile, read: (imageUri: string) => Promise<string>) {
    const jpeg = await photos.convertToJpeg(photo, OCR_PHOTO_OPTIONS);
    return read(jpeg.uri).finally(() => pickers.discard(jpeg));
  }

  const requestPassword = (request: Omit<PasswordRequest, 'answer'>) =>
    new Promise<string>((resolve, reject) => {
      setPasswordRequest({
        ...request,
        answer(password) {
          setPasswordRequest(null);
          if (password === null) reject(new CancelledError());
          else resolve(password);
        },
      });
    });

  const mutation = useMutation({
    gcTime: 0,
    mutationFn(sources: BriefSource[]) {
      controllerRef.current = new AbortController();
      setProgress(null);
      const { signal } = controllerRef.current;
      const dependencies = { pdfReader, textRecognizer, withUprightPhoto, requestPassword };
      return readBrief(sources, { ...dependencies, signal, onProgress: setProgress });
    },
    onError,
  });
  useScreenAwake(mutation.isPending);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    read: mutation.mutate,
    brief: mutation.data,
    isReading: mutation.isPending || mutation.isSuccess,
    progress,
    passwordRequest,
    /** Returns at once, although the page in progress finishes in the background. */
    cancel() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
