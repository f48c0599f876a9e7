import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { mergeClassNames } from './class-names';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const selectedClassName = useTheme().colorScheme === 'dark' ? 'bg-textMuted/25' : 'bg-surface';
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-surfaceMuted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            className="min-h-11 flex-auto p-1"
            onPress={() => onChange(option.value)}
          >
            <View
              className={mergeClassNames(
                'grow justify-center rounded-[9px] p-1',
                isSelected ? selectedClassName : 'bg-transparent',
              )}
            >
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.5}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
