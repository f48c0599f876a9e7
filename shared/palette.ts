import { z } from 'zod';

const hexColorSchema = z.string().regex(/^#[\dA-F]{6}$/i);

/** The colours of a presentation. `ink` and `accent` are readable on `paper`, and `ink` is readable on `tint`. */
export const paletteSchema = z.object({
  paper: hexColorSchema,
  tint: hexColorSchema,
  accent: hexColorSchema,
  ink: hexColorSchema,
});
export type Palette = z.infer<typeof paletteSchema>;
