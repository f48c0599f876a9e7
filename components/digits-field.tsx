import { useRef, useState } from 'react';
import { View, type TextInputProps } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { Text } from '@/components/ui';
import { FONT_FAMILIES, FONT_SIZES } from '@/constants/design-tokens';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';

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
  outlineStyle: 'solid',
  outlineWidth: 0,
  fontFamily: FONT_FAMILIES.bold,
  fontSize: FONT_SIZES.title[0],
  fontWeight: 'normal',
} as const;

/** A PIN or code with one cell per digit. It is uncontrolled: a new `key` resets it to `defaultValue`. */
export function DigitsField({ label, length, hint, error, onChange, ...inputProps }: DigitsFieldProps) {
  const { t } = useI18n();
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<OtpTextInput>(null);
  const joinedTextRef = useRef('');
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? colors.danger : colors.border;
  const cellStyle = { ...CELL_STYLE, color: colors.text, backgroundColor: colors.surface };
  const note = error ?? hint;

  function handleTextChange(joinedText: string) {
    joinedTextRef.current = joinedText;
    // Other text is reported once redistributeDigits has cleaned it.
    if (joinedText.length <= length && !/\D/.test(joinedText)) onChange(joinedText);
  }

  // A paste or an autofill puts the whole code into one cell, and the library accepts letters.
  function redistributeDigits(cellText: string) {
    if (/^\d?$/.test(cellText)) return;
    const text = cellText.length >= length ? cellText : joinedTextRef.current;
    inputRef.current?.setValue(text.replace(/\D/g, '').slice(0, length));
  }

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="secondary" weight="semibold" color="textMuted" className="self-start">
        {label}
      </Text>
      <OtpTextInput
        ref={inputRef}
        {...inputProps}
        aria-label={label}
        accessibilityHint={t('account.digitsHint')}
        inputCount={length}
        maxLength={2 * length}
        keyboardType="number-pad"
        keyboardAppearance={colorScheme}
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        // The library tints the current cell whether or not it has focus.
        tintColor={isFocused ? colors.accent : borderColor}
        offTintColor={borderColor}
        containerStyle={{ gap: 8, direction: 'ltr' }}
        textInputStyle={cellStyle}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        handleTextChange={handleTextChange}
        handleCellTextChange={redistributeDigits}
      />
      {!!note && (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'textMuted'}
          className="self-start"
        >
          {note}
        </Text>
      )}
    </View>
  );
}
