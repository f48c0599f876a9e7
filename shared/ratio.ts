export const RATIOS = ['16:9', '9:16', '4:5'] as const;
export type Ratio = (typeof RATIOS)[number];

/** Width divided by height. */
export const ASPECT_RATIOS: Record<Ratio, number> = { '16:9': 16 / 9, '9:16': 9 / 16, '4:5': 4 / 5 };

/** Returns the ratio whose shape is closest to a `width` by `height` picture. */
export function findNearestRatio({ width, height }: { width: number; height: number }): Ratio {
  const getDistance = (ratio: Ratio) => Math.abs(Math.log(ASPECT_RATIOS[ratio] / (width / height)));
  return RATIOS.reduce((nearest, ratio) => (getDistance(ratio) < getDistance(nearest) ? ratio : nearest));
}
