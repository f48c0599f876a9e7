import { COLORS } from '@/constants/design-tokens';
import type { CaptionStyle } from '@/lib/draft/draft';
import { countGraphemes, getTextDirection, wrapCaption } from '@/lib/export/caption-layout';
import { FULL_SIZES, SAFE_ZONES } from '@/lib/export/safe-zone';
import type { CaptionImage, CaptionRequest } from '@/lib/media/media-types';
import { getReadingLimits, MAX_LINE_COUNT } from '@/lib/subtitles/cue-limits';

import { createCanvasContext, releaseCanvas, type CanvasContext } from './canvas';

/** The system's fonts cover every script, and the canvas shapes them. */
export const FONT_FAMILY = '-apple-system, Roboto, "Noto Sans", sans-serif';
/** Pixels at full output size. */
const FONT_SIZE = 52;
/** At this size a full line of capitals fits the narrowest safe zone. */
const MIN_FONT_SIZE = 26;
const FONT_SIZE_STEP = 0.95;
/** More text than this cannot fit in a safe zone at MIN_FONT_SIZE. */
const MAX_TEXT_LENGTH = 1000;
// Multiples of the font size.
const LINE_HEIGHT = 1.35;
const PADDING_X = 0.4;
const PADDING_Y = 0.2;
const CORNER_RADIUS = 0.25;
const OUTLINE_WIDTH = 0.16;

const { scrim, onScrim, accent, onAccent, surface, text: ink } = COLORS.light;
const PRESET_COLORS: Record<CaptionStyle['preset'], { text: string; box?: string; outline?: string }> = {
  box: { text: onScrim, box: `${scrim}BF` },
  outline: { text: onScrim, outline: scrim },
  gold: { text: onAccent, box: accent },
  light: { text: ink, box: surface },
};

const getFont = (fontSize: number) => `600 ${fontSize}px ${FONT_FAMILY}`;

/**
 * Returns the layout with the largest font, up to the style's, that keeps the text to two lines in the safe zone.
 * Text that is too long for that gets as few lines as a readable font allows.
 */
function layOutCaption(context: CanvasContext, { text, lang, ratio, style }: CaptionRequest) {
  const { charactersPerLine } = getReadingLimits(lang);
  const maxWidth = Math.floor(SAFE_ZONES[ratio].width * FULL_SIZES[ratio].width);
  const maxHeight = Math.floor(SAFE_ZONES[ratio].height * FULL_SIZES[ratio].height);

  function wrapText(fontSize: number) {
    context.font = getFont(fontSize);
    const measureWidth = (line: string) => Math.ceil(context.measureText(line).width + 2 * PADDING_X * fontSize);
    const fitsLine = (line: string) => measureWidth(line) <= maxWidth && countGraphemes(line) <= charactersPerLine;
    const lines = wrapCaption(text.slice(0, MAX_TEXT_LENGTH), fitsLine);
    const width = Math.min(maxWidth, Math.max(1, ...lines.map(measureWidth)));
    return { lines, fontSize, width, height: Math.ceil((lines.length * LINE_HEIGHT + 2 * PADDING_Y) * fontSize) };
  }

  const smallestLayout = wrapText(MIN_FONT_SIZE);
  const maxLineCount = Math.max(MAX_LINE_COUNT, smallestLayout.lines.length);
  for (let fontSize = FONT_SIZE * style.scale; fontSize > MIN_FONT_SIZE; fontSize *= FONT_SIZE_STEP) {
    const layout = wrapText(fontSize);
    if (layout.lines.length <= maxLineCount && layout.height <= maxHeight) return layout;
  }
  return { ...smallestLayout, height: Math.min(smallestLayout.height, maxHeight) };
}

/** Draws a caption at full output size on a canvas of its own, which the caller releases. */
export function drawCaption(request: CaptionRequest) {
  const context = createCanvasContext({ width: 1, height: 1 });
  // The language selects between Chinese, Japanese and Korean glyph forms, and WebKit reads it from the document.
  context.canvas.lang = request.lang;
  document.body.append(context.canvas);
  const { lines, fontSize, width, height } = layOutCaption(context, request);
  Object.assign(context.canvas, { width, height });

  const colors = PRESET_COLORS[request.style.preset];
  if (colors.box && lines.length > 0) {
    context.fillStyle = colors.box;
    context.roundRect(0, 0, width, height, CORNER_RADIUS * fontSize);
    context.fill();
  }
  context.font = getFont(fontSize);
  context.direction = getTextDirection(request.text);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = colors.text;
  context.lineJoin = 'round';
  context.lineWidth = OUTLINE_WIDTH * fontSize;
  lines.forEach((line, index) => {
    const y = (PADDING_Y + (index + 0.5) * LINE_HEIGHT) * fontSize;
    if (colors.outline) {
      context.strokeStyle = colors.outline;
      context.strokeText(line, width / 2, y);
    }
    context.fillText(line, width / 2, y);
  });
  context.canvas.remove();
  const frame = FULL_SIZES[request.ratio];
  return { context, size: { width: width / frame.width, height: height / frame.height } };
}

export function renderCaption(request: CaptionRequest): CaptionImage {
  const { context, size } = drawCaption(request);
  const uri = context.canvas.toDataURL('image/png');
  releaseCanvas(context);
  return { ...size, uri };
}
