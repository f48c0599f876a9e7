import { View } from 'react-native';

import { Icon } from '@/components/ui';

const BAR_HEIGHTS = [6, 18, 10, 24, 14, 8, 20, 26, 12, 18, 8, 14, 6, 10];

/** Two lines of a scene: one that the phone speaks, and the user's reply. */
export function SidesIllustration() {
  return (
    <View aria-hidden className="w-64">
      <View className="w-48 -rotate-3 gap-2 rounded-sheet border border-border bg-surface p-4 pb-7">
        <View className="flex-row items-center justify-between">
          <View className="h-2 w-12 rounded-full bg-info" />
          <Icon name="volume-high" size={16} color="info" />
        </View>
        <View className="h-2.5 rounded-full bg-textMuted/30" />
        <View className="h-2.5 w-2/3 rounded-full bg-textMuted/30" />
      </View>
      <View className="-mt-3 w-52 rotate-2 gap-2.5 self-end rounded-sheet border border-accent bg-surface p-4">
        <View className="h-2 w-14 rounded-full bg-accent" />
        <View className="h-3 rounded-full bg-text/70" />
        <View className="h-3 w-3/5 rounded-full bg-text/70" />
        <View className="flex-row items-center gap-1">
          {BAR_HEIGHTS.map((height, index) => (
            <View key={index} className="w-[3px] rounded-full bg-accent" style={{ height }} />
          ))}
        </View>
      </View>
    </View>
  );
}
