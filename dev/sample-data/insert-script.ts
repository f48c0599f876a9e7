import type { Database } from '@/db/database';
import { replaceScriptLines } from '@/db/script-lines';

import type { SampleProject } from './sample-projects';

export function insertSampleScript(database: Database, sample: SampleProject): void {
  const lines = sample.script.map(([speaker, text]) => ({ speaker, text }));
  replaceScriptLines(database, sample.id, lines);
}
