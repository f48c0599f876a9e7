import { format, isValid, parse } from 'date-fns';

import { FONT_FAMILIES } from '@/constants/design-tokens';
import type { DateTimePickerProps } from '@/services/core/types';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({ mode, label, value, colorScheme, onChange }: DateTimePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, INPUT_PATTERNS[mode])}
      className="min-h-[52px] rounded-card bg-surfaceMuted px-4 text-headline text-text"
      style={{ colorScheme, fontFamily: FONT_FAMILIES.semibold }}
      onChange={(event) => {
        const date = parse(event.target.value, INPUT_PATTERNS[mode], value);
        if (isValid(date)) onChange(date);
      }}
    />
  );
}
