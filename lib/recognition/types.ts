export const WRITING_SYSTEMS = ['latin', 'chinese', 'japanese', 'korean', 'devanagari'] as const;
export type WritingSystem = (typeof WRITING_SYSTEMS)[number];

export interface RecognizedLine {
  text: string;
  frame?: { left: number; top: number; width: number; height: number };
  /** BCP 47 codes, or `und` for an undetermined language. */
  recognizedLanguages: { languageCode: string }[];
}

/** The fields of ML Kit's result that the app reads. ML Kit reports no confidence. */
export interface RecognitionResult {
  blocks: { lines: RecognizedLine[] }[];
}

export interface TextRecognizer {
  /** Runs one model. Every model reads Latin letters besides its own writing system. */
  recognize(imageUri: string, writingSystem: WritingSystem): Promise<RecognitionResult>;
}

export interface PdfDocument {
  pageCount: number;
  readPageText(pageIndex: number): Promise<string>;
  /** Returns the URI of an image that lasts until the next one or `close`. It fails on a protected document. */
  renderPage(pageIndex: number): Promise<string>;
  close(): Promise<void>;
}

export interface PdfReader {
  /** Resolves to null if the document needs a password and `password` is missing or wrong. */
  open(uri: string, password?: string): Promise<PdfDocument | null>;
}

/** 180 dots per inch, at which 10-point type has the 16 pixels per character that ML Kit needs. */
export const PDF_RENDER_SCALE = 2.5;

export interface BriefFile {
  uri: string;
  name: string;
  sizeBytes: number;
  mimeType: string | null;
}

export type BriefSource = { type: 'pdf' | 'image'; file: BriefFile } | { type: 'text'; text: string };

export interface ImportedBrief {
  sourceType: BriefSource['type'];
  text: string;
  /** Pages that gave no text: blank, in an unsupported script, or scanned in a password-protected PDF. */
  skippedPageCount: number;
}
