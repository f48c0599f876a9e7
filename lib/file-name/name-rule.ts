import { splitPersonName } from './person-name';
import { AMBIGUOUS_WORDS, RULE_VOCABULARY, type RuleField } from './rule-vocabulary';

export interface NameValues {
  performerName: string;
  role: string;
  title: string;
}

/** A stretch of a rule. `fields` is null for literal text. */
interface RulePart {
  text: string;
  fields: RuleField[] | null;
}

const MAX_RULE_LENGTH = 200;
const SEPARATOR = /([_\-–+.,・]+)/;
const BRACKETS_AND_QUOTES = /[()[\]{}<>"“”「」『』【】«»]/g;
const VIDEO_EXTENSION = /\.(mp4|mov|m4v)$/i;

/** Removes case, spaces and the accents of Latin, Greek and Cyrillic letters. */
const foldText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .normalize('NFC')
    .toLowerCase();

const PLACEHOLDERS = (Object.keys(RULE_VOCABULARY) as RuleField[])
  .flatMap((field) => RULE_VOCABULARY[field].split(/\s+/).map((word) => ({ word: foldText(word), field })))
  .sort((first, second) => second.word.length - first.word.length);

/** Returns the fields of the placeholders that make up all of `text` (FirstLast), or null if anything else is in it. */
function matchFields(text: string): RuleField[] | null {
  const fields: RuleField[] = [];
  for (let remainder = foldText(text); remainder !== '';) {
    const placeholder = PLACEHOLDERS.find(({ word }) => remainder.startsWith(word));
    if (!placeholder) return null;
    if (placeholder.field !== 'filler') fields.push(placeholder.field);
    remainder = remainder.slice(placeholder.word.length);
  }
  return fields.length > 0 ? fields : null;
}

const listFields = (parts: RulePart[]) => new Set(parts.flatMap((part) => part.fields ?? []));

function isOrdinaryWord(part: RulePart, parts: RulePart[]): boolean {
  if (!AMBIGUOUS_WORDS.includes(foldText(part.text))) return false;
  const otherFields = listFields(parts.filter((other) => other !== part));
  const [field] = part.fields ?? [];
  return (
    field === undefined || otherFields.has(field) || !otherFields.has(field === 'firstName' ? 'lastName' : 'firstName')
  );
}

function parseRule(rule: string): RulePart[] {
  const pattern = rule.slice(0, MAX_RULE_LENGTH).normalize('NFKC').replace(BRACKETS_AND_QUOTES, '').trim();
  const parts = pattern
    .replace(VIDEO_EXTENSION, '')
    .split(SEPARATOR)
    .flatMap((segment) => (matchFields(segment) ? segment.split(/(^\s+|\s+$)/) : segment.split(/(\s+)/)))
    .map((text) => ({ text, fields: matchFields(text) }));
  return parts.map((part) => (isOrdinaryWord(part, parts) ? { ...part, fields: null } : part));
}

/** Returns which values `rule` needs. `unknown` is one that the user has to type into the name. */
export function getRuleNeeds(rule: string) {
  const fields = listFields(parseRule(rule));
  return {
    performerName: (['firstName', 'lastName', 'fullName', 'name'] as const).some((field) => fields.has(field)),
    role: fields.has('role'),
    unknown: fields.has('unknown'),
  };
}

/** Fills the placeholders of `rule`, such as Lastname_Firstname_MAYA. A placeholder in capitals gives capitals. */
export function applyNameRule(rule: string, { performerName, role, title }: NameValues): string {
  const parts = parseRule(rule);
  const ruleFields = listFields(parts);
  const { firstName, lastName } = splitPersonName(performerName);
  const fullName = performerName.replace(/\s+/g, '');
  const name = ruleFields.has('lastName') ? firstName : ruleFields.has('firstName') ? lastName : fullName;
  const values = { firstName, lastName, fullName, name, role, title, unknown: '', filler: '' };

  function fillPart({ text, fields }: RulePart): string {
    if (!fields || fields.includes('unknown')) return text;
    const value = fields.map((field) => values[field].replace(/\s+/g, '')).join(text.includes(' ') ? ' ' : '');
    const isInCapitals = text === text.toUpperCase() && text !== text.toLowerCase();
    return isInCapitals ? value.toUpperCase() : value;
  }

  // An empty value would leave its separator behind.
  return parts
    .map(fillPart)
    .join('')
    .replace(/([_-])\1+/g, '$1')
    .replace(/^[_\-\s]+|[_\-\s]+$/g, '');
}
