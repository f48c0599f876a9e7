import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export const BUTTON_VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'bg-surfaceMuted', color: 'text' },
  danger: { className: 'bg-danger/10', color: 'danger' },
  plain: { className: 'bg-transparent', color: 'accentText' },
  /** For controls on top of video. */
  overlay: { className: 'bg-scrim/50', color: 'onScrim' },
} as const;

/** Replaces the filled variants, whose label is hard to read at a reduced opacity. */
const DISABLED_VARIANT = { className: 'bg-surfaceMuted opacity-80', color: 'textMuted' } as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof BUTTON_VARIANTS;
  /** `small` is a pill for headers and rows. */
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  className?: string;
  onPress(): void;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', size = 'regular', icon, disabled, isLoading = false } = props;
  const { colors } = useTheme();
  const isFilled = variant === 'primary' || variant === 'accent';
  const { className, color } = disabled && isFilled && !isLoading ? DISABLED_VARIANT : BUTTON_VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClassNames(
        'max-w-full flex-row items-center justify-center gap-2 px-4 py-2',
        isSmall ? 'min-h-11 rounded-full' : 'min-h-[52px] rounded-card',
        isLoading && 'opacity-80',
        className,
        props.className,
      )}
      onPress={props.onPress}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={isSmall ? 18 : 20} />}
      <Text
        variant={isSmall ? 'body' : 'headline'}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={isSmall ? 1.4 : 2}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
