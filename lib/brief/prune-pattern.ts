export const NO_MATCH = '(?!)';

export interface PrunedPattern {
  source: string;
  /** Every match contains one of these phrases. The list is empty if nothing can match. */
  keywords: string[];
}

/** A phrase whose last letter has no quantifier, a group's opening, a class, an escape, a count, or one character. */
const TOKEN = /[a-z \u0400-\u1fff\u3040-\ud7af]+(?![?*{])|\(\?<?[:=!]|\[[^\]]*\]|\\.|\{[\d,]*\}|[^]/g;
const LETTER_FIRST = /^[a-z \u0400-\u1fff\u3040-\ud7af]/;
const CJK_CLASS = /^\[[\u3040-\ud7af]+\]$/;
const OPTIONAL_QUANTIFIER = /^(?:[?*]|\{0)/;
/** Any text contains the empty phrase. */
const ANY_TEXT = [''];

export const removeSeparators = (text: string) => text.replace(/[ -]/g, '');

const getMinLength = (phrases: string[]) => Math.min(...phrases.map(({ length }) => length));

/** Returns the phrases of `unspacedText` that can match `token`. */
function findPhrases(token: string, unspacedText: string): string[] {
  if (LETTER_FIRST.test(token)) {
    const phrase = token.includes(' ') ? removeSeparators(token) : token;
    return unspacedText.includes(phrase) ? [phrase] : [];
  }
  return CJK_CLASS.test(token) ? [...token.slice(1, -1)].filter((word) => unspacedText.includes(word)) : ANY_TEXT;
}

/**
 * Removes the alternatives of `pattern` that need a phrase which `unspacedText` lacks. `pattern` must have no capture
 * groups, and `unspacedText` is a result of `removeSeparators`.
 */
export function prunePattern(pattern: string, unspacedText: string): PrunedPattern {
  const tokens = pattern.match(TOKEN) ?? [];
  let index = 0;

  function skipSequence(): void {
    for (let depth = 0; index < tokens.length; index++) {
      const token = tokens[index];
      if (depth === 0 && (token === '|' || token === ')')) return;
      if (token === ')') depth--;
      else if (token?.[0] === '(') depth++;
    }
  }

  /** Reads one alternative, and returns null if it cannot match. */
  function readSequence(): PrunedPattern | null {
    let source = '';
    let keywords = ANY_TEXT;
    for (let token = tokens[index]; token !== undefined && token !== '|' && token !== ')'; token = tokens[index]) {
      index++;
      const group = token[0] === '(' ? readAlternatives() : null;
      source += group ? `${token}${group.source})` : token;
      if ((group && token.endsWith('!')) || OPTIONAL_QUANTIFIER.test(tokens[index] ?? '')) continue;
      const phrases = group ? group.keywords : findPhrases(token, unspacedText);
      if (phrases.length === 0) {
        skipSequence();
        return null;
      }
      // Longer phrases are rarer.
      if (phrases !== ANY_TEXT && getMinLength(phrases) > getMinLength(keywords)) keywords = phrases;
    }
    return { source, keywords };
  }

  function readAlternatives(): PrunedPattern {
    const sources: string[] = [];
    const keywords: string[] = [];
    do {
      const sequence = readSequence();
      if (!sequence) continue;
      sources.push(sequence.source);
      keywords.push(...sequence.keywords);
    } while (tokens[index++] === '|');
    return { source: sources.length > 0 ? sources.join('|') : NO_MATCH, keywords };
  }

  return readAlternatives();
}
