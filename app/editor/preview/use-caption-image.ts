import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import type { CaptionImage, CaptionRequest } from '@/lib/media/media-types';

/** A long track would otherwise keep the image of every cue that was played. */
const CACHE_TIME_MS = 20_000;

/** Returns the image that the export burns in for `request`, once it is rendered. An empty text has none. */
export function useCaptionImage({
  text,
  lang,
  ratio,
  style: { preset, scale },
}: CaptionRequest): CaptionImage | undefined {
  const { mediaEngine } = useServices();
  const request = { text, lang, ratio, style: { preset, scale } };
  return useQuery({
    queryKey: ['captionImage', request],
    queryFn: text.trim() === '' ? skipToken : () => mediaEngine.renderCaption(request),
    staleTime: Infinity,
    gcTime: CACHE_TIME_MS,
  }).data;
}
