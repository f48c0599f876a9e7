import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface RangeOverlayProps {
  startMs: SharedValue<number>;
  endMs: SharedValue<number>;
  pointsPerMs: number;
}

/** Dims a filmstrip outside the range and outlines it inside. */
export function RangeOverlay({ startMs, endMs, pointsPerMs }: RangeOverlayProps) {
  const beforeStyle = useAnimatedStyle(() => ({ width: startMs.get() * pointsPerMs }));
  const rangeStyle = useAnimatedStyle(() => ({ width: (endMs.get() - startMs.get()) * pointsPerMs }));
  return (
    <View className="pointer-events-none absolute inset-0 flex-row">
      <Animated.View style={beforeStyle}>
        <View className="flex-1 bg-background/70" />
      </Animated.View>
      <Animated.View style={rangeStyle}>
        <View className="flex-1 border-y-[3px] border-accent" />
      </Animated.View>
      <View className="flex-1 bg-background/70" />
    </View>
  );
}
