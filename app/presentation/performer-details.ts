import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Database } from '@/db/database';
import { listPresentations, updateFieldsOfAllPresentations } from '@/db/presentations';
import { createPersistOptions } from '@/hooks/persist-options';
import { updateSettings, useSettings } from '@/hooks/use-settings';
import { EMPTY_FIELDS, fieldsSchema, type Fields } from '@/lib/presentation/fields';
import { omitEmptyFields, pickPerformerFields } from '@/lib/presentation/forms';

/** Outlives the projects. The name is a setting, since file names use it too. */
const performerStore = create<Fields>()(persist(() => EMPTY_FIELDS, createPersistOptions('performer', fieldsSchema)));

export const getPerformerDetails = (): Fields => ({
  ...performerStore.getState(),
  name: useSettings.getState().performerName,
});

async function storePerformerDetails({ name, ...details }: Partial<Fields>): Promise<void> {
  await Promise.all([performerStore.setState(details), name !== undefined && updateSettings({ performerName: name })]);
}

/** Stores the performer's own fields among `changes`, and copies them into every presentation. */
export async function savePerformerDetails(database: Database, changes: Partial<Fields>): Promise<void> {
  const performerChanges = pickPerformerFields(changes);
  if (Object.keys(performerChanges).length === 0) return;
  updateFieldsOfAllPresentations(database, performerChanges);
  await storePerformerDetails(performerChanges);
}

/**
 * Fills the performer's empty details from the latest presentation of the restored project `projectId`.
 * A presentation with another performer's name changes nothing.
 */
export async function adoptPerformerDetails(database: Database, projectId: string): Promise<void> {
  const [presentation] = listPresentations(database, projectId);
  const current = getPerformerDetails();
  if (!presentation || (current.name && current.name !== presentation.fields.name)) return;
  const restored = omitEmptyFields(pickPerformerFields(presentation.fields));
  await storePerformerDetails({ ...restored, ...omitEmptyFields(pickPerformerFields(current)) });
}

/** Returns `fields` with the name from Settings, where it can change without a presentation's form. */
export const withPerformerName = (fields: Fields): Fields => ({
  ...fields,
  name: useSettings.getState().performerName || fields.name,
});
