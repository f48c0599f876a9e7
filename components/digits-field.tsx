import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { Field } from '@/components/ui';
import { FONT_FAMILIES, FONT_SIZES } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';
import { extractDigits } from '@/shared/digits';

interface DigitsFieldProps extends Pick<TextInputProps, 'autoFocus' | 'autoComplete' | 'defaultValue'> {
  label: string;
  length: number;
  hint?: string;
  error?: string;
  onChange(digits: string): void;
}

const CELL_STYLE = {
  flex: 1,
  width: 0,
  height: 56,
  margin: 0,
  padding: 0,
  borderWidth: 1.5,
  borderBottomWidth: 1.5,
  borderRadius: 12,
  fontFamily: FONT_FAMILIES.bold,
  fontSize: FONT_SIZES.title[0],
  fontWeight: 'normal',
} as const;

/** iOS sends no touch to a fully transparent view. The tiny font makes every tap put the caret after the last digit. */
const INPUT_STYLE = { opacity: 0.02, color: 'transparent', fontSize: 1, direction: 'ltr' } as const;

/**
 * A PIN or code with one cell per digit. It is uncontrolled: a new `key` resets it to `defaultValue`.
 *
 * One invisible input covers the cells, which only display its value. As inputs, the library's cells share one
 * accessible label, reject non-ASCII digits and pasted spaces, and throw on Backspace after a skipped cell.
 */
export function DigitsField({ label, length, hint, error, defaultValue = '', onChange, ...props }: DigitsFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [digits, setDigits] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  // A refused code is marked as a whole, with no active cell.
  const activeIndex = isFocused && !error ? Math.min(digits.length, length - 1) : null;
  const inactiveColor = error ? colors.danger : colors.border;
  const borderColors = Array.from({ length }, (_, index) => (index === activeIndex ? colors.accent : inactiveColor));
  const cellStyle = { ...CELL_STYLE, color: colors.text, backgroundColor: colors.surface };

  function changeText(text: string) {
    // A whole code that is pasted or autofilled replaces the digits typed so far.
    const appendedDigits = text.startsWith(digits) ? extractDigits(text.slice(digits.length)) : '';
    const newDigits = (appendedDigits.length >= length ? appendedDigits : extractDigits(text)).slice(0, length);
    if (newDigits === digits) return;
    setDigits(newDigits);
    onChange(newDigits);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden>
          <OtpTextInput
            key={digits}
            disabled
            tabIndex={-1}
            defaultValue={digits}
            inputCount={length}
            maxFontSizeMultiplier={1.4}
            tintColor={borderColors}
            offTintColor={borderColors}
            containerStyle={{ gap: 8, direction: 'ltr' }}
            textInputStyle={cellStyle}
          />
        </View>
        <TextInput
          {...props}
          aria-label={label}
          value={digits}
          keyboardType="number-pad"
          keyboardAppearance={colorScheme}
          selectTextOnFocus={digits.length === length}
          className="absolute inset-0 outline-none"
          style={INPUT_STYLE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onChangeText={changeText}
        />
      </View>
    </Field>
  );
}
