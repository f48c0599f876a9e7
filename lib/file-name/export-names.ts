import type { Requirements } from '@/lib/requirements/requirements';
import type { Ratio } from '@/shared/ratio';

import { applyNameRule, getRuleNeeds, type NameValues } from './name-rule';
import { toSafeBaseName } from './safe-file-name';

export type Naming = NameValues & Pick<Requirements, 'fileNameRule'>;

const joinWords = (...texts: string[]) => texts.join(' ').trim().replace(/\s+/g, '_');

/** Returns the project's file name without a suffix: by the brief's rule, else from name and role, else the title. */
export function getProjectBaseName(naming: Naming): string {
  const { fileNameRule, performerName, role, title } = naming;
  const name = fileNameRule ? applyNameRule(fileNameRule, naming) : joinWords(performerName, role);
  return toSafeBaseName(name || joinWords(title));
}

/** Returns whether the name needs the performer's name or the role, and that value is empty. */
export function isNamingIncomplete({ fileNameRule, performerName, role }: Naming): boolean {
  const needs = fileNameRule ? getRuleNeeds(fileNameRule) : { performerName: true, role: false };
  return (needs.performerName && performerName === '') || (needs.role && role === '');
}

/** Returns the name of one of `fileCount` required files, without an extension. Its label tells it from the others. */
export function getFileBaseName(naming: Naming, file: { label: string; customName: string | null }, fileCount: number) {
  if (file.customName) return toSafeBaseName(file.customName);
  const baseName = getProjectBaseName(naming);
  return fileCount > 1 ? toSafeBaseName(`${baseName}_${joinWords(file.label)}`) : baseName;
}

/** Returns what tells `ratio` from the other `exportedRatios`. The one ratio that a name rule is for needs nothing. */
export function getRatioSuffix(
  ratio: Ratio,
  exportedRatios: readonly Ratio[],
  { ratios, fileNameRule }: Pick<Requirements, 'ratios' | 'fileNameRule'>,
): string {
  const isNamedByRule = fileNameRule !== null && ratios.length === 1 && ratios[0] === ratio;
  return exportedRatios.length === 1 || isNamedByRule ? '' : `_${ratio.replace(':', 'x')}`;
}
