import { useEffect, useEffectEvent, useRef } from 'react';

import { importVendorModule } from '@/dev/preview/stand-ins/brief/import-vendor-module';
import { getBlob } from '@/dev/preview/stand-ins/core/browser-blobs';
import type { PdfViewerProps } from '@/services/printing/types';

const RENDER_SCALE = 1.5;

async function renderPages(uri: string, isSinglePage: boolean): Promise<HTMLCanvasElement[]> {
  const pdfjs = await importVendorModule<typeof import('pdfjs-dist')>('pdf.min.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
  const pdf = await pdfjs.getDocument({ data: await (await getBlob(uri)).arrayBuffer() }).promise;
  const canvases = Array.from({ length: isSinglePage ? 1 : pdf.numPages }, async (_, pageIndex) => {
    const page = await pdf.getPage(pageIndex + 1);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    canvas.style.width = '100%';
    await page.render({ canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D, viewport }).promise;
    return canvas;
  });
  return Promise.all(canvases).finally(() => pdf.destroy());
}

export function BrowserPdfViewer({ uri, isSinglePage = false, onError }: PdfViewerProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    let isCurrent = true;
    renderPages(uri, isSinglePage).then(
      (canvases) => isCurrent && containerRef.current?.replaceChildren(...canvases),
      () => isCurrent && handleError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, isSinglePage]);
  const overflow = isSinglePage ? 'hidden' : 'auto';
  return (
    <div
      ref={containerRef}
      tabIndex={isSinglePage ? undefined : 0}
      style={{ position: 'absolute', inset: 0, display: 'grid', alignContent: 'start', gap: 16, overflow }}
    />
  );
}
