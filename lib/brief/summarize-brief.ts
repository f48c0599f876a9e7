import type { ParsedBrief } from './types';

/** Returns the values of `brief` without their ranges, in the form that labelled briefs use. */
export function summarizeBrief(brief: ParsedBrief) {
  return {
    language: brief.language,
    title: brief.title?.value ?? null,
    role: brief.role?.value ?? null,
    deadlineDate: brief.deadline?.value.date ?? null,
    deadlineTime: brief.deadline?.value.time ?? null,
    deadlineUtcOffsetMinutes: brief.deadline?.value.utcOffsetMinutes ?? null,
    deadlineAlternativeDate: brief.deadline?.alternativeDate ?? null,
    maxDurationSec: brief.maxDurationSec?.value ?? null,
    minDurationSec: brief.minDurationSec?.value ?? null,
    maxFileMB: brief.maxFileMB?.value ?? null,
    ratios: brief.ratios.map(({ value }) => value),
    framing: brief.framing?.value ?? null,
    subtitlesRequired: brief.subtitlesRequired !== null,
    fileNameRule: brief.fileNameRule?.value ?? null,
    submitTo: brief.submitTo?.value ?? null,
    requiredFiles: brief.requiredFiles.map(({ value }) => value),
    checklistTopics: brief.checklistTopics.map(({ value }) => value),
    scriptLines: brief.script.map(({ speaker, text }) => ({ speaker, text })),
  };
}
