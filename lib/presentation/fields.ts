import { z } from 'zod';

export const SHORT_TEXT_KEYS = [
  'name',
  'headline',
  'pronouns',
  'location',
  'playingAge',
  'languages',
  'clothingSize',
  'shoeSize',
  'hair',
  'eyes',
  'agency',
  'email',
  'phone',
  'engagement',
  'monthlyViews',
  'petName',
  'breed',
  'petAge',
] as const;
export const LONG_TEXT_KEYS = [
  'agencyContact',
  'links',
  'bio',
  'skills',
  'temperament',
  'petSkills',
  'petBio',
] as const;
/** Stored in centimetres, and `petWeight` in kilograms. */
export const MEASUREMENT_KEYS = ['height', 'chest', 'waist', 'hips', 'inseam', 'petHeight', 'petWeight'] as const;

const CREDIT_COLUMNS = ['production', 'role', 'company'] as const;
export const LIST_COLUMNS = {
  film: CREDIT_COLUMNS,
  television: CREDIT_COLUMNS,
  theatre: CREDIT_COLUMNS,
  otherCredits: CREDIT_COLUMNS,
  training: ['course', 'teacher', 'school'],
  platforms: ['platform', 'followers'],
  ageGroups: ['ageGroup', 'percent'],
  countries: ['country', 'percent'],
  collaborations: ['brand', 'work'],
  rates: ['work', 'price'],
} as const;

/** A short text or a list cell is never split across pages, so it has to fit on one. */
export const MAX_SHORT_TEXT_LENGTH = 120;

export type TextKey = (typeof SHORT_TEXT_KEYS)[number] | (typeof LONG_TEXT_KEYS)[number];
export type MeasurementKey = (typeof MEASUREMENT_KEYS)[number];
export type ListKey = keyof typeof LIST_COLUMNS;
export type FieldKey = TextKey | MeasurementKey | ListKey;

export const isMeasurementKey = (key: FieldKey): key is MeasurementKey =>
  MEASUREMENT_KEYS.some((other) => other === key);
export const isLongTextKey = (key: FieldKey) => LONG_TEXT_KEYS.some((other) => other === key);

const createShape = <Key extends string, Schema>(keys: readonly Key[], schema: Schema) =>
  Object.fromEntries(keys.map((key) => [key, schema])) as Record<Key, Schema>;

/** Holds the fields of every template, so a change of template loses nothing. */
export const fieldsSchema = z.object({
  ...createShape([...SHORT_TEXT_KEYS, ...LONG_TEXT_KEYS], z.string().default('')),
  ...createShape(MEASUREMENT_KEYS, z.number().nonnegative().nullable().default(null)),
  ...createShape(Object.keys(LIST_COLUMNS) as ListKey[], z.array(z.array(z.string())).default([])),
});
export type Fields = z.infer<typeof fieldsSchema>;

export const EMPTY_FIELDS = fieldsSchema.parse({});
