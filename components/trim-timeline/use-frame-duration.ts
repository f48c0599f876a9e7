import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { SECOND_MS } from '@/shared/units';

const DEFAULT_FRAME_RATE = 30;

/** Returns the duration of one frame of the video at `uri` in milliseconds, assuming 30 fps until it is probed. */
export function useFrameDuration(uri: string): number {
  const { mediaEngine } = useServices();
  const { data } = useQuery({
    queryKey: ['mediaInfo', uri],
    queryFn: ({ signal }) => mediaEngine.probe(uri, { signal }),
    staleTime: Infinity,
  });
  return SECOND_MS / (data?.frameRate || DEFAULT_FRAME_RATE);
}
