import { View } from 'react-native';

import { PerformerIllustration } from '@/components/performer-illustration';
import { Badge } from '@/components/ui';
import { formatTimecode } from '@/shared/format';

const NOTE_TIME_MS = 42_000;

/** A tape with a time-stamped note below it. */
export function NotesIllustration() {
  return (
    <View aria-hidden className="items-center">
      <PerformerIllustration palette="sage" className="h-32 w-56" />
      <View className="-mt-5 w-64 flex-row items-center gap-3 rounded-card border border-border bg-surface p-3">
        <Badge label={formatTimecode(NOTE_TIME_MS)} icon="play" tone="accent" />
        <View className="flex-1 gap-2">
          <View className="h-2 rounded-full bg-textMuted/40" />
          <View className="h-2 w-3/5 rounded-full bg-textMuted/20" />
        </View>
      </View>
    </View>
  );
}
