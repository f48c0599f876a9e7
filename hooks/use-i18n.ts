import { createContext, useContext } from 'react';

import { attachUnits, joinFacts, type Fact } from '@/lib/facts';
import { getDeadlineInstant, getTimeLeft } from '@/lib/requirements/deadline';
import type { Deadline } from '@/lib/requirements/requirements';
import { UserError } from '@/lib/user-error';
import { createAppTranslator } from '@/locales/app';
import { getTextDirection, type Language } from '@/locales/languages';
import type { MessageParameters } from '@/locales/translator';
import { isStorageFullError } from '@/services/core/file-store';
import { createFormatter } from '@/shared/format';
import { GIGABYTE } from '@/shared/units';

/** Returns the translator for `language` and the formatters for the BCP 47 tag `locale`. */
export function createI18n(language: Language, locale: string) {
  const t = createAppTranslator(language);
  const formatter = createFormatter(locale);
  const direction = getTextDirection(language);
  const formatFraction = (value: string | number) =>
    typeof value === 'number' && !Number.isInteger(value) ? formatter.formatNumber(value) : value;
  const formatFractions = (parameters: MessageParameters = {}) =>
    Object.fromEntries(Object.entries(parameters).map(([name, value]) => [name, formatFraction(value)]));
  return {
    ...formatter,
    t,
    language,
    direction,
    formatFacts: (facts: readonly Fact[]) => joinFacts(facts, direction),
    formatSize: (sizeBytes: number) =>
      attachUnits(
        sizeBytes >= 10 * GIGABYTE
          ? t('common.gigabytes', { size: formatter.formatNumber(sizeBytes / GIGABYTE) })
          : t('common.megabytes', { size: formatter.formatMegabytes(sizeBytes) }),
      ),
    /** Formats the deadline in the user's local time. */
    formatDeadline: (deadline: Deadline) =>
      (deadline.time ? formatter.formatDateTime : formatter.formatDate)(getDeadlineInstant(deadline)),
    formatTimeLeft(instant: Date, now: Date) {
      const timeLeft = getTimeLeft(instant, now);
      return t(`common.timeLeft.${timeLeft.unit}`, timeLeft);
    },
    formatError(error: unknown) {
      if (error instanceof UserError) return t(error.messageKey, formatFractions(error.parameters));
      return t(isStorageFullError(error) ? 'common.error.storageFull' : 'common.error.unexpected');
    },
  } as const;
}

export type I18n = ReturnType<typeof createI18n>;

export const I18nContext = createContext<I18n | null>(null);

export function useI18n(): I18n {
  const i18n = useContext(I18nContext);
  if (!i18n) throw new Error('useI18n was called outside I18nContext');
  return i18n;
}
