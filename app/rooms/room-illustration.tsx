import { View } from 'react-native';

import { PerformerIllustration } from '@/components/performer-illustration';
import { Icon } from '@/components/ui';
import { PIN_LENGTH } from '@/shared/cloud-limits';

/** A tape behind a PIN, with a note on it. */
export function RoomIllustration() {
  return (
    <View aria-hidden className="items-center pt-2">
      <PerformerIllustration className="h-28 w-52" />
      <View className="absolute -end-4 top-0 h-11 w-11 items-center justify-center rounded-full border-2 border-background bg-accent">
        <Icon name="chatbubble-ellipses" color="onAccent" />
      </View>
      <View className="-mt-5 flex-row items-center gap-2 rounded-full border border-border bg-surface px-4 py-2.5">
        <Icon name="lock-closed" size={16} color="accentText" />
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} className="h-2.5 w-2.5 rounded-full bg-text" />
        ))}
      </View>
    </View>
  );
}
