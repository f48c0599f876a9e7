import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILIES, type ColorName } from '@/constants/design-tokens';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';
import type { Language } from '@/locales/languages';

import { mergeClassNames } from './class-names';

const VARIANTS = {
  display: { className: 'text-display tracking-[-0.8px]', weight: 'extrabold' },
  title: { className: 'text-title tracking-[-0.3px]', weight: 'bold' },
  headline: { className: 'text-headline', weight: 'semibold' },
  body: { className: 'text-body', weight: 'regular' },
  secondary: { className: 'text-secondary', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'medium' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  /** Gives digits equal widths, for times and sizes. */
  isTabular?: boolean;
}

const MAX_FONT_SCALE = 2;
const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700', extrabold: '800' } as const;
/** Inter has no glyphs for these, and a fallback font would lose the weight. */
const SYSTEM_FONT_LANGUAGES: Language[] = ['ar', 'he', 'hi', 'th', 'ja', 'ko', 'zh-Hans'];

function getFontStyle(language: Language, weight: keyof typeof FONT_FAMILIES) {
  if (SYSTEM_FONT_LANGUAGES.includes(language)) return { fontWeight: FONT_WEIGHTS[weight], letterSpacing: 0 };
  return { fontFamily: FONT_FAMILIES[weight] };
}

export function Text({ variant = 'body', weight, color = 'text', isTabular, className, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const { language, direction } = useI18n();
  const fontStyle = getFontStyle(language, weight ?? VARIANTS[variant].weight);
  // iOS mirrors an explicit alignment, while its default one ignores the direction of the layout.
  const alignmentClassName = Platform.OS === 'ios' && direction === 'rtl' && 'text-left';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(VARIANTS[variant].className, alignmentClassName, className)}
      style={[fontStyle, { color: colors[color] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
