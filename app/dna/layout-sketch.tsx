import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { DnaLayout } from '@/shared/api/dna';
import type { Palette } from '@/shared/palette';

type Box = [x: number, y: number, width: number, height: number];

const [WIDTH, HEIGHT] = [80, 100];

/** Where each layout puts its pictures and its name on the page, and the subject across a picture (0 to 1). */
const SKETCHES: Record<DnaLayout, { pictures: Box[]; name: Box; subjectX?: number }> = {
  centered: { pictures: [[14, 10, 52, 62]], name: [22, 80, 36, 4] },
  thirds: { pictures: [[6, 20, 68, 58]], name: [11, 32, 20, 4], subjectX: 0.68 },
  fullBleed: { pictures: [[0, 0, 80, 100]], name: [8, 8, 26, 4] },
  split: { pictures: [[0, 0, 44, 100]], name: [50, 42, 24, 4] },
  grid: {
    pictures: [
      [7, 7, 31, 34],
      [42, 7, 31, 34],
      [7, 45, 31, 34],
      [42, 45, 31, 34],
    ],
    name: [7, 85, 34, 4],
  },
  banner: { pictures: [[0, 0, 80, 72]], name: [8, 81, 44, 4] },
};

function Picture({ box: [x, y, width, height], subjectX, palette }: { box: Box; subjectX: number; palette: Palette }) {
  const radius = Math.min(width, height) * 0.18;
  const [centerX, bottomY] = [x + width * subjectX, y + height];
  const shoulderY = y + height * 0.42 + radius * 1.2;
  return (
    <G>
      <Rect x={x} y={y} width={width} height={height} fill={palette.tint} />
      <Circle cx={centerX} cy={y + height * 0.42} r={radius} fill={palette.accent} />
      <Path
        d={`M${centerX - radius * 1.8} ${bottomY}V${shoulderY + radius * 1.4}a${radius * 1.8} ${radius * 1.4} 0 0 1 ${radius * 3.6} 0V${bottomY}z`}
        fill={palette.accent}
      />
    </G>
  );
}

export function LayoutSketch({ layout, palette }: { layout: DnaLayout; palette: Palette }) {
  const { pictures, name, subjectX = 0.5 } = SKETCHES[layout];
  const [x, y, width, height] = name;
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} fill={palette.paper} />
      {pictures.map((box) => (
        <Picture key={box.join()} box={box} subjectX={subjectX} palette={palette} />
      ))}
      <Rect x={x} y={y} width={width} height={height} rx={2} fill={palette.ink} />
      <Rect x={x} y={y + 7} width={width * 0.6} height={2} rx={1} fill={palette.accent} />
    </Svg>
  );
}
