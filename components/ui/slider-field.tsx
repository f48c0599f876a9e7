import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { useSliderEvents } from '@/hooks/use-slider-events';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

interface SliderFieldProps {
  label: string;
  value: number;
  /** `value` as the user reads it, with its unit. */
  formattedValue: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  /** Runs when the finger lifts, for a change that is too costly to apply on each movement. */
  onChangeEnd?(value: number): void;
}

export function SliderField({ label, value, formattedValue, min, max, step, onChange, onChangeEnd }: SliderFieldProps) {
  const { colors } = useTheme();
  const events = useSliderEvents({ onChange, onChangeEnd });
  return (
    <View>
      <View aria-hidden className="flex-row items-center justify-between gap-3">
        <Text weight="semibold" className="shrink">
          {label}
        </Text>
        <Text variant="secondary" color="textMuted" isTabular className="shrink-0">
          {formattedValue}
        </Text>
      </View>
      <Slider
        // The native slider ignores aria-* props.
        accessibilityLabel={label}
        accessibilityValue={{ text: formattedValue }}
        aria-valuenow={value}
        aria-valuetext={formattedValue}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={{ height: 44 }}
        {...events}
      />
    </View>
  );
}
