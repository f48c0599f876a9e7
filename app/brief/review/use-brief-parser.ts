import { useEffect, useState } from 'react';

import { useCancellableWork } from '@/hooks/use-cancellable-work';
import { useI18n } from '@/hooks/use-i18n';
import { useIsAfterFirstFrame } from '@/hooks/use-is-after-first-frame';
import { parseBriefAsync } from '@/lib/brief/parse-brief';
import type { ParsedBrief } from '@/lib/brief/types';
import { toIsoDate } from '@/lib/review/field-input';

export interface ParsedText {
  text: string;
  parsed: ParsedBrief;
}

/** Parses `initialText`, and later each correction, with progress. `parsedText` is the last completed result. */
export function useBriefParser(initialText: string) {
  const { locale } = useI18n();
  const [referenceDate] = useState(() => toIsoDate(new Date()));
  const [parsedText, setParsedText] = useState<ParsedText>();
  const { start, isRunning, progress, error } = useCancellableWork(
    async (_services, text: string, controls) => ({
      text,
      parsed: await parseBriefAsync(text, { locale, referenceDate }, controls),
    }),
    setParsedText,
  );

  const canStart = useIsAfterFirstFrame();
  useEffect(() => {
    if (canStart) start(initialText);
  }, [canStart, start, initialText]);
  if (error) throw error;

  return { parsedText, progress, isParsing: isRunning, parseText: start };
}

export type BriefParser = ReturnType<typeof useBriefParser>;
