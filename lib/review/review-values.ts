import {
  EMPTY_REQUIREMENTS,
  type ChecklistTopic,
  type Requirements,
  type TakeKind,
} from '@/lib/requirements/requirements';

export interface ChecklistEntry {
  /** The ID of the saved row, or a key that is unique among the unsaved entries. */
  id: string;
  label: string;
  topic: ChecklistTopic | null;
  /** The brief wants this slate before the scene. */
  isFirst?: boolean;
}

/** Everything that the user reviews and later edits. */
export interface ReviewValues extends Requirements {
  title: string | null;
  role: string | null;
  requiredFiles: { kind: TakeKind; label: string }[];
  /** The custom items. The others are derived from the requirements. */
  checklist: ChecklistEntry[];
}

export const EMPTY_VALUES: ReviewValues = {
  ...EMPTY_REQUIREMENTS,
  title: null,
  role: null,
  requiredFiles: [],
  checklist: [],
};

export const TAPE_FIELDS = [
  'deadline',
  'framing',
  'maxDurationSec',
  'minDurationSec',
  'ratios',
  'maxFileMB',
  'subtitlesRequired',
] as const;
export const DELIVERY_FIELDS = ['title', 'role', 'requiredFiles', 'fileNameRule', 'submitTo'] as const;
export const REVIEW_FIELDS = [...TAPE_FIELDS, ...DELIVERY_FIELDS] as const;
export type ReviewField = (typeof REVIEW_FIELDS)[number];

export function hasValue(values: ReviewValues, field: ReviewField): boolean {
  const value = values[field];
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

export const pickField = (values: ReviewValues, field: ReviewField): Partial<ReviewValues> => ({
  [field]: values[field],
});

export const clearFields = (values: ReviewValues, fields: ReviewField[]): ReviewValues =>
  Object.assign({}, values, ...fields.map((field) => pickField(EMPTY_VALUES, field)));

const isSameValue = (first: ReviewValues, second: ReviewValues, field: ReviewField) =>
  JSON.stringify(first[field]) === JSON.stringify(second[field]);

interface ValueLayers {
  saved: ReviewValues;
  suggested: ReviewValues;
  /** The fields that the user changed in this review. */
  edits: Partial<Omit<ReviewValues, 'checklist'>>;
  /** By entry ID: an added or renamed entry, or null for a removed one. */
  checklistEdits: Record<string, ChecklistEntry | null>;
}

function mergeChecklist({ saved, suggested, checklistEdits }: ValueLayers): ChecklistEntry[] {
  const newEntries = suggested.checklist.filter(({ topic }) => !saved.checklist.some((entry) => entry.topic === topic));
  const entriesById = new Map<string, ChecklistEntry | null>([
    ...[...saved.checklist, ...newEntries].map((entry) => [entry.id, entry] as const),
    ...Object.entries(checklistEdits),
  ]);
  return [...entriesById.values()].filter((entry) => entry !== null);
}

/** An edit overrides a saved value, and a suggestion only fills a field that has neither. */
export function mergeValues(layers: ValueLayers): ReviewValues {
  const { saved, suggested, edits } = layers;
  const savedFields = REVIEW_FIELDS.filter((field) => hasValue(saved, field)).map((field) => pickField(saved, field));
  return Object.assign({}, suggested, ...savedFields, edits, { checklist: mergeChecklist(layers) });
}

/** Returns the fields where a new text contradicts a saved value and the user has not decided yet. */
export function listConflicts({ saved, suggested, edits }: ValueLayers): ReviewField[] {
  return REVIEW_FIELDS.filter(
    (field) =>
      field !== 'title' &&
      !(field in edits) &&
      hasValue(saved, field) &&
      hasValue(suggested, field) &&
      !isSameValue(saved, suggested, field),
  );
}
