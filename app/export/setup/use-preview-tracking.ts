import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import { trackClip } from '@/app/export/job/track-clip';
import { useIsAfterFirstFrame } from '@/hooks/use-is-after-first-frame';
import { useLocalRefresh } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import type { Clip } from '@/lib/export-job/clips';
import { isIdentityCrop } from '@/lib/export/crop';
import { RATIOS, type Ratio } from '@/shared/ratio';

function needsTracking({ take, content }: Clip, ratio: Ratio): boolean {
  const crop = content.crop[ratio];
  return crop.mode === 'track' && crop.keyframes.length === 0 && !isIdentityCrop(crop, take, ratio);
}

/**
 * Tracks the subject once one of `ratios` crops `clip`, so the previews show the crop that the export will have.
 * Returns whether it is running. A failure is left for the export to report.
 */
export function usePreviewTracking(clip: Clip | undefined, ratios: readonly Ratio[]): boolean {
  const services = useServices();
  const refreshQueries = useLocalRefresh();
  const isFocused = useIsFocused();
  const canRun = useIsAfterFirstFrame() && isFocused;
  const isNeeded = canRun && clip !== undefined && ratios.some((ratio) => needsTracking(clip, ratio));
  const { isFetching } = useQuery({
    // A change of key aborts the run.
    queryKey: ['previewTracking', isNeeded, clip?.id],
    queryFn: isNeeded
      ? async ({ signal }) => {
          await trackClip(services, clip, RATIOS, { signal });
          await refreshQueries();
          return true;
        }
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  return isFetching;
}
