/** Markup that only the `markup` tag creates, so a plain string can never reach a document unescaped. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}
export type { Html };

type HtmlValue = Html | string | number | readonly Html[];

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return Array.isArray(value) ? value.join('') : String(value);
}

/** A template tag that escapes every interpolated string. Prettier would reformat a tag named `html`, and add spaces. */
export function markup(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.map((literal, index) => literal + toMarkup(values[index] ?? '')).join(''));
}
