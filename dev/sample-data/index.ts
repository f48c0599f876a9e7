import { deleteProjectRows, insertProject } from '@/db/projects';
import { updateSettings, useSettings } from '@/hooks/use-settings';
import type { CoreServices } from '@/services/core/types';

import { insertSampleBrief } from './insert-brief';
import { insertSampleExport } from './insert-export';
import { insertSampleScript } from './insert-script';
import { insertSampleTake } from './insert-take';
import { createSampleProjects } from './sample-projects';

/** Adds a project in each status, replacing those of an earlier load. */
export async function loadSampleData(services: CoreServices): Promise<void> {
  const { database } = services;
  if (!useSettings.getState().performerName) updateSettings({ performerName: 'Ana Reyes' });
  for (const sample of createSampleProjects(new Date())) {
    deleteProjectRows(database, sample.id);
    insertProject(database, sample);
    insertSampleBrief(database, sample);
    insertSampleScript(database, sample);
    for (const sampleTake of sample.takes) {
      const take = await insertSampleTake(services, sample.id, sampleTake);
      if (sampleTake.isExported) await insertSampleExport(services, take);
    }
  }
}
