import { View } from 'react-native';

import type { ColorName } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';
import { clamp } from '@/lib/math';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-surfaceMuted"
    >
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
