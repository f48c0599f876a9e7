import { requireNativeModule } from 'expo';

interface BriefFilesModule {
  /** Returns the file's name. The last segment of an Android `content:` URI is often only the provider's ID. */
  getDisplayName(uri: string): Promise<string>;
  /** Writes an upright JPEG with `scale` pixels per point, and at most `maxSide` pixels a side. */
  renderPdfPage(pdfUri: string, pageIndex: number, scale: number, maxSide: number, outputUri: string): Promise<void>;
}

/** The app's own native module, in modules/brief-files. */
export const briefFiles = requireNativeModule<BriefFilesModule>('BriefFiles');
