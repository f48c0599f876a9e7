import { groupBy } from '@/lib/collections';

import type { SourceLine } from './source-lines';
import {
  CJK_CHARACTER,
  containsHeaderLabel,
  endsSentence,
  isHeaderLabel,
  isUpperCase,
  splitWords,
} from './text-features';
import { END_MARKERS, SCENE_WORDS, SIDES_TITLES, START_MARKERS } from './vocabulary';

/** `title` announces the sides, `label` is a header line of the brief, and `text` is anything that may be dialogue. */
export type LineKind = 'heading' | 'title' | 'start' | 'end' | 'action' | 'label' | 'rule' | 'text';

export interface ClassifiedLine extends SourceLine {
  kind: LineKind;
}

const MAX_HEADING_LENGTH = 100;
const MAX_TITLE_WORD_COUNT = 5;
const MAX_CJK_TITLE_LENGTH = 14;

const SLUG_LINE =
  /^(?:(?:\d+[A-Z]?[.)]?|[-–]) +)*(?:INT|EXT|EST|I\/E|INNEN|AUSSEN|INTERIOR|EXTERIOR|INTERNO|ESTERNO|ИНТ|НАТ|ЭКСТ)[./ ]|^(?:[Ii]nt|[Ee]xt)\. \D/;
/** Matches lower-case text. */
const NUMBERED_SCENE = new RegExp(
  `^[[(【]?(?:(?:${SCENE_WORDS.join('|')})\\.? ?[#№]?(?:[\\d०-९٠-٩０-９]|(?:[ivx]+|one|two|three)\\b)|s ?# ?\\d|#\\d+\\.|第.{1,4}[场場幕]|[○〇◯])`,
);
const TRANSITION =
  /^(?:FADE (?:IN|OUT|TO)|(?:\w+ )?CUT TO|DISSOLVE TO|BLACKOUT|INTERCUT|BACK TO|CLOSE ON|ANGLE ON|OMITTED)\b|^[△▲Δ▷]/;
const PRODUCTION_CUE = /^(?:\d{1,3}\. )?(?:S?FX|SE|BGM|MUSIC|SUPER|CHYRON|CAPTION|ON SCREEN|ACTION|DIRECTION) ?[:：]/i;
const RULE = /^[-=_~—–─]{2,}$/;
const MARKER_DECORATION = /[-=_<>→←▶►◄▼▲[\]()【】#:/|—–\d]+/g;
const MARKER_SUFFIX = / (?:here|(?:of )?(?:scene|sides|sc\.?)|aquí|ici|hier|qui|aqui)$/;
const LABEL = /^(?:[-•·▪■●※] ?)?([^:：]{1,32}?) ?[:：]/;

const START_MARKER_SET = new Set(START_MARKERS);
const END_MARKER_SET = new Set(END_MARKERS);
const SIDES_TITLE_SET = new Set(SIDES_TITLES);
const CJK_SIDES_TITLES = SIDES_TITLES.filter((title) => CJK_CHARACTER.test(title));

export const isSceneHeading = (text: string) =>
  text.length <= MAX_HEADING_LENGTH && (SLUG_LINE.test(text) || NUMBERED_SCENE.test(text.toLowerCase()));

function getMarkerKind(text: string): LineKind | undefined {
  if (text.length > 40) return undefined;
  const marker = text.replace(MARKER_DECORATION, ' ').trim().toLowerCase().replace(MARKER_SUFFIX, '');
  // "Start" or "Stop" without decoration or capitals is a word of a wrapped sentence.
  if (marker === text.toLowerCase() && text !== text.toUpperCase()) return undefined;
  if (START_MARKER_SET.has(marker)) return 'start';
  return END_MARKER_SET.has(marker) ? 'end' : undefined;
}

function isSidesTitle(text: string): boolean {
  const endsWithColon = /[:：]$/.test(text);
  if (!endsWithColon && (/[:：「]/.test(text) || endsSentence(text))) return false;
  if (CJK_CHARACTER.test(text)) {
    return (
      (endsWithColon || text.length <= MAX_CJK_TITLE_LENGTH) && CJK_SIDES_TITLES.some((title) => text.includes(title))
    );
  }
  const words = splitWords(text);
  if (endsWithColon) return words.some((word) => SIDES_TITLE_SET.has(word));
  const titleWords = isUpperCase(text) || words.length <= 2 ? words : words.slice(0, 1);
  return words.length <= MAX_TITLE_WORD_COUNT && titleWords.some((word) => SIDES_TITLE_SET.has(word));
}

/** Returns the text before the colon of a header line. */
export const getLabel = (text: string) => LABEL.exec(text)?.[1];

function isHeaderLine(text: string): boolean {
  if (text.startsWith('※')) return true;
  const label = getLabel(text);
  return label !== undefined && (isHeaderLabel(label) || (containsHeaderLabel(label) && !endsSentence(text)));
}

function classifyLine(text: string): LineKind {
  if (RULE.test(text)) return 'rule';
  const markerKind = getMarkerKind(text);
  if (markerKind) return markerKind;
  if (TRANSITION.test(text) || PRODUCTION_CUE.test(text)) return 'action';
  if (isSceneHeading(text)) return 'heading';
  if (text.length <= MAX_HEADING_LENGTH && isSidesTitle(text)) return 'title';
  return isHeaderLine(text) ? 'label' : 'text';
}

export function classifyLines(lines: SourceLine[]): ClassifiedLine[] {
  const classifiedLines = lines.map((line) => ({ ...line, kind: classifyLine(line.text) }));
  const names = groupBy(
    classifiedLines.filter(({ kind, text }) => kind === 'text' && isUpperCase(text) && !endsSentence(text)),
    (line) => line.text,
  );
  // The line under a name that repeats is speech, even if it reads "Scene two is a disaster."
  return classifiedLines.map((line, index) => {
    const followsName = !line.followsBlank && (names.get(lines[index - 1]?.text ?? '')?.length ?? 0) > 1;
    return followsName && !isUpperCase(line.text) ? { ...line, kind: 'text' } : line;
  });
}
