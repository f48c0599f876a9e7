import { CJK_CHARACTER, isHeaderLabel, isUpperCase, startsLowerCase, UNSPACED_CHARACTER } from './text-features';

/** The start of a speech, as one line of the source gives it. */
export interface CueMatch {
  speaker: string;
  /** The part of the speech that is on the same line, a direction beside the name included. */
  speech: string;
  /** True when ordinary prose has the same shape, so that the name counts only if it repeats. */
  isAmbiguous: boolean;
}

export interface CueFormat {
  name: 'block' | 'colon' | 'bracket' | 'enclosed' | 'stage' | 'spaced';
  match(text: string): CueMatch | undefined;
}

export interface Cue extends CueMatch {
  lineIndex: number;
  format: CueFormat['name'];
}

export const getSpeakerKey = (cue: Cue) => cue.speaker.toLowerCase();

const MAX_NAME_WORD_COUNT = 4;
const MAX_CJK_NAME_LENGTH = 10;
const NAME = /^[\p{L}][\p{L}\p{M}\d .'’#&/・·-]*$/u;
const ABBREVIATION = /\b(?:dr|dra|mr|mrs|ms|sr|sra|srta|st|jr|lt|sgt|det|capt|prof|mme|mlle|sig|dott|\w)\.|डॉ\.|د\./gi;
const TITLED_NAME = /^(?:Dr\.|Mrs?\.|Miss|Lady|Lord|Sir) [A-Z][a-z]+$/;
const EXTENSION =
  /^(?:cont['’]?d\.?|cont\.?|continued|continuing|[vo]\.? ?[osc]\.?|off|voz en off|voix off|f\.? ?c\.?|suite|sigue|pre-?lap|filtered|з\/?к|[nemf]|画外音|声)$/i;
/** What follows the sender's name in a copied chat. */
const CLOCK_TIME = /^\d\d?:\d\d(?: ?[APap][Mm])?$/;
const PARENTHETICAL = /[(（[]([^()（）[\]]*)[)）\]]/g;
/** A name, then up to two parentheticals. */
const HEAD = '([^:：()（）[\\]「」]{1,32}?)((?: {0,2}[(（[][^()（）[\\]]{0,80}[)）\\]]){0,2})';

const BLOCK_CUE = new RegExp(`^${HEAD} ?[:：]?$`);
const COLON_CUE = new RegExp(`^(?:[-–•] |\\d{1,3}\\. +)?${HEAD} {0,8}(?:(?<!\\d)[:：]|[:：](?!\\d\\d))-? *(\\S.*)$`);
const BRACKET_CUE = new RegExp(`^${HEAD} {0,8}([「『][^」』]*(?:[」』](?:.*[」』)）])?。?)?)$`);
const STAGE_CUE = new RegExp(
  `^((?:(?:DRA?|MRS?|MS|SRA?|M|D|Dr|Mrs?)\\. )?[^.:：,()–—]{1,28}?)( ?\\([^()]{0,80}\\)|, [^.\\d]{1,40})?(?:\\. ?[-–—] *|\\. +| [-–—] +)(\\S.*)$`,
);
const WIDE_SPACED_CUE = new RegExp(`^${HEAD} {2,}([^\\s「『].*)$`);
const ENCLOSED_CUE = new RegExp(`^【${HEAD}】[:：]? *(\\S.*)$`);
const SQUARE_BRACKET_CUE = /^\[([A-Z][A-Z\d .'#-]{1,24}?)( ?\([^()]{0,40}\))?\]:? +(\S.*)$/;
const HANGUL_SPACED_CUE = /^([\uac00-\ud7af]{1,4}\d?)(\([^()]{0,40}\))? (\S.*)$/;

function isName(name: string): boolean {
  if (startsLowerCase(name) || isHeaderLabel(name) || !NAME.test(name)) return false;
  if (name.includes('.') && name.replace(ABBREVIATION, '').includes('.')) return false;
  if (CJK_CHARACTER.test(name) && name.length > MAX_CJK_NAME_LENGTH) return false;
  return name.split(' ').length <= MAX_NAME_WORD_COUNT;
}

/** Drops extensions such as (V.O.) and keeps true directions. */
const keepDirections = (parentheticals: string) =>
  parentheticals
    .replace(/^, (.*)/, '($1)')
    .replace(PARENTHETICAL, (whole, content: string) => (EXTENSION.test(content.trim()) ? '' : whole));

function matchCue(pattern: RegExp, text: string, isAmbiguous: (name: string) => boolean): CueMatch | undefined {
  const match = pattern.exec(text);
  if (!match) return undefined;
  const [, name = '', parentheticals = '', speech = ''] = match;
  // Japanese and Chinese scripts pad short names to align them.
  const speaker = name.trim().replace(/ +/g, UNSPACED_CHARACTER.test(name.charAt(0)) ? '' : ' ');
  if (!isName(speaker) || CLOCK_TIME.test(speech)) return undefined;
  return { speaker, speech: `${keepDirections(parentheticals)} ${speech}`.trim(), isAmbiguous: isAmbiguous(speaker) };
}

/** A wrapped line of prose also starts in lower case, so such a name is always ambiguous. */
function matchLowerCaseCue(pattern: RegExp, text: string): CueMatch | undefined {
  if (!startsLowerCase(text)) return undefined;
  const cue = matchCue(pattern, text.charAt(0).toUpperCase() + text.slice(1), () => true);
  return cue && { ...cue, speaker: cue.speaker.toLowerCase() };
}

/** Accepts "McCOY" as well. */
const isCapitalName = (name: string) => isUpperCase(name.replace(/\b(?:Ma?c|De|La)(?=[A-Z])/g, ''));
const isMixedCaseName = (name: string) => !isCapitalName(name);

export const CUE_FORMATS: CueFormat[] = [
  {
    name: 'block',
    match: (text) => matchCue(BLOCK_CUE, text, (name) => isMixedCaseName(name) && !/[:：]$/.test(text)),
  },
  // Printed plays end the name with a full stop.
  {
    name: 'block',
    match: (text) =>
      text.endsWith('.') && isUpperCase(text) ? matchCue(BLOCK_CUE, text.slice(0, -1), () => true) : undefined,
  },
  { name: 'colon', match: (text) => (/[:：]/.test(text) ? matchCue(COLON_CUE, text, () => false) : undefined) },
  { name: 'colon', match: (text) => (text.includes(':') ? matchLowerCaseCue(COLON_CUE, text) : undefined) },
  { name: 'block', match: (text) => matchLowerCaseCue(BLOCK_CUE, text) },
  { name: 'bracket', match: (text) => (/[「『]/.test(text) ? matchCue(BRACKET_CUE, text, () => false) : undefined) },
  {
    name: 'enclosed',
    match: (text) => matchCue(ENCLOSED_CUE, text, () => false) ?? matchCue(SQUARE_BRACKET_CUE, text, () => false),
  },
  {
    name: 'stage',
    match: (text) => matchCue(STAGE_CUE, text, (name) => isMixedCaseName(name) && !TITLED_NAME.test(name)),
  },
  {
    name: 'spaced',
    match: (text) =>
      (text.includes('  ')
        ? matchCue(WIDE_SPACED_CUE, text, (name) => isMixedCaseName(name) && !CJK_CHARACTER.test(name))
        : undefined) ?? matchCue(HANGUL_SPACED_CUE, text, () => true),
  },
];
