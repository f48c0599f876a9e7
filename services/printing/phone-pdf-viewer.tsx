import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewerProps } from './types';

export function PhonePdfViewer({ uri, isSinglePage, onError }: PdfViewerProps) {
  return (
    <PdfRendererView
      source={uri}
      singlePage={isSinglePage}
      style={{ flex: 1, backgroundColor: 'transparent' }}
      onError={onError}
    />
  );
}
