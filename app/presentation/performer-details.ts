import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Database } from '@/db/database';
import { updateFieldsOfAllPresentations } from '@/db/presentations';
import { createPersistOptions } from '@/hooks/persist-options';
import { updateSettings, useSettings } from '@/hooks/use-settings';
import { EMPTY_FIELDS, fieldsSchema, type Fields } from '@/lib/presentation/fields';
import { pickPerformerFields } from '@/lib/presentation/forms';

/** Outlives the projects. The name is a setting, since file names use it too. */
const performerStore = create<Fields>()(persist(() => EMPTY_FIELDS, createPersistOptions('performer', fieldsSchema)));

export const getPerformerDetails = (): Fields => ({
  ...performerStore.getState(),
  name: useSettings.getState().performerName,
});

/** Stores the performer's own fields among `changes`, and copies them into every presentation. */
export async function savePerformerDetails(database: Database, changes: Partial<Fields>): Promise<void> {
  const performerChanges = pickPerformerFields(changes);
  if (Object.keys(performerChanges).length === 0) return;
  updateFieldsOfAllPresentations(database, performerChanges);
  const { name, ...details } = performerChanges;
  await Promise.all([performerStore.setState(details), name !== undefined && updateSettings({ performerName: name })]);
}

/** Returns `fields` with the name from Settings, where it can change without a presentation's form. */
export const withPerformerName = (fields: Fields): Fields => ({
  ...fields,
  name: useSettings.getState().performerName || fields.name,
});
