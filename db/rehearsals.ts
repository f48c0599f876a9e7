import { eq } from 'drizzle-orm';

import { DEFAULT_REHEARSAL_SETTINGS, type RehearsalSettings } from '@/lib/rehearsal/settings';

import type { Database } from './database';
import { rehearsals } from './schema';

export function getRehearsalSettings(database: Database, projectId: string): RehearsalSettings {
  const row = database.select().from(rehearsals).where(eq(rehearsals.projectId, projectId)).get();
  return row ?? DEFAULT_REHEARSAL_SETTINGS;
}

export function updateRehearsalSettings(database: Database, projectId: string, changes: Partial<RehearsalSettings>) {
  database
    .insert(rehearsals)
    .values({ projectId, ...changes })
    .onConflictDoUpdate({ target: rehearsals.projectId, set: changes })
    .run();
}
