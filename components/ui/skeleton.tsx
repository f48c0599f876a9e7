import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useI18n } from '@/hooks/use-i18n';

import { Card } from './card';
import { mergeClassNames } from './class-names';

const PULSE_DURATION_MS = 800;

/** Reanimated holds the pulse still under reduced motion. */
function Pulse({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

function Block({ className }: { className: string }) {
  return <View className={mergeClassNames('rounded-lg bg-surfaceMuted', className)} />;
}

/** A pulsing block whose size comes from `className`. */
export function Skeleton({ className }: { className: string }) {
  return (
    <Pulse>
      <Block className={className} />
    </Pulse>
  );
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useI18n();
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index} className="flex-row items-center p-3">
            <Block className="h-14 w-14 rounded-xl" />
            <View className="flex-1 gap-2">
              <Block className="h-4 w-2/3" />
              <Block className="h-3 w-2/5" />
            </View>
          </Card>
        ))}
      </View>
    </Pulse>
  );
}
