import { computeColorPlanes, computeLuma } from '@/lib/subject/color-planes';
import type { SmallFrame } from '@/lib/subject/frame';
import { locateSubject } from '@/lib/subject/locate-subject';
import { computeMotion } from '@/lib/subject/motion';
import { addPlanes, createPlane, estimateQuantile, getMean, getQuantile, type Plane } from '@/lib/subject/plane';
import type { SubjectBox } from '@/lib/subject/subject';

/** Everything that the coach knows about a picture. Luma ranges from 0 to 255. */
export interface FrameAnalysis {
  meanLuma: number;
  /** The luma that the brightest fifth of the picture reaches. */
  brightLuma: number;
  /** The luma that the brightest tenth of the subject's upper part reaches, or null without a subject. */
  subjectHighlightLuma: number | null;
  box: SubjectBox | null;
}

/** The weight of earlier motion falls by this factor with each frame. */
const ACTIVITY_DECAY = 0.6;
/** The size of the measured area below the top of the head, as fractions of the picture's short side. */
const PATCH_HALF_WIDTH = 0.06;
const PATCH_TOP = 0.08;
const PATCH_BOTTOM = 0.45;

function measureSubjectHighlight({ width, height, values }: Plane, box: SubjectBox): number {
  const shortSide = Math.min(width, height);
  const startX = Math.max(0, Math.round(box.headX * width - PATCH_HALF_WIDTH * shortSide));
  const endX = Math.min(width, Math.round(box.headX * width + PATCH_HALF_WIDTH * shortSide));
  const endY = Math.min(height, box.top * height + PATCH_BOTTOM * shortSide);
  const samples: number[] = [];
  for (let y = Math.round(box.top * height + PATCH_TOP * shortSide); y < endY; y++) {
    samples.push(...values.subarray(y * width + startX, y * width + endX));
  }
  return getQuantile(samples, 0.9);
}

/** Returns a function that analyses successive preview frames. It keeps the recent motion between them. */
export function createFrameAnalyzer(): (frame: SmallFrame) => FrameAnalysis {
  let previous: { luma: Plane; activity: Plane; headX?: number } | undefined;

  return (frame) => {
    const planes = computeColorPlanes(frame);
    if (previous?.luma.width !== frame.width || previous.luma.height !== frame.height) previous = undefined;
    const activity = previous
      ? addPlanes(computeMotion(planes.luma, previous.luma), previous.activity, ACTIVITY_DECAY)
      : createPlane(frame);
    const box = locateSubject(planes, activity, previous?.headX);
    previous = { luma: planes.luma, activity, headX: box?.headX };

    const luma = computeLuma(frame);
    return {
      meanLuma: getMean(luma.values),
      brightLuma: estimateQuantile(luma, 0.8),
      subjectHighlightLuma: box && measureSubjectHighlight(luma, box),
      box,
    };
  };
}
