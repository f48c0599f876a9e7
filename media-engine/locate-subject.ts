import type { SourceRange } from '@/lib/media/media-types';
import type { RpcContext } from '@/lib/media/rpc';
import { getSampleSize, getSampleTimesMs, type SampledFrame } from '@/lib/subject/frame';
import type { SubjectSample } from '@/lib/subject/subject';
import { trackSubject } from '@/lib/subject/track-subject';
import { throwIfCancelled } from '@/lib/user-error';
import { SECOND_MS } from '@/shared/units';

import { createCanvasContext, drawPicture } from './canvas';
import { readFrames } from './frames';
import type { MediaSource } from './source';

const WHOLE_PICTURE = { x: 0, y: 0, width: 1, height: 1 };

export async function locateSubject(
  source: MediaSource,
  { startMs, endMs }: Omit<SourceRange, 'uri'>,
  { signal, reportProgress }: RpcContext,
): Promise<SubjectSample[]> {
  const size = getSampleSize(source.size);
  const context = createCanvasContext(size, { alpha: false });
  const timesSec = getSampleTimesMs(startMs, endMs).map((atMs) => atMs / SECOND_MS);
  const frames: SampledFrame[] = [];
  for await (const { picture, timeSec } of readFrames(source, timesSec)) {
    throwIfCancelled(signal);
    drawPicture(context, picture, WHOLE_PICTURE);
    const pixels = context.getImageData(0, 0, size.width, size.height).data;
    frames.push({ ...size, pixels, atMs: Math.round(timeSec * SECOND_MS) });
    reportProgress(frames.length / timesSec.length);
  }
  return trackSubject(frames);
}
