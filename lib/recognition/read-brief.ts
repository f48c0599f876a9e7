import { throwIfCancelled, UserError } from '@/lib/user-error';

import { assertBriefSize, assertCharacterCount, assertPageCount } from './brief-limits';
import { createPageRecognizer } from './page-recognizer';
import type { BriefFile, BriefSource, ImportedBrief, PdfDocument, PdfReader, TextRecognizer } from './types';

/** A page with less text is treated as a scan, whose text layer may hold only a header or a watermark. */
const MIN_TEXT_LAYER_LENGTH = 80;
const PAGE_SEPARATOR = '\n\n';

export interface ReadingProgress {
  pageIndex: number;
  pageCount: number;
}

export interface ReadBriefOptions {
  pdfReader: PdfReader;
  textRecognizer: TextRecognizer;
  /** Calls `read` with the URI of an upright copy of `photo`. */
  withUprightPhoto(photo: BriefFile, read: (imageUri: string) => Promise<string>): Promise<string>;
  /** Rejects with CancelledError if the user gives no password. */
  requestPassword(request: { fileName: string; failedAttemptCount: number }): Promise<string>;
  onProgress(progress: ReadingProgress): void;
  signal?: AbortSignal;
}

type PageReader = () => Promise<string>;
type OpenPdf = { document: PdfDocument; isProtected: boolean };

async function openPdf(file: BriefFile, { pdfReader, requestPassword, signal }: ReadBriefOptions): Promise<OpenPdf> {
  assertBriefSize(file);
  let password: string | undefined;
  for (let failedAttemptCount = 0; ; failedAttemptCount += 1) {
    const document = await pdfReader.open(file.uri, password).catch((cause: unknown) => {
      throw new UserError('brief.error.unreadablePdf', { name: file.name }, { cause });
    });
    if (document) return { document, isProtected: password !== undefined };
    throwIfCancelled(signal);
    password = await requestPassword({ fileName: file.name, failedAttemptCount });
  }
}

function listPdfPages({ document, isProtected }: OpenPdf, recognizePage: (uri: string) => Promise<string>) {
  return Array.from({ length: document.pageCount }, (_, pageIndex): PageReader => async () => {
    const layerText = (await document.readPageText(pageIndex)).trim();
    if (isProtected || layerText.length >= MIN_TEXT_LAYER_LENGTH) return layerText;
    const recognizedText = await recognizePage(await document.renderPage(pageIndex));
    // The text layer is exact, so recognition replaces it only where it finds much more.
    return recognizedText.length > layerText.length * 2 ? recognizedText : layerText;
  });
}

async function readPages(pages: PageReader[], { onProgress, signal }: ReadBriefOptions): Promise<string[]> {
  const pageTexts: string[] = [];
  let characterCount = 0;
  for (const [pageIndex, readPage] of pages.entries()) {
    throwIfCancelled(signal);
    onProgress({ pageIndex, pageCount: pages.length });
    const pageText = await readPage();
    if (pageText === '') continue;
    characterCount += pageText.length + (pageTexts.length > 0 ? PAGE_SEPARATOR.length : 0);
    assertCharacterCount(characterCount);
    pageTexts.push(pageText);
  }
  throwIfCancelled(signal);
  return pageTexts;
}

function createNoTextError(sources: BriefSource[], openPdfs: OpenPdf[]): UserError {
  if (sources.every(({ type }) => type === 'text')) return new UserError('brief.error.emptyText');
  const isProtected = openPdfs.some((pdf) => pdf.isProtected);
  return new UserError(isProtected ? 'brief.error.protectedScan' : 'brief.error.unsupportedScript');
}

/** Reads `sources`, in order, into one text. Rejects with a UserError if they exceed a limit or give no text. */
export async function readBrief(sources: BriefSource[], options: ReadBriefOptions): Promise<ImportedBrief> {
  const recognizePage = createPageRecognizer(options.textRecognizer, options.signal);
  const openPdfs: OpenPdf[] = [];
  try {
    const pages: PageReader[] = [];
    for (const source of sources) {
      if (source.type === 'text') {
        pages.push(async () => source.text.trim());
      } else if (source.type === 'image') {
        pages.push(() => options.withUprightPhoto(source.file, recognizePage));
      } else {
        const pdf = await openPdf(source.file, options);
        openPdfs.push(pdf);
        pages.push(...listPdfPages(pdf, recognizePage));
      }
      assertPageCount(pages.length);
    }
    const pageTexts = await readPages(pages, options);
    const [firstSource] = sources;
    if (!firstSource || pageTexts.length === 0) throw createNoTextError(sources, openPdfs);
    const skippedPageCount = pages.length - pageTexts.length;
    return { sourceType: firstSource.type, text: pageTexts.join(PAGE_SEPARATOR), skippedPageCount };
  } finally {
    await Promise.allSettled(openPdfs.map(({ document }) => document.close()));
  }
}
