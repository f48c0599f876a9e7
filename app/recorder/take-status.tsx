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
  return (
    <OverlayPill>
      {startedAtMs !== null && <View className="h-2.5 w-2.5 rounded-full bg-record" />}
      <OverlayText
        role="timer"
        variant="secondary"
        weight="semibold"
        color={isOverLimit ? 'danger' : 'onScrim'}
        isTabular
        className="shrink text-center"
      >
        {maxDurationMs === null
          ? t('recorder.status', { label, elapsed })
          : t('recorder.statusWithLimit', { label, elapsed, limit: formatTimecode(maxDurationMs) })}
      </OverlayText>
    </OverlayPill>
  );
}
