import { useState } from 'react';

import { getReviewValues } from '@/db/briefs';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import {
  clearFields,
  EMPTY_VALUES,
  hasValue,
  listConflicts,
  mergeValues,
  REVIEW_FIELDS,
  type ChecklistEntry,
  type ReviewField,
  type ReviewValues,
} from '@/lib/review/review-values';
import { getSourceRanges, toSuggestedValues } from '@/lib/review/suggestions';

import type { ParsedText } from './use-brief-parser';

/** Holds a review in memory: the text, its suggestions, and the user's edits, which outlast a correction of the text. */
export function useReview({ text, parsed }: ParsedText, projectId: string | undefined) {
  const { t } = useI18n();
  const [edits, setEdits] = useState<Partial<ReviewValues>>({});
  const [checklistEdits, setChecklistEdits] = useState<Record<string, ChecklistEntry | null>>({});
  const [replacedFields, setReplacedFields] = useState<ReviewField[]>([]);
  const stored = useLocalQuery(['reviewValues', projectId], (database) =>
    projectId ? getReviewValues(database, projectId) : EMPTY_VALUES,
  );
  const saved = clearFields(stored, replacedFields);

  const suggested = toSuggestedValues(parsed, ({ value, detail }) =>
    value === 'slate' && detail
      ? t('brief.checklist.slateWithDetail', { detail })
      : t(`brief.checklist.topic.${value}`),
  );
  const layers = { saved, suggested, edits, checklistEdits };
  const merged = mergeValues(layers);
  const usedDeadline = !saved.deadline && !('deadline' in edits) ? parsed.deadline : null;

  return {
    text,
    saved,
    suggested,
    values: { ...merged, title: merged.title ?? t('brief.review.untitled') },
    conflicts: listConflicts(layers),
    suggestionCount: REVIEW_FIELDS.filter((field) => hasValue(suggested, field)).length + suggested.checklist.length,
    sourceRanges: getSourceRanges(parsed),
    scriptLines: parsed.script,
    timeZoneName: usedDeadline?.timeZoneName,
    /** Both readings of an ambiguous deadline, until the user chooses one. */
    deadlineReadings: usedDeadline?.alternativeDate
      ? ([usedDeadline.value, { ...usedDeadline.value, date: usedDeadline.alternativeDate }] as const)
      : null,
    /** Gives up a saved value for the suggestion, which is then reviewed like any other. */
    acceptSuggestion: (field: ReviewField) => setReplacedFields((current) => [...current, field]),
    editFields: (changes: Partial<ReviewValues>) => setEdits((current) => ({ ...current, ...changes })),
    editChecklist: (entryId: string, entry: ChecklistEntry | null) =>
      setChecklistEdits((current) => ({ ...current, [entryId]: entry })),
  };
}

export type Review = ReturnType<typeof useReview>;
