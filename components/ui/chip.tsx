import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  onPress(): void;
}

export function Chip({ label, icon, isSelected = false, role = 'button', onPress }: ChipProps) {
  const color = isSelected ? 'onPrimary' : icon ? 'text' : 'textMuted';
  const className = 'min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 py-1';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="min-h-11 max-w-full justify-center py-0.5"
      onPress={onPress}
    >
      <View className={mergeClassNames(className, isSelected ? 'bg-primary' : 'bg-surfaceMuted')}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="secondary" weight="semibold" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls chips horizontally from edge to edge. Its parent has the screen margin. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
