import type { BriefSource, PdfReader, TextRecognizer } from '@/lib/recognition/types';

export interface IncomingShareListener {
  /** Each file is a copy in the cache, for `Pickers.discard` to delete. */
  onShare(sources: BriefSource[]): void;
  onError(error: unknown): void;
}

export interface IncomingShares {
  /** Reports what other apps share with or open in Sidelight, including what launched it. Returns the unsubscriber. */
  subscribe(listener: IncomingShareListener): () => void;
}

export interface Reminder {
  projectId: string;
  title: string;
  body: string;
  date: Date;
}

export interface Reminders {
  /** Rejects with PermissionDeniedError. Android lists the reminders under `channelName` in its settings. */
  requestPermission(channelName: string): Promise<void>;
  /** Makes `reminders` the only scheduled notifications. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Reports each reminder that the user taps, including one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(onTap: (projectId: string) => void): () => void;
}

export interface BriefServices {
  textRecognizer: TextRecognizer;
  pdfReader: PdfReader;
  incomingShares: IncomingShares;
  reminders: Reminders;
}
