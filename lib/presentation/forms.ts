import type { FieldKey, Fields, ListKey } from './fields';
import type { Template } from './options';

export interface FormSection {
  name: 'profile' | 'measurements' | 'agency' | 'contact' | 'pet' | 'handler' | 'audience';
  keys: readonly Exclude<FieldKey, ListKey>[];
}

export const PROFILE_KEYS = ['pronouns', 'location', 'playingAge', 'languages'] as const;
export const BODY_KEYS = [
  'height',
  'chest',
  'waist',
  'hips',
  'inseam',
  'clothingSize',
  'shoeSize',
  'hair',
  'eyes',
] as const;
export const APPEARANCE_KEYS = ['height', 'hair', 'eyes'] as const;
export const AGENCY_KEYS = ['agency', 'agencyContact'] as const;
export const CONTACT_KEYS = ['email', 'phone', 'links'] as const;
export const CREDIT_KEYS = ['film', 'television', 'theatre', 'otherCredits', 'training'] as const;

const profile: FormSection = { name: 'profile', keys: ['name', 'headline', ...PROFILE_KEYS] };
const measurements: FormSection = { name: 'measurements', keys: BODY_KEYS };
const agency: FormSection = { name: 'agency', keys: AGENCY_KEYS };
const contact: FormSection = { name: 'contact', keys: CONTACT_KEYS };

export interface Form {
  sections: readonly FormSection[];
  lists: readonly ListKey[];
}

/** The details that all presentations share. */
export const PERFORMER_FORM: Form = { sections: [profile, measurements, agency, contact], lists: [] };

export const TEMPLATE_FORMS: Record<Template, Form> = {
  portfolio: { sections: [{ ...profile, keys: [...profile.keys, 'bio'] }, measurements, agency, contact], lists: [] },
  card: PERFORMER_FORM,
  mediakit: {
    sections: [
      { ...profile, keys: ['name', 'headline', 'location', 'bio'] },
      contact,
      { name: 'audience', keys: ['engagement', 'monthlyViews'] },
    ],
    lists: ['platforms', 'ageGroups', 'countries', 'collaborations', 'rates'],
  },
  pet: {
    sections: [
      {
        name: 'pet',
        keys: ['petName', 'breed', 'petAge', 'petHeight', 'petWeight', 'temperament', 'petSkills', 'petBio'],
      },
      { name: 'handler', keys: ['name', 'location', ...CONTACT_KEYS] },
    ],
    lists: [],
  },
  cv: {
    sections: [
      { ...profile, keys: [...profile.keys, 'bio', 'skills'] },
      { ...measurements, keys: APPEARANCE_KEYS },
      agency,
      contact,
    ],
    lists: CREDIT_KEYS,
  },
};

const PERFORMER_KEYS = new Set<string>(PERFORMER_FORM.sections.flatMap(({ keys }) => keys));

export const pickPerformerFields = (fields: Partial<Fields>): Partial<Fields> =>
  Object.fromEntries(Object.entries(fields).filter(([key]) => PERFORMER_KEYS.has(key)));

export const omitEmptyFields = (fields: Partial<Fields>): Partial<Fields> =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value));

export const getSubjectKey = (template: Template) => (template === 'pet' ? 'petName' : 'name');

export const getSubjectName = (template: Template, fields: Fields) => fields[getSubjectKey(template)].trim();
