import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';

/** Large enough to read from across a room. */
const NUMBER_STYLE = { fontSize: 104, lineHeight: 124 };

export function CountdownNumber({ secondsLeft }: { secondsLeft: number }) {
  const { formatNumber } = useI18n();
  // The last second has only its tone, since speech could run on into the take.
  useAnnouncement(secondsLeft > 1 ? formatNumber(secondsLeft) : undefined);
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View className="h-48 w-48 items-center justify-center rounded-full border-4 border-accent bg-background/60">
        <Text weight="extrabold" color="onScrim" allowFontScaling={false} style={NUMBER_STYLE}>
          {formatNumber(secondsLeft)}
        </Text>
      </View>
    </View>
  );
}
