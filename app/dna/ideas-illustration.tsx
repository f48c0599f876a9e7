import { View } from 'react-native';

import { DNA_PALETTES } from '@/constants/dna-palettes';

import { LayoutSketch } from './layout-sketch';

const SKETCHES = [
  { layout: 'grid', palette: DNA_PALETTES.sitcom, className: '-mr-3 mt-4 -rotate-[9deg]' },
  { layout: 'split', palette: DNA_PALETTES.noir, className: 'z-10 mt-1.5 scale-110' },
  { layout: 'centered', palette: DNA_PALETTES.romance, className: '-ml-3 mt-4 rotate-[9deg]' },
] as const;

/** Three ideas, fanned out. */
export function IdeasIllustration() {
  return (
    <View aria-hidden className="flex-row items-start pb-2" style={{ direction: 'ltr' }}>
      {SKETCHES.map(({ className, ...sketch }) => (
        <View key={sketch.layout} className={`overflow-hidden rounded-lg border border-border ${className}`}>
          <LayoutSketch {...sketch} />
        </View>
      ))}
    </View>
  );
}
