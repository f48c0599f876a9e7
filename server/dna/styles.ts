import type { ServerCatalog } from '@/locales/server';
import type { DnaLayout } from '@/shared/api/dna';
import type { Framing } from '@/shared/framing';

export interface Style {
  /** The key of its texts in the catalog and of its palette in DNA_PALETTES. */
  id: keyof ServerCatalog['dna']['style'];
  category: keyof ServerCatalog['dna']['categoryKeywords'];
  layout: DnaLayout;
  /** The framings that suit it best. */
  framings: Framing[];
}

export const STYLES: Style[] = [
  { id: 'quietRealism', category: 'drama', layout: 'thirds', framings: ['closeUp', 'mediumCloseUp'] },
  { id: 'noir', category: 'drama', layout: 'split', framings: ['closeUp', 'mediumCloseUp'] },
  { id: 'period', category: 'drama', layout: 'centered', framings: ['medium', 'mediumCloseUp'] },
  { id: 'procedural', category: 'drama', layout: 'banner', framings: ['mediumCloseUp', 'medium'] },
  { id: 'romance', category: 'drama', layout: 'thirds', framings: ['closeUp', 'mediumCloseUp'] },
  { id: 'otherworld', category: 'drama', layout: 'fullBleed', framings: ['closeUp', 'medium'] },
  { id: 'sitcom', category: 'comedy', layout: 'centered', framings: ['medium', 'mediumCloseUp'] },
  { id: 'deadpan', category: 'comedy', layout: 'centered', framings: ['mediumCloseUp', 'medium'] },
  { id: 'sketch', category: 'comedy', layout: 'grid', framings: ['medium', 'threeQuarter'] },
  { id: 'musical', category: 'comedy', layout: 'fullBleed', framings: ['fullBody', 'threeQuarter'] },
  { id: 'everyday', category: 'commercial', layout: 'thirds', framings: ['mediumCloseUp', 'medium'] },
  { id: 'corporate', category: 'commercial', layout: 'banner', framings: ['medium', 'mediumCloseUp'] },
  { id: 'active', category: 'commercial', layout: 'fullBleed', framings: ['fullBody', 'threeQuarter'] },
  { id: 'wellness', category: 'commercial', layout: 'split', framings: ['closeUp', 'mediumCloseUp'] },
  { id: 'editorial', category: 'fashion', layout: 'fullBleed', framings: ['threeQuarter', 'fullBody'] },
  { id: 'digitals', category: 'fashion', layout: 'grid', framings: ['fullBody', 'threeQuarter'] },
  { id: 'street', category: 'fashion', layout: 'split', framings: ['fullBody', 'threeQuarter'] },
  { id: 'luxury', category: 'fashion', layout: 'centered', framings: ['closeUp', 'medium'] },
  { id: 'vlog', category: 'creator', layout: 'centered', framings: ['mediumCloseUp', 'closeUp'] },
  { id: 'tutorial', category: 'creator', layout: 'split', framings: ['medium', 'mediumCloseUp'] },
  { id: 'neon', category: 'creator', layout: 'banner', framings: ['mediumCloseUp', 'closeUp'] },
  { id: 'travel', category: 'creator', layout: 'thirds', framings: ['threeQuarter', 'fullBody'] },
  { id: 'petPlay', category: 'pet', layout: 'grid', framings: ['fullBody', 'threeQuarter'] },
  { id: 'petStudio', category: 'pet', layout: 'centered', framings: ['closeUp', 'mediumCloseUp'] },
  { id: 'petSet', category: 'pet', layout: 'banner', framings: ['fullBody', 'medium'] },
];
