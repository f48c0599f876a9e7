const NO_BREAK_SPACE = '\u00a0';
const RIGHT_TO_LEFT_MARK = '\u200f';
const [FIRST_STRONG_ISOLATE, POP_DIRECTIONAL_ISOLATE] = ['\u2068', '\u2069'];

export type Fact = string | false | null | undefined;

/** Keeps each number in `text` on one line with the word after it. */
export const attachUnits = (text: string) => text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);

/**
 * Joins the non-empty `facts` into a line such as "2 videos · 3 notes". A number wraps together with its unit.
 * In a right-to-left line each fact is isolated, since a Latin title would otherwise reorder the numbers next to it.
 */
export function joinFacts(facts: readonly Fact[], direction: 'ltr' | 'rtl'): string {
  const texts = facts.flatMap((fact) => (fact ? [attachUnits(fact)] : []));
  const isolate = (text: string) => RIGHT_TO_LEFT_MARK + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
  return (direction === 'rtl' ? texts.map(isolate) : texts).join(`${NO_BREAK_SPACE}· `);
}
