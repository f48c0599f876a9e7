import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';

import { mergeClassNames } from './class-names';
import { Field } from './field';
import { Icon, type IconName } from './icon';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder or the sheet's title says the same. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** A unit or a button inside the field. */
  trailing?: ReactNode;
  /** Keeps `trailing` to the right of the text in every language, as a file extension needs. */
  isLeftToRight?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  isLeftToRight,
  className,
  ...props
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderClassName = error ? 'border-danger' : isFocused ? 'border-accent' : 'border-border';
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        className={mergeClassNames(
          'flex-row items-center gap-2 rounded-card border bg-surface px-3.5',
          borderClassName,
        )}
        style={isLeftToRight && { direction: 'ltr' }}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={mergeClassNames(
            'min-h-[50px] min-w-0 flex-1 py-3 outline-none',
            props.multiline && 'min-h-24',
            className,
          )}
          style={{ fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: colors.text }}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
