import { extendTailwindMerge } from 'tailwind-merge';

import { FONT_SIZES, RADII } from '@/constants/design-tokens';

/** Joins class names; of two that set the same property, the later one wins. */
export const mergeClassNames = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] },
  },
});
