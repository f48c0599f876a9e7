import { z } from 'zod';

import { RATIOS } from '@/shared/ratio';

const fractionSchema = z.number().min(0).max(1);

export const cropKeyframeSchema = z.object({
  /** Source time. */
  atMs: z.number(),
  /** The crop's centre as a fraction of the upright source picture. */
  centerX: fractionSchema,
  centerY: fractionSchema,
});
export type CropKeyframe = z.infer<typeof cropKeyframeSchema>;

export const cropSchema = z.object({
  /** `track` and `manual` fill the frame; `fit` shows the whole picture on a plain background. */
  mode: z.enum(['track', 'manual', 'fit']),
  /** 1 is the largest crop of the ratio that the source holds. */
  zoom: z.number().min(1),
  /** Interpolated linearly. Empty means the centre; in `track` mode it means that tracking has not run yet. */
  keyframes: z.array(cropKeyframeSchema),
});
export type Crop = z.infer<typeof cropSchema>;

export const subtitleCueSchema = z.object({
  /** Source time. */
  startMs: z.number(),
  endMs: z.number(),
  text: z.string(),
  /** A BCP 47 tag. The cues of one language form a track. */
  lang: z.string(),
});
export type SubtitleCue = z.infer<typeof subtitleCueSchema>;

export const CAPTION_PRESETS = ['box', 'outline', 'gold', 'light'] as const;

export const captionStyleSchema = z.object({
  preset: z.enum(CAPTION_PRESETS),
  /** A multiplier of the default font size. */
  scale: z.number().positive(),
  /** The caption's vertical position inside each ratio's safe zone: 0 is the top and 1 the bottom. */
  positionY: z.record(z.enum(RATIOS), fractionSchema),
  /** The language of the track that is shown and exported; null selects the first cue's language. */
  lang: z.string().nullable(),
});
export type CaptionStyle = z.infer<typeof captionStyleSchema>;

export const draftContentSchema = z
  .object({
    trimInMs: z.number().min(0),
    trimOutMs: z.number(),
    crop: z.record(z.enum(RATIOS), cropSchema),
    subtitles: z.array(subtitleCueSchema),
    captionStyle: captionStyleSchema,
  })
  .refine(({ trimInMs, trimOutMs }) => trimOutMs > trimInMs, 'trimOutMs must be greater than trimInMs');
export type DraftContent = z.infer<typeof draftContentSchema>;

/** Returns the draft of an unedited take of `durationMs`. */
export function createDraftContent(durationMs: number): DraftContent {
  const crop: Crop = { mode: 'track', zoom: 1, keyframes: [] };
  return {
    trimInMs: 0,
    trimOutMs: durationMs,
    crop: { '16:9': crop, '9:16': crop, '4:5': crop },
    subtitles: [],
    captionStyle: { preset: 'box', scale: 1, positionY: { '16:9': 1, '9:16': 1, '4:5': 1 }, lang: null },
  };
}

/** Returns the cues of the track that the draft shows and exports. */
export function getActiveCues({ subtitles, captionStyle }: DraftContent): SubtitleCue[] {
  const activeLang = captionStyle.lang ?? subtitles[0]?.lang;
  return subtitles.filter((cue) => cue.lang === activeLang);
}

export const getTrimmedDurationMs = ({ trimInMs, trimOutMs }: DraftContent) => trimOutMs - trimInMs;
