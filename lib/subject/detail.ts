import { blurPlane, createPlane, type Plane } from './plane';

const WINDOW_RADIUS = 2;
/** The corner strength, in luma levels, that sensor noise and compression stay below. */
const NOISE_STRENGTH = 2;
const FULL_STRENGTH = 14;

/**
 * Returns, from 0 to 1, how much the edges around each pixel differ in direction (the structure tensor's smaller
 * eigenvalue). People score high; the straight edges of doors, shelves and floors score 0.
 */
export function computeDetail(luma: Plane): Plane {
  const { width, height, values } = luma;
  const [squaresX, squaresY, products] = [createPlane(luma), createPlane(luma), createPlane(luma)];
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const gradientX = (values[index + 1] ?? 0) - (values[index - 1] ?? 0);
      const gradientY = (values[index + width] ?? 0) - (values[index - width] ?? 0);
      squaresX.values[index] = gradientX * gradientX;
      squaresY.values[index] = gradientY * gradientY;
      products.values[index] = gradientX * gradientY;
    }
  }
  const meansX = blurPlane(squaresX, WINDOW_RADIUS).values;
  const meansY = blurPlane(squaresY, WINDOW_RADIUS).values;
  const meanProducts = blurPlane(products, WINDOW_RADIUS).values;
  const detail = createPlane(luma);
  for (let index = 0; index < values.length; index++) {
    const meanX = meansX[index] ?? 0;
    const meanY = meansY[index] ?? 0;
    const product = meanProducts[index] ?? 0;
    const eigenvalue = (meanX + meanY - Math.sqrt((meanX - meanY) * (meanX - meanY) + 4 * product * product)) / 2;
    if (eigenvalue <= NOISE_STRENGTH * NOISE_STRENGTH) continue;
    detail.values[index] = Math.min(1, (Math.sqrt(eigenvalue) - NOISE_STRENGTH) / FULL_STRENGTH);
  }
  return detail;
}
