import type { ComponentType } from 'react';

import type { PageSize } from '@/lib/presentation/options';

export interface PrintJob extends PageSize {
  html: string;
}

export interface Printer {
  /** Prints `job` without margins and stores the PDF at `path`, replacing any file there. */
  printToFile(job: PrintJob, path: string): Promise<void>;
  /** Reads the stored file at `path` for a data URI, the only form in which iOS prints a local image. */
  readBase64(path: string): Promise<string>;
}

export interface PdfViewerProps {
  uri: string;
  /** Shows only the first page, without scrolling. */
  isSinglePage?: boolean;
  onError(): void;
}

export interface PrintingServices {
  printer: Printer;
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
}
