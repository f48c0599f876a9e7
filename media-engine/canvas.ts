import { COLORS } from '@/constants/design-tokens';
import { getPictureRect, type Rect, type Size } from '@/lib/export/crop';

export type CanvasContext = CanvasRenderingContext2D;

export function createCanvasContext(
  { width, height }: Size,
  settings?: CanvasRenderingContext2DSettings,
): CanvasContext {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d', settings);
  if (!context) throw new Error(`No 2D context is available for a canvas of ${width}×${height}`);
  return context;
}

/** iOS limits the total memory of canvases, and frees it late unless a canvas is emptied. */
export function releaseCanvas({ canvas }: CanvasContext): void {
  canvas.width = 0;
  canvas.remove();
}

/** Fills the canvas with the region `cropRect` of `picture`, on a plain background where the region exceeds it. */
export function drawPicture(context: CanvasContext, picture: HTMLCanvasElement, cropRect: Rect): void {
  const { canvas } = context;
  if (cropRect.width > 1 || cropRect.height > 1) {
    context.fillStyle = COLORS.light.scrim;
    context.fillRect(0, 0, canvas.width, canvas.height);
  }
  const { x, y, width, height } = getPictureRect(cropRect, canvas);
  // Bilinear filtering is the fastest, and skips source pixels only below half size.
  context.imageSmoothingQuality = width < picture.width / 2 ? 'high' : 'low';
  context.drawImage(picture, x, y, width, height);
}
