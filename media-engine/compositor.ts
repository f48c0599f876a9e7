import type { DraftContent } from '@/lib/draft/draft';
import { getCropRect, type Size } from '@/lib/export/crop';
import { getCaptionRect } from '@/lib/export/safe-zone';
import type { Ratio } from '@/shared/ratio';

import { createCanvasContext, drawPicture, releaseCanvas } from './canvas';
import { drawCaption } from './caption';
import type { OpenClip } from './timeline';

/** Returns a canvas of `size` and the function that draws each output frame of `ratio` on it. */
export function createCompositor(ratio: Ratio, size: Size) {
  const context = createCanvasContext(size, { alpha: false });
  let caption: (ReturnType<typeof drawCaption> & { text: string; draft: DraftContent }) | undefined;

  /** Returns the image of the cues at `atMs`, which is drawn once and kept until they change. */
  function getCaption(draft: DraftContent, atMs: number) {
    const cues = draft.subtitles.filter(({ startMs, endMs }) => startMs <= atMs && atMs < endMs);
    if (!cues[0]) return undefined;
    const text = cues.map((cue) => cue.text).join('\n');
    if (caption?.text !== text || caption.draft !== draft) {
      if (caption) releaseCanvas(caption.context);
      caption = { ...drawCaption({ text, lang: cues[0].lang, ratio, style: draft.captionStyle }), text, draft };
    }
    return caption;
  }

  return {
    canvas: context.canvas,
    drawFrame(picture: HTMLCanvasElement, { source, draft }: OpenClip, atMs: number): void {
      drawPicture(context, picture, getCropRect(draft.crop[ratio], source.size, ratio, atMs));
      const image = getCaption(draft, atMs);
      if (!image) return;
      const { x, y, width, height } = getCaptionRect(image.size, ratio, draft.captionStyle.positionY[ratio]);
      context.imageSmoothingQuality = 'high';
      // Whole pixels keep the text sharp.
      const [left, top] = [Math.round(x * size.width), Math.round(y * size.height)];
      context.drawImage(image.context.canvas, left, top, width * size.width, height * size.height);
    },
    dispose(): void {
      releaseCanvas(context);
      if (caption) releaseCanvas(caption.context);
    },
  };
}
