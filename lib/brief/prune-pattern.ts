export const NO_MATCH = '(?!)';

export interface PrunedPattern {
  source: string;
  /** Every match contains one of these phrases. The list is empty if nothing can match. */
  keywords: string[];
}

const TOKEN = new RegExp(
  [
    // A phrase whose last letter has no quantifier.
    String.raw`[a-z\d/' \u0400-\u1fff\u3040-\ud7af]+(?![?*{])`,
    String.raw`\||\(\?<?[:=!]`,
    // A class, an escape or one character, with its quantifier.
    String.raw`(?:\[[^\]]*\]|\\.|[^])(?:[?*+]|\{[\d,]*\})?`,
  ].join('|'),
  'g',
);
const PHRASE = /^[a-z\d/' \u0400-\u1fff\u3040-\ud7af]+$/;
const CJK_CLASS = /^\[[\u3040-\ud7af]+\]$/;
/** Any text contains the empty phrase. */
const ANY_TEXT = [''];

export const removeSeparators = (text: string) => text.replace(/[ -]/g, '');

const getMinLength = (phrases: string[]) => Math.min(...phrases.map(({ length }) => length));

/** Returns the phrases of `unspacedText` that can match `token`. */
function findPhrases(token: string, unspacedText: string): string[] {
  if (PHRASE.test(token)) {
    const phrase = token.replaceAll(' ', '');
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
      const initial = tokens[index]?.[0];
      if (depth === 0 && (initial === '|' || initial === ')')) return;
      if (initial === ')') depth--;
      else if (initial === '(') depth++;
    }
  }

  /** Reads the group that `opening` starts. A negative or quantified group needs no phrase. */
  function readGroup(opening: string): PrunedPattern {
    const { source, keywords } = readAlternatives();
    const closing = tokens[index - 1];
    const isRequired = closing === ')' && !opening.endsWith('!');
    return { source: `${opening}${source}${closing}`, keywords: isRequired ? keywords : ANY_TEXT };
  }

  /** Reads one alternative, and returns null if it cannot match. */
  function readSequence(): PrunedPattern | null {
    let source = '';
    let keywords = ANY_TEXT;
    for (let token = tokens[index]; token !== undefined && token !== '|' && token[0] !== ')'; token = tokens[index]) {
      index++;
      const group = token[0] === '(' ? readGroup(token) : null;
      const phrases = group ? group.keywords : findPhrases(token, unspacedText);
      if (phrases.length === 0) {
        skipSequence();
        return null;
      }
      source += group ? group.source : token;
      // Longer phrases are rarer.
      if (keywords === ANY_TEXT || (phrases !== ANY_TEXT && getMinLength(phrases) > getMinLength(keywords)))
        keywords = phrases;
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
