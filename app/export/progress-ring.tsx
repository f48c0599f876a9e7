import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';

const STROKE_WIDTH = 8;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color: ColorName;
  children: ReactNode;
}

export function ProgressRing({ fraction, size, color, children }: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
