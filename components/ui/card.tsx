import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './class-names';
import { Text } from './text';

export const CARD_CLASS_NAME = 'rounded-card border border-border bg-surface';

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClassNames(CARD_CLASS_NAME, 'gap-3 p-4', className)} {...props} />;
}

/** A card of rows, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className={mergeClassNames(CARD_CLASS_NAME, 'overflow-hidden')}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-border' : undefined}>{row}</View>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A small control or value at the end of the title line. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps) {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="secondary" weight="semibold" color="textMuted" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
