import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName, type TextProps } from '@/components/ui';
import type { ColorName } from '@/constants/design-tokens';

/** Text on the camera's picture grows less than elsewhere, since the picture cannot scroll out of its way. */
export function OverlayText(props: TextProps) {
  return <Text color="onScrim" maxFontSizeMultiplier={1.3} {...props} />;
}

export function OverlayPill({ children }: { children: ReactNode }) {
  return (
    <View className="min-h-8 shrink flex-row items-center gap-1.5 rounded-full bg-background/75 px-3 py-1">
      {children}
    </View>
  );
}

interface OverlayCardProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  footnote?: string;
}

export function OverlayCard({ icon, iconColor = 'accent', title, message, footnote }: OverlayCardProps) {
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-card bg-background/80 px-3.5 py-2.5"
    >
      <Icon name={icon} size={24} color={iconColor} />
      <View className="flex-1 items-start">
        <OverlayText weight="semibold">{title}</OverlayText>
        <OverlayText variant="secondary" color="text">
          {message}
        </OverlayText>
        {footnote && (
          <OverlayText variant="caption" weight="regular" className="pt-1 opacity-70">
            {footnote}
          </OverlayText>
        )}
      </View>
    </View>
  );
}
