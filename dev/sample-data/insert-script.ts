import type { Database } from '@/db/database';
import { scriptLines } from '@/db/schema';

import type { SampleProject } from './sample-projects';

export function insertSampleScript(database: Database, sample: SampleProject): void {
  for (const [order, [speaker, text]] of sample.script.entries()) {
    database.insert(scriptLines).values({ projectId: sample.id, order, speaker, text }).run();
  }
}
