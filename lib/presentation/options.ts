import { PALETTE_NAMES, PRESENTATION_PALETTES, type PaletteName } from '@/constants/presentation-palettes';
import type { Palette } from '@/shared/palette';

export const TEMPLATES = ['portfolio', 'card', 'mediakit', 'pet', 'cv'] as const;
export type Template = (typeof TEMPLATES)[number];
export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MAX_PHOTO_COUNTS: Record<Template, number> = { portfolio: 10, card: 8, mediakit: 5, pet: 4, cv: 1 };
export const DEFAULT_PALETTE_NAMES: Record<Template, PaletteName> = {
  portfolio: 'linen',
  card: 'navy',
  mediakit: 'coral',
  pet: 'sage',
  cv: 'navy',
};

export interface PageSize {
  widthPt: number;
  heightPt: number;
}

// The sizes are integers because expo-print accepts no others on Android.
const SHEET_SIZES = {
  a4: { name: 'A4', widthPt: 595, heightPt: 842 },
  letter: { name: 'Letter', widthPt: 612, heightPt: 792 },
};
const CARD_SIZES = {
  a4: { name: 'A5', widthPt: 420, heightPt: 595 },
  letter: { name: '5.5 × 8.5″', widthPt: 396, heightPt: 612 },
};

export const getPageSize = (template: Template, paper: Paper) =>
  (template === 'card' ? CARD_SIZES : SHEET_SIZES)[paper];

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
/** The regions where casting states heights in feet and inches. */
const IMPERIAL_REGIONS = 'CA GB LR MM PR US'.split(' ');

export function getRegionalDefaults(regionCode: string): { paper: Paper; units: UnitSystem } {
  return {
    paper: LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4',
    units: IMPERIAL_REGIONS.includes(regionCode) ? 'imperial' : 'metric',
  };
}

/** Returns undefined for a palette from Casting DNA. */
export function findPaletteName({ paper, tint, accent, ink }: Palette): PaletteName | undefined {
  return PALETTE_NAMES.find((name) => {
    const other = PRESENTATION_PALETTES[name];
    return other.paper === paper && other.tint === tint && other.accent === accent && other.ink === ink;
  });
}
