import { appendBriefText } from '@/db/briefs';
import type { Database } from '@/db/database';
import { saveRequirements } from '@/db/requirements';
import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';

import type { SampleProject } from './sample-projects';

export function insertSampleBrief(database: Database, sample: SampleProject): void {
  const checklist = sample.checklist.map(([topic, label]) => ({ id: topic, topic, label }));
  appendBriefText(database, sample.id, 'text', sample.briefText);
  saveRequirements(database, sample.id, { ...EMPTY_REQUIREMENTS, ...sample.requirements }, checklist);
}
