import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { CropPreview } from '@/components/crop-preview';
import { VideoFrame } from '@/components/trim-timeline';
import { useServices } from '@/hooks/use-services';
import { getActiveCues } from '@/lib/draft/draft';
import type { Clip } from '@/lib/export-job/clips';
import { getCaptionRect } from '@/lib/export/safe-zone';
import { ASPECT_RATIOS, type Ratio } from '@/shared/ratio';

interface ClipPreviewProps {
  clip: Clip;
  ratio: Ratio;
  /** Source time. */
  atMs: number;
  width: number;
  showsCaption?: boolean;
}

/** The caption image that the export burns in at `atMs`, or the next one during a pause. */
function Caption({ clip: { content }, ratio, atMs, width }: ClipPreviewProps) {
  const { mediaEngine } = useServices();
  const { preset, scale, positionY } = content.captionStyle;
  const cue = getActiveCues(content).find(({ startMs, endMs }) => endMs > atMs && startMs < content.trimOutMs);
  const request = cue && { text: cue.text, lang: cue.lang, ratio, style: { preset, scale } };
  const { data: image } = useQuery({
    queryKey: ['previewCaption', request],
    queryFn: request ? ({ signal }) => mediaEngine.renderCaption(request, { signal }) : skipToken,
    staleTime: Infinity,
  });
  if (!image) return null;
  const rect = getCaptionRect(image, ratio, positionY[ratio]);
  const height = width / ASPECT_RATIOS[ratio];
  const box = { start: rect.x * width, top: rect.y * height, width: rect.width * width, height: rect.height * height };
  return <Image accessibilityLabel="" source={image.uri} contentFit="fill" style={{ position: 'absolute', ...box }} />;
}

/** One frame of `clip` as the export of `ratio` will show it. */
export function ClipPreview(props: ClipPreviewProps) {
  const { clip, ratio, atMs, width, showsCaption } = props;
  const { files } = useServices();
  const { filePath, thumbnailPath } = clip.take;
  const placeholderUri = thumbnailPath ? files.getUri(thumbnailPath) : undefined;
  return (
    <CropPreview
      source={clip.take}
      crop={clip.content.crop[ratio]}
      ratio={ratio}
      atMs={atMs}
      width={width}
      picture={<VideoFrame key={filePath} uri={files.getUri(filePath)} atMs={atMs} placeholderUri={placeholderUri} />}
    >
      {showsCaption && <Caption {...props} />}
    </CropPreview>
  );
}
