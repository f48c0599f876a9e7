import type { CaptionStyle, DraftContent } from '@/lib/draft/draft';
import { clamp } from '@/lib/math';
import type { Ratio } from '@/shared/ratio';

export function applyCaptionStyle(content: DraftContent, changes: Partial<CaptionStyle>): DraftContent {
  return { ...content, captionStyle: { ...content.captionStyle, ...changes } };
}

/** Places the captions of `ratio`. `positionY` is clamped to the safe zone. */
export function applyCaptionPosition(content: DraftContent, ratio: Ratio, positionY: number): DraftContent {
  const positions = { ...content.captionStyle.positionY, [ratio]: clamp(positionY, 0, 1) };
  return applyCaptionStyle(content, { positionY: positions });
}
