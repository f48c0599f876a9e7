import type { ColorPlanes } from './color-planes';
import { computeDetail } from './detail';
import { computeForeground } from './foreground';
import { blurPlane, createPlane, getMaximum, getMean, type Plane } from './plane';
import type { SubjectBox } from './subject';

const ACTIVITY_BLUR_RADIUS = 4;
/** Activity is scaled to its peak, unless the peak is below this level, where it is mostly noise. */
const MIN_ACTIVITY_PEAK = 0.02;
/** Activity saturates at this fraction of its peak, so that a faint moving edge counts as much as a strong one. */
const FULL_ACTIVITY_FRACTION = 0.6;
const SILHOUETTE_WEIGHT = 0.03;
const DETAIL_WEIGHT = 0.15;
/** Detail that moves counts even where no edge separates it from the background. */
const MIN_FOREGROUND = 0.1;
/** The half-width, in pixels, of the window that finds the subject's column. */
const COLUMN_RADIUS = 10;
/** The subject ends where a column's score falls below this fraction of the peak. */
const EXTENT_FRACTION = 0.2;
/** It also ends at a local minimum below this fraction, where a neighbouring object begins. */
const VALLEY_FRACTION = 0.35;
/** The head is this upper fraction of the subject's evidence. */
const HEAD_FRACTION = 0.4;
const MIN_MEAN_EVIDENCE = 0.0008;
/** In clutter, the subject's column must score this many times the mean column. */
const MIN_PEAK_RATIO = 1.3;
/** Favours the previous position, so that the estimate does not alternate between two people. */
const CONTINUITY_BONUS = 0.5;
/** The top of the head lies at most this fraction of the picture's height above the head's centre. */
const MAX_HEAD_RADIUS = 0.35;
/** Above this fraction of foreground in its upper third, the picture is clutter and has no usable silhouette. */
const MAX_FOREGROUND_COVERAGE = 0.5;
/** As a fraction of the picture's short side. */
const MAX_HEAD_WIDTH = 0.75;
const OUTLINE_THRESHOLD = 0.25;
const EVIDENCE_TOP_FRACTION = 0.25;

/** `stillWeight`, from 0 to 1, scales the evidence that needs no motion. */
function computeEvidence(foreground: Plane, detail: Plane, activity: Plane, stillWeight: number): Plane {
  const blurredActivity = blurPlane(activity, ACTIVITY_BLUR_RADIUS).values;
  const fullActivity = FULL_ACTIVITY_FRACTION * Math.max(MIN_ACTIVITY_PEAK, getMaximum(blurredActivity));
  const evidence = createPlane(foreground);
  for (let index = 0; index < evidence.values.length; index++) {
    const silhouette = foreground.values[index] ?? 0;
    const detailLevel = detail.values[index] ?? 0;
    const activityLevel = Math.min(1, (blurredActivity[index] ?? 0) / fullActivity);
    evidence.values[index] =
      stillWeight * silhouette * (SILHOUETTE_WEIGHT + DETAIL_WEIGHT * detailLevel) +
      (silhouette + MIN_FOREGROUND) * activityLevel * (0.3 + detailLevel);
  }
  return evidence;
}

function computeColumnScores({ width, height, values }: Plane): number[] {
  const sums = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    // Upper rows count more, so that the head outweighs a shoulder or a hand.
    const rowWeight = (1.75 - (1.5 * y) / height) / height;
    for (let x = 0; x < width; x++) sums[x] = (sums[x] ?? 0) + (values[y * width + x] ?? 0) * rowWeight;
  }
  return Array.from(sums, (_, x) => {
    let score = 0;
    for (let offset = -COLUMN_RADIUS; offset <= COLUMN_RADIUS; offset++) {
      score += (sums[x + offset] ?? 0) * (COLUMN_RADIUS + 1 - Math.abs(offset));
    }
    return score / (COLUMN_RADIUS + 1) ** 2;
  });
}

/** Returns the columns around the strongest score, or null when no column stands out. */
function findSubjectColumns(scores: number[], minPeakRatio: number, previousHeadX: number | undefined) {
  const meanScore = scores.reduce((total, score) => total + score) / scores.length;
  const biasedScores = scores.map((score, x) => {
    const proximity = previousHeadX === undefined ? 0 : 1 - 5 * Math.abs(x / scores.length - previousHeadX);
    return score * (1 + CONTINUITY_BONUS * Math.max(0, proximity));
  });
  const peakX = biasedScores.indexOf(Math.max(...biasedScores));
  const peakScore = scores[peakX] ?? 0;
  if (meanScore < MIN_MEAN_EVIDENCE || peakScore < minPeakRatio * meanScore) return null;

  function findEnd(direction: number): number {
    let x = peakX;
    for (;;) {
      const [score, nextScore] = [scores[x] ?? 0, scores[x + direction] ?? 0];
      const isValley = score < peakScore * VALLEY_FRACTION && nextScore > score;
      if (isValley || nextScore < peakScore * EXTENT_FRACTION) return x;
      x += direction;
    }
  }
  return { left: findEnd(-1), right: findEnd(1) };
}

