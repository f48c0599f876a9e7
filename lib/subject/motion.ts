import { createPlane, estimateQuantile, getQuantile, type Plane } from './plane';

/** The largest camera movement between two samples that is compensated, in pixels. */
const MAX_SHIFT = 4;
/** The search reads a diagonal lattice that touches every row and column, so that no straight edge is missed. */
const LATTICE_STRIDE = 11;
const LATTICE_ROW_OFFSET = 4;
const EDGE_SAMPLE_STRIDE = 5;
/** Caps one pixel's cost, so that the moving subject does not decide the camera's shift. */
const MAX_PIXEL_COST = 8;
const MIN_NOISE_LEVEL = 2;
const FULL_DIFFERENCE = 16;
/** A pixel with this gradient counts as an edge when the alignment error is measured. */
const MIN_EDGE_GRADIENT = 8;
/** An edge that moves by more than this many pixels is always motion. */
const MAX_EDGE_TOLERANCE = 0.6;

/** Returns the mismatch at one shift. It stops adding once the cost reaches `maxCost`. */
function computeShiftCost(luma: Plane, reference: Plane, shiftX: number, shiftY: number, maxCost: number): number {
  const { width, height, values } = luma;
  const referenceValues = reference.values;
  const indexOffset = shiftY * width + shiftX;
  const margin = MAX_SHIFT + 1;
  let cost = 0;
  for (let y = margin; y < height - margin && cost < maxCost; y++) {
    const rowEnd = (y + 1) * width - margin;
    for (
      let index = y * width + margin + ((y * LATTICE_ROW_OFFSET) % LATTICE_STRIDE);
      index < rowEnd;
      index += LATTICE_STRIDE
    ) {
      const difference = (values[index] ?? 0) - (referenceValues[index + indexOffset] ?? 0);
      const magnitude = difference < 0 ? -difference : difference;
      cost += magnitude < MAX_PIXEL_COST ? magnitude : MAX_PIXEL_COST;
    }
  }
  return cost;
}

/** Returns the offset, from -0.5 to 0.5, of the minimum of a V through three neighbouring costs. */
function interpolateMinimum(before: number, middle: number, after: number): number {
  const slope = Math.max(before, after) - middle;
  return slope > 0 && middle <= Math.min(before, after) ? (before - after) / (2 * slope) : 0;
}

/** Returns the sub-pixel shift at which `reference` best matches `luma`. */
function estimateCameraShift(luma: Plane, reference: Plane) {
  const getCost = (x: number, y: number, maxCost = Infinity) => computeShiftCost(luma, reference, x, y, maxCost);
  let best = { x: 0, y: 0, cost: getCost(0, 0) };
  for (let y = -MAX_SHIFT; y <= MAX_SHIFT; y++) {
    for (let x = -MAX_SHIFT; x <= MAX_SHIFT; x++) {
      const cost = getCost(x, y, best.cost);
      if (cost < best.cost) best = { x, y, cost };
    }
  }
  const { x, y, cost } = best;
  return {
    x: x + interpolateMinimum(getCost(x - 1, y), cost, getCost(x + 1, y)),
    y: y + interpolateMinimum(getCost(x, y - 1), cost, getCost(x, y + 1)),
  };
}

/** Returns each pixel's difference from `reference` after the camera's shift, and each pixel's gradient. */
function compareAligned(luma: Plane, reference: Plane) {
  const { width, height, values } = luma;
  const shift = estimateCameraShift(luma, reference);
  const [wholeX, wholeY] = [Math.floor(shift.x), Math.floor(shift.y)];
  const [fractionX, fractionY] = [shift.x - wholeX, shift.y - wholeY];
  const [differences, gradients] = [createPlane(luma), createPlane(luma)];
  const nearestOffset = Math.round(shift.y) * width + Math.round(shift.x);
  const source = reference.values;
  const [startX, endX] = [Math.max(1, -wholeX), width - 1 - Math.max(0, wholeX)];
  for (let y = Math.max(1, -wholeY); y < height - 1 - Math.max(0, wholeY); y++) {
    for (let index = y * width + startX; index < y * width + endX; index++) {
      const offset = index + wholeY * width + wholeX;
      const upper = (source[offset] ?? 0) * (1 - fractionX) + (source[offset + 1] ?? 0) * fractionX;
      const lower = (source[offset + width] ?? 0) * (1 - fractionX) + (source[offset + width + 1] ?? 0) * fractionX;
      const value = values[index] ?? 0;
      // The sub-pixel shift is only an estimate, so the nearest whole pixel counts where it matches better.
      const interpolated = value - upper * (1 - fractionY) - lower * fractionY;
      const nearest = value - (source[index + nearestOffset] ?? 0);
      differences.values[index] = nearest * nearest < interpolated * interpolated ? nearest : interpolated;
      gradients.values[index] =
        Math.abs((values[index + 1] ?? 0) - (values[index - 1] ?? 0)) +
        Math.abs((values[index + width] ?? 0) - (values[index - width] ?? 0));
    }
  }
  const exposureChange = estimateQuantile(differences, 0.5);
  for (let index = 0; index < values.length; index++) {
    const difference = (differences.values[index] ?? 0) - exposureChange;
    differences.values[index] = difference < 0 ? -difference : difference;
  }
  return { differences, gradients: gradients.values };
}

/** Returns, from 0 to 1, how much each pixel changed since `reference`, beyond camera shake, exposure and noise. */
export function computeMotion(luma: Plane, reference: Plane): Plane {
  const { differences, gradients } = compareAligned(luma, reference);
  const noiseLevel = Math.max(MIN_NOISE_LEVEL, 4 * estimateQuantile(differences, 0.5));
  // Shake that the shift missed changes every edge in proportion to its gradient.
  const edgeErrors: number[] = [];
  for (let index = 0; index < gradients.length; index += EDGE_SAMPLE_STRIDE) {
    const gradient = gradients[index] ?? 0;
    if (gradient > MIN_EDGE_GRADIENT) edgeErrors.push((differences.values[index] ?? 0) / gradient);
  }
  const edgeTolerance = Math.min(MAX_EDGE_TOLERANCE, 4 * getQuantile(edgeErrors, 0.5));
  const motion = createPlane(luma);
  for (let index = 0; index < gradients.length; index++) {
    const excess = (differences.values[index] ?? 0) - noiseLevel - edgeTolerance * (gradients[index] ?? 0);
    if (excess > 0) motion.values[index] = Math.min(1, excess / FULL_DIFFERENCE);
  }
  return motion;
}
