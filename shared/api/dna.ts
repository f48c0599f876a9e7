import { z } from 'zod';

import { FRAMINGS } from '@/shared/framing';
import { paletteSchema } from '@/shared/palette';
import { RATIOS } from '@/shared/ratio';

import { createTextSchema, type Endpoint } from './endpoint';

export const MAX_KEYWORDS_LENGTH = 200;
export const MIN_IDEA_COUNT = 3;
export const MAX_IDEA_COUNT = 5;
export const DNA_LAYOUTS = ['centered', 'thirds', 'fullBleed', 'split', 'grid', 'banner'] as const;
export type DnaLayout = (typeof DNA_LAYOUTS)[number];

const ideaSchema = z.object({
  title: z.string(),
  /** Four lines, each "Label: text": mood, wardrobe, palette and layout. */
  body: z.string(),
  palette: paletteSchema,
  layout: z.enum(DNA_LAYOUTS),
});
export type Idea = z.infer<typeof ideaSchema>;

const dnaRequestSchema = z.object({
  keywords: createTextSchema(MAX_KEYWORDS_LENGTH),
  requirements: z
    .object({
      framing: z.enum(FRAMINGS).nullable().default(null),
      ratios: z.array(z.enum(RATIOS)).max(RATIOS.length).default([]),
    })
    .prefault({}),
});
export type DnaRequest = z.infer<typeof dnaRequestSchema>;

export const dnaEndpoints = {
  /** Answers in the language of Accept-Language. */
  suggestIdeas: {
    method: 'POST',
    path: '/dna',
    access: 'public',
    body: dnaRequestSchema,
    response: z.object({
      ideas: z.array(ideaSchema).min(MIN_IDEA_COUNT).max(MAX_IDEA_COUNT),
      /** No keyword matched a style. */
      isGeneral: z.boolean(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
