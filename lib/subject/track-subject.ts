import { computeColorPlanes } from './color-planes';
import type { SampledFrame } from './frame';
import { locateSubject } from './locate-subject';
import { computeMotion } from './motion';
import { addPlanes, createPlane, getQuantile, type Plane } from './plane';
import type { SubjectSample } from './subject';

/** The weight of motion falls by this factor with each sample of distance. */
const ACTIVITY_DECAY = 0.6;
/** The weight of the whole take's mean motion, which locates a subject who has stopped moving. */
const TAKE_MOTION_WEIGHT = 0.5;
const MEDIAN_RADIUS = 2;

/** Returns each frame's motion since the frame before it. */
function computeMotions(frames: SampledFrame[]): Plane[] {
  let previousLuma: Plane | undefined;
  return frames.map((frame) => {
    const { luma } = computeColorPlanes(frame);
    const motion = previousLuma ? computeMotion(luma, previousLuma) : createPlane(frame);
    previousLuma = luma;
    return motion;
  });
}

/** Spreads each motion to the samples after it, then to those before it. It overwrites `motions` to bound memory. */
function spreadOverTime(motions: Plane[]): void {
  const addNeighbor = (index: number, neighborIndex: number) => {
    const [motion, neighbor] = [motions[index], motions[neighborIndex]];
    if (motion && neighbor) motions[index] = addPlanes(motion, neighbor, ACTIVITY_DECAY);
  };
  for (let index = 1; index < motions.length; index++) addNeighbor(index, index - 1);
  for (let index = motions.length - 2; index >= 0; index--) addNeighbor(index, index + 1);
}

/** Replaces each position with the median of its neighbours, which removes a single wrong estimate. */
function removeOutliers(samples: SubjectSample[]): SubjectSample[] {
  return samples.map(({ atMs, box }, index) => {
    if (!box) return { atMs, box };
    const radius = Math.min(MEDIAN_RADIUS, index, samples.length - 1 - index);
    const boxes = samples.slice(index - radius, index + radius + 1).flatMap((sample) => sample.box ?? []);
    const getMedian = (key: 'headX' | 'top') =>
      getQuantile(
        boxes.map((other) => other[key]),
        0.5,
      );
    return { atMs, box: { ...box, headX: getMedian('headX'), top: getMedian('top') } };
  });
}

/** Locates the subject in each of `frames`, which have one size and ascending times. */
export function trackSubject(frames: SampledFrame[]): SubjectSample[] {
  const [firstFrame] = frames;
  if (!firstFrame) return [];
  const motions = computeMotions(frames);
  const takeMotion = motions.reduce(
    (mean, motion) => addPlanes(mean, motion, 1 / frames.length),
    createPlane(firstFrame),
  );
  spreadOverTime(motions);

  let previousHeadX: number | undefined;
  const samples = frames.map((frame, index) => {
    const activity = addPlanes(motions[index] ?? takeMotion, takeMotion, TAKE_MOTION_WEIGHT);
    const box = locateSubject(computeColorPlanes(frame), activity, previousHeadX);
    previousHeadX = box?.headX;
    return { atMs: frame.atMs, box };
  });
  return removeOutliers(samples);
}