/** Returns the centroid of the upper HEAD_FRACTION of the evidence between the columns `left` and `right`. */
function findHead({ width, height, values }: Plane, left: number, right: number) {
  const rows = Array.from({ length: height }, (_, y) => {
    const row = { y, mass: 0, momentX: 0 };
    for (let x = left; x <= right; x++) {
      const value = values[y * width + x] ?? 0;
      row.mass += value;
      row.momentX += value * x;
    }
    return row;
  });
  const headMass = HEAD_FRACTION * rows.reduce((total, row) => total + row.mass, 0);
  let [mass, momentX, momentY] = [0, 0, 0];
  for (const row of rows) {
    if (mass >= headMass) break;
    mass += row.mass;
    momentX += row.momentX;
    momentY += row.mass * row.y;
  }
  return { x: momentX / mass, y: momentY / mass };
}

/** Returns the silhouette's extent in the head's row, or null where there is none or it is too wide to be a head. */
function findHeadSpan({ width, height, values }: Plane, head: { x: number; y: number }) {
  const rowStart = Math.round(head.y) * width;
  const isInside = (x: number) => x >= 0 && x < width && (values[rowStart + x] ?? 0) > OUTLINE_THRESHOLD;
  let [left, right] = [Math.round(head.x), Math.round(head.x)];
  if (!isInside(left)) return null;
  while (isInside(left - 1)) left -= 1;
  while (isInside(right + 1)) right += 1;
  return right - left < MAX_HEAD_WIDTH * Math.min(width, height) ? { left, right } : null;
}

/** Follows the silhouette upwards from the head's centre to its last row. */
function findSilhouetteTop({ width, height, values }: Plane, head: { x: number; y: number }): number {
  const minY = Math.max(0, head.y - height * MAX_HEAD_RADIUS);
  let y = Math.round(head.y);
  while (y > minY && (values[(y - 1) * width + Math.round(head.x)] ?? 0) > OUTLINE_THRESHOLD) y -= 1;
  return y;
}

/** Returns the first row above the head's centre that holds strong evidence. It serves where no silhouette does. */
function findEvidenceTop({ width, height, values }: Plane, head: { x: number; y: number }): number {
  const [startX, endX] = [Math.max(0, head.x - COLUMN_RADIUS), Math.min(width, head.x + COLUMN_RADIUS)];
  const rowMeans = Array.from({ length: height }, (_, y) =>
    getMean(values.subarray(y * width + startX, y * width + endX)),
  );
  const threshold = EVIDENCE_TOP_FRACTION * Math.max(...rowMeans);
  return rowMeans.findIndex((mean, y) => y >= head.y || (y >= head.y - height * MAX_HEAD_RADIUS && mean > threshold));
}

/**
 * Returns the subject's box, or null when unsure. `activity` is the recent motion at each pixel.
 * Only separation from the background, edges and motion are used: no face model and no skin colour.
 */
export function locateSubject(planes: ColorPlanes, activity: Plane, previousHeadX?: number): SubjectBox | null {
  const { width, height } = activity;
  const foreground = computeForeground(planes);
  const coverage = getMean(foreground.values.subarray(0, Math.floor(height / 3) * width));
  const isCluttered = coverage > MAX_FOREGROUND_COVERAGE;
  const evidence = computeEvidence(foreground, computeDetail(planes.luma), activity, (1 - coverage) ** 2);
  const columns = findSubjectColumns(computeColumnScores(evidence), isCluttered ? MIN_PEAK_RATIO : 0, previousHeadX);
  if (!columns) return null;
  const head = findHead(evidence, columns.left, columns.right);
  const headSpan = isCluttered ? null : findHeadSpan(foreground, head);
  if (headSpan) head.x = (headSpan.left + headSpan.right) / 2;
  return {
    headX: (head.x + 0.5) / width,
    top: (isCluttered ? findEvidenceTop(evidence, head) : findSilhouetteTop(foreground, head)) / height,
    left: columns.left / width,
    right: (columns.right + 1) / width,
    ...(headSpan && { headWidth: (headSpan.right + 1 - headSpan.left) / width }),
  };
}
