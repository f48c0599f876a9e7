import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILIES, type ColorName } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';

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

export function Text({ variant = 'body', weight, color = 'text', isTabular, className, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const fontFamily = FONT_FAMILIES[weight ?? VARIANTS[variant].weight];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(VARIANTS[variant].className, className)}
      style={[{ fontFamily, color: colors[color] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
