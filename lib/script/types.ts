import { z } from 'zod';

/** A parenthetical, which is shown at the index `offset` of the spoken text and is not spoken. */
export const directionSchema = z.object({ offset: z.number().int().nonnegative(), text: z.string() });
export type Direction = z.infer<typeof directionSchema>;

export interface Speech {
  /** The spoken words only. */
  text: string;
  directions: Direction[];
}

/** UTF-16 indices into the parsed text; `end` is exclusive. */
export interface SourceRange {
  start: number;
  end: number;
}

export interface ParsedLine extends Speech {
  speaker: string;
  /** The scene heading and stage action that precede the line, or an empty string. */
  action: string;
  range: SourceRange;
}
