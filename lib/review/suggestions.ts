import type { ChecklistSuggestion, ParsedBrief, TextRange } from '@/lib/brief/types';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

import { REVIEW_FIELDS, type ReviewValues } from './review-values';

const getEntryId = ({ value }: ChecklistSuggestion) => `suggested-${value}`;

export function toSuggestedValues(
  parsed: ParsedBrief,
  getChecklistLabel: (suggestion: ChecklistSuggestion) => string,
): ReviewValues {
  return {
    title: parsed.title?.value.slice(0, MAX_TITLE_LENGTH) ?? null,
    role: parsed.role?.value ?? null,
    deadline: parsed.deadline?.value ?? null,
    framing: parsed.framing?.value ?? null,
    maxFileMB: parsed.maxFileMB?.value ?? null,
    ratios: parsed.ratios.map(({ value }) => value),
    maxDurationSec: parsed.maxDurationSec?.value ?? null,
    minDurationSec: parsed.minDurationSec?.value ?? null,
    subtitlesRequired: parsed.subtitlesRequired !== null,
    fileNameRule: parsed.fileNameRule?.value ?? null,
    submitTo: parsed.submitTo?.value ?? null,
    requiredFiles: parsed.requiredFiles.map(({ value }) => ({ kind: value.kind, label: value.label ?? '' })),
    checklist: parsed.checklistTopics.map((suggestion) => ({
      id: getEntryId(suggestion),
      label: getChecklistLabel(suggestion),
      topic: suggestion.value,
      isFirst: suggestion.isFirst,
    })),
  };
}

/** Returns the source ranges of each suggestion, by field name or checklist entry ID. */
export function getSourceRanges(parsed: ParsedBrief): Map<string, TextRange[]> {
  const fieldRanges = REVIEW_FIELDS.map((field): [string, TextRange[]] => {
    const suggestions = [parsed[field] ?? []].flat();
    return [field, suggestions.map(({ range }) => range)];
  });
  const entryRanges = parsed.checklistTopics.map((entry): [string, TextRange[]] => [getEntryId(entry), [entry.range]]);
  return new Map([...fieldRanges, ...entryRanges].filter(([, ranges]) => ranges.length > 0));
}
