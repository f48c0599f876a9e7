import { getDeadlineInstant } from '@/lib/requirements/deadline';
import type { ChecklistTopic, Deadline, Requirements } from '@/lib/requirements/requirements';
import { HOUR_MS } from '@/shared/units';

import type { CheckedItem, CheckLine, CheckStatus, Submission } from './check-types';
import { checkFile } from './file-check';

/** With less time than this, an upload may not finish. */
const DEADLINE_WARNING_MS = HOUR_MS;

export interface CheckInput {
  requirements: Requirements;
  submissions: Submission[];
  now: Date;
  checklist?: CheckedItem[];
  /** The length of each required file's trimmed takes, by file ID. */
  plannedDurationsMs?: ReadonlyMap<string | null, number>;
  /** The name that the brief's rule gives, if it can be filled in completely. */
  expectedBaseName?: string | null;
}

function checkDeadline(deadline: Deadline | null, now: Date): CheckLine {
  const remainingMs = deadline ? getDeadlineInstant(deadline).getTime() - now.getTime() : Infinity;
  if (remainingMs < 0) return { kind: 'deadline', status: 'fail' };
  return { kind: 'deadline', status: remainingMs < DEADLINE_WARNING_MS ? 'warn' : 'pass' };
}

/** Returns the checklist topics that the files to send meet by themselves. */
function getMeasuredTopics({ submissions, expectedBaseName }: CheckInput): Partial<Record<ChecklistTopic, boolean>> {
  const videos = submissions.flatMap((submission) => submission.videos);
  const exportedFileCount = submissions.filter((submission) => submission.videos.length > 0).length;
  return {
    slate: videos.some((video) => video.hasSlate),
    singleFile: exportedFileCount === 1,
    separateFiles: exportedFileCount > 1,
    fileName:
      !!expectedBaseName && videos.length > 0 && videos.every(({ fileName }) => fileName.startsWith(expectedBaseName)),
  };
}

/** Returns a line for each measurement of each file, for the deadline, and for each checklist item that is neither. */
export function checkProject(input: CheckInput): CheckLine[] {
  const { requirements, submissions, now, checklist = [], plannedDurationsMs } = input;
  const measuredTopics = getMeasuredTopics(input);
  const itemLines = checklist
    .filter((item) => item.kind === 'custom')
    .map((item): CheckLine => {
      const isMeasured = item.topic !== null && measuredTopics[item.topic] === true;
      return { kind: 'item', item, isMeasured, status: isMeasured || item.done ? 'pass' : 'warn' };
    });
  return [
    ...submissions.flatMap((submission) =>
      checkFile(submission, requirements, plannedDurationsMs?.get(submission.file.id)),
    ),
    checkDeadline(requirements.deadline, now),
    ...itemLines,
  ];
}

export function getWorstStatus(lines: readonly CheckLine[]): CheckStatus {
  if (lines.some((line) => line.status === 'fail')) return 'fail';
  return lines.some((line) => line.status === 'warn') ? 'warn' : 'pass';
}
