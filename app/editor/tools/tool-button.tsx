import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';

export interface ToolButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  /** Makes the button a tab. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** An icon above its label, at least as wide as the label. */
export function ToolButton({
  icon,
  label,
  accessibilityLabel = label,
  isSelected,
  disabled,
  onPress,
}: ToolButtonProps) {
  const isTab = isSelected !== undefined;
  const color = isSelected ? 'accentText' : isTab ? 'textMuted' : 'text';
  return (
    <Touchable
      role={isTab ? 'tab' : 'button'}
      aria-selected={isSelected}
      label={accessibilityLabel}
      disabled={disabled}
      className="min-h-12 min-w-11 grow items-center justify-center gap-0.5 px-1"
      onPress={onPress}
    >
      <Icon name={icon} size={isTab ? 24 : 20} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Spreads ToolButtons over its width, and scrolls when their labels exceed it. */
export function ToolRow({ role, children }: { role?: 'tablist'; children: ReactNode }) {
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} className="grow-0" contentContainerClassName="grow">
      <View role={role} className="grow flex-row">
        {children}
      </View>
    </ScrollView>
  );
}
