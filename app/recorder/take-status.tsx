import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useNextTakeLabel } from '@/app/takes';
import { useI18n } from '@/hooks/use-i18n';
import { formatTimecode } from '@/shared/format';

import { OverlayPill, OverlayText } from './overlay';
import type { Shot } from './use-shot';

const CLOCK_INTERVAL_MS = 250;

function useElapsedMs(startedAtMs: number | null): number {
  const [nowMs, setNowMs] = useState(0);
  useEffect(() => {
    if (startedAtMs === null) return;
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startedAtMs]);
  return startedAtMs === null ? 0 : Math.max(0, nowMs - startedAtMs);
}

/** Names the take and shows its time against the brief's limit. `startedAtMs` is null until recording starts. */
export function TakeStatus({ shot, startedAtMs }: { shot: Shot; startedAtMs: number | null }) {
  const { t } = useI18n();
  const label = useNextTakeLabel(shot.projectId, shot.kind);
  const elapsedMs = useElapsedMs(startedAtMs);
  const elapsed = formatTimecode(elapsedMs);
  const { maxDurationMs } = shot;
  const isOverLimit = maxDurationMs !== null && elapsedMs > maxDurationMs;
  const limit = maxDurationMs === null ? null : formatTimecode(maxDurationMs);
  return (
    <OverlayPill
      accessible
      role="timer"
      aria-label={
        limit ? t('recorder.statusWithLimit', { label, elapsed, limit }) : t('recorder.status', { label, elapsed })
      }
    >
      {startedAtMs !== null && <View className="h-2.5 w-2.5 rounded-full bg-record" />}
      {/* Where the row is too narrow, the time moves below the label as a whole. */}
      <View className="shrink flex-row flex-wrap justify-center gap-x-2">
        <OverlayText variant="secondary" weight="semibold">
          {label}
        </OverlayText>
        <View style={{ direction: 'ltr' }}>
          <OverlayText variant="secondary" weight="semibold" color={isOverLimit ? 'danger' : 'onScrim'} isTabular>
            {elapsed}
            {limit && <OverlayText variant="secondary" color="textMuted" isTabular>{` / ${limit}`}</OverlayText>}
          </OverlayText>
        </View>
      </View>
    </OverlayPill>
  );
}
