import type { Database } from '@/db/database';
import { briefs, checklistItems, requirements } from '@/db/schema';
import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';

import type { SampleProject } from './sample-projects';

export function insertSampleBrief(database: Database, sample: SampleProject): void {
  const projectId = sample.id;
  database.insert(briefs).values({ projectId, sourceType: 'text', rawText: sample.briefText, script: 'latin' }).run();
  database
    .insert(requirements)
    .values({ ...EMPTY_REQUIREMENTS, ...sample.requirements, projectId })
    .run();
  for (const [order, [topic, label]] of sample.checklist.entries()) {
    database.insert(checklistItems).values({ projectId, order, kind: 'custom', topic, label }).run();
  }
}
