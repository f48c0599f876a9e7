import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useI18n } from '@/hooks/use-i18n';

import { Card } from './card';
import { mergeClassNames } from './class-names';

const PULSE_DURATION_MS = 800;

/** A pulsing block whose size comes from `className`. Reanimated holds it still under reduced motion. */
export function Skeleton({ className }: { className: string }) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={style}>
      <View className={mergeClassNames('rounded-lg bg-surfaceMuted', className)} />
    </Animated.View>
  );
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useI18n();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center p-3">
          <Skeleton className="h-14 w-14 rounded-xl" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-2/3" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
