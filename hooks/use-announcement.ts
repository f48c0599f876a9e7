import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useI18n } from './use-i18n';

const PROGRESS_STEP_COUNT = 4;

/**
 * Has the screen reader speak `message` when it appears and when it changes.
 * Neither platform speaks for `role="alert"`, and only Android does for `aria-live`.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Announces `label` with each quarter that `fraction`, from 0 to 1, reaches. */
export function useProgressAnnouncement(label: string | undefined, fraction: number): void {
  const { formatPercent } = useI18n();
  const reachedFraction = Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
  useAnnouncement(label && `${label}, ${formatPercent(reachedFraction)}`);
}
