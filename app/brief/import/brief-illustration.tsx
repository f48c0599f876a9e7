import { View } from 'react-native';

import { Icon, mergeClassNames, type IconName } from '@/components/ui';

const PAGE_CLASS_NAME = 'rounded-xl border border-border bg-surface';
const LINE_CLASS_NAME = 'h-1.5 rounded-full bg-textMuted/25';
const HIGHLIGHT_CLASS_NAME = 'h-2.5 rounded-full bg-accent';

function DetailTag({ icon, className }: { icon: IconName; className: string }) {
  return (
    <View
      className={mergeClassNames('absolute flex-row items-center gap-2 rounded-full bg-primary px-3 py-2', className)}
    >
      <Icon name={icon} size={16} color="onPrimary" />
      <View className="h-1.5 w-8 rounded-full bg-onPrimary/60" />
    </View>
  );
}

/** A page with highlighted lines and the details taken from it. */
export function BriefIllustration() {
  return (
    <View aria-hidden className="h-48 w-72 items-center justify-center self-center">
      <View className="absolute h-48 w-48 rounded-full bg-accent/15" />
      <View className={mergeClassNames(PAGE_CLASS_NAME, 'absolute h-40 w-32 rotate-6')} />
      <View className={mergeClassNames(PAGE_CLASS_NAME, 'h-40 w-32 -rotate-3 gap-2.5 p-4')}>
        <View className="mb-1 h-2.5 w-14 rounded-full bg-text" />
        <View className={LINE_CLASS_NAME} />
        <View className={mergeClassNames(HIGHLIGHT_CLASS_NAME, 'w-20')} />
        <View className={LINE_CLASS_NAME} />
        <View className={mergeClassNames(LINE_CLASS_NAME, 'w-16')} />
        <View className={mergeClassNames(HIGHLIGHT_CLASS_NAME, 'w-14')} />
        <View className={LINE_CLASS_NAME} />
      </View>
      <DetailTag icon="calendar-outline" className="end-2 top-9" />
      <DetailTag icon="timer-outline" className="bottom-8 start-2" />
    </View>
  );
}
