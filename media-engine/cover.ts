import { COLORS } from '@/constants/design-tokens';
import { getFrameSize, getShortSide } from '@/lib/export/bitrate';
import { getTextDirection } from '@/lib/export/caption-layout';
import { getCropRect } from '@/lib/export/crop';
import { SAFE_ZONES } from '@/lib/export/safe-zone';
import type { CoverRequest } from '@/lib/media/media-types';
import { SECOND_MS } from '@/shared/units';

import { createCanvasContext, drawPicture, releaseCanvas, type CanvasContext } from './canvas';
import { FONT_FAMILY } from './caption';
import { withFrame } from './frames';
import type { MediaSource } from './source';

const JPEG_QUALITY = 0.92;
/** Clears the strip that a profile grid crops from the bottom of a cover. A fraction of the height. */
const BOTTOM_MARGIN = 0.1;
/** Font sizes are fractions of the short side. */
const NAME_STYLE = { fontSize: 0.08, fontWeight: 700, color: COLORS.dark.onScrim };
const ROLE_STYLE = { fontSize: 0.048, fontWeight: 600, color: COLORS.dark.accent };
const LINE_HEIGHT = 1.35;

type Cover = Omit<CoverRequest, 'uri'>;

/** Draws the name above the role at the bottom, over a gradient that keeps them readable on any picture. */
function drawTitles(context: CanvasContext, { name = '', role = '', ratio }: Cover): void {
  const linesFromBottom = [
    { ...ROLE_STYLE, text: role.trim() },
    { ...NAME_STYLE, text: name.trim() },
  ].filter(({ text }) => text !== '');
  if (linesFromBottom.length === 0) return;

  const { width, height } = context.canvas;
  const shortSide = getShortSide(context.canvas);
  let baselineY = height * (1 - BOTTOM_MARGIN);
  const gradient = context.createLinearGradient(0, baselineY - 0.35 * shortSide, 0, baselineY);
  gradient.addColorStop(0, `${COLORS.dark.scrim}00`);
  gradient.addColorStop(1, `${COLORS.dark.scrim}B8`);
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);

  const maxWidth = width * (1 - 2 * SAFE_ZONES[ratio].x);
  context.textAlign = 'center';
  for (const { text, fontSize, fontWeight, color } of linesFromBottom) {
    const getFont = (scale: number) => `${fontWeight} ${scale * fontSize * shortSide}px ${FONT_FAMILY}`;
    context.font = getFont(1);
    context.font = getFont(Math.min(1, maxWidth / context.measureText(text).width));
    context.direction = getTextDirection(text);
    context.fillStyle = color;
    context.fillText(text, width / 2, baselineY);
    baselineY -= fontSize * shortSide * LINE_HEIGHT;
  }
}

/** Returns the cover as a JPEG whose short side is the source's. */
export async function renderCover(source: MediaSource, cover: Cover) {
  const size = getFrameSize(cover.ratio, getShortSide(source.size));
  const context = createCanvasContext(size, { alpha: false });
  try {
    const cropRect = getCropRect(cover.crop, source.size, cover.ratio, cover.atMs);
    await withFrame(source, cover.atMs / SECOND_MS, (picture) => drawPicture(context, picture, cropRect));
    drawTitles(context, cover);
    const blob = await new Promise<Blob | null>((resolve) =>
      context.canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
    );
    if (!blob) throw new Error(`A canvas of ${size.width}×${size.height} could not be encoded as JPEG`);
    return { ...size, bytes: new Uint8Array(await blob.arrayBuffer()) };
  } finally {
    releaseCanvas(context);
  }
}
