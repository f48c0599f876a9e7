import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform, Pressable, Text } from 'react-native';

import { COLORS, FONT_FAMILIES } from '@/constants/design-tokens';

import type { DateTimePickerProps } from './types';

function IosPicker({ mode, label, value, locale, colorScheme, onChange }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      mode={mode}
      display="compact"
      accessibilityLabel={label}
      value={value}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={COLORS[colorScheme].accentText}
      style={{ alignSelf: 'flex-start' }}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

/** Android's pickers are dialogs, so a button opens them. */
function AndroidPicker({ mode, label, value, formattedValue, onChange }: DateTimePickerProps) {
  const openDialog = () =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_, date) => onChange(date),
    });
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formattedValue}`}
      className="min-h-[52px] justify-center rounded-card bg-surfaceMuted px-4 active:opacity-70"
      onPress={openDialog}
    >
      <Text className="text-headline text-text" style={{ fontFamily: FONT_FAMILIES.semibold }}>
        {formattedValue}
      </Text>
    </Pressable>
  );
}

export const PhoneDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
