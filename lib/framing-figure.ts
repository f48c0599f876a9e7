import type { Framing } from '@/shared/framing';

/** A standing figure in a box of FIGURE_WIDTH by FIGURE_HEIGHT units. */
export const FIGURE_PATH =
  'M18 3.5a4.7 5.8 0 1 0 .01 0M15.5 17.5L10 19.5Q7.5 20.5 7.3 24L5.5 51Q7 53.5 8.6 51L11.2 29L11 54L12.2 96H16.3L18 57L19.7 96H23.8L25 54L24.8 29L27.4 51Q29 53.5 30.5 51L28.7 24Q28.5 20.5 26 19.5L20.5 17.5Z';
const FIGURE_WIDTH = 36;
export const FIGURE_HEIGHT = 100;

/** How much of the figure each framing shows, in the figure's units from its top. */
const VISIBLE_HEIGHTS: Record<Framing, number> = {
  closeUp: 20,
  mediumCloseUp: 29,
  medium: 47,
  threeQuarter: 74,
  fullBody: FIGURE_HEIGHT,
};

/** Returns the SVG view box that crops the figure to `framing`. It is narrower than any tile, so its height sets the scale. */
export function getFigureViewBox(framing: Framing): string {
  const height = VISIBLE_HEIGHTS[framing];
  const width = height / 2;
  return `${(FIGURE_WIDTH - width) / 2} 0 ${width} ${height}`;
}
