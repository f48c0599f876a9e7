import { View, type ViewProps } from 'react-native';

import { Icon, Text, type IconName, type TextProps } from '@/components/ui';
import type { ColorName } from '@/constants/design-tokens';
import { useAnnouncement } from '@/hooks/use-announcement';

/** Text on the camera's picture grows less than elsewhere, since the picture cannot scroll out of its way. */
export function OverlayText(props: TextProps) {
  return <Text color="onScrim" maxFontSizeMultiplier={1.3} {...props} />;
}

export function OverlayPill(props: ViewProps) {
  return (
    <View className="min-h-8 shrink flex-row items-center gap-1.5 rounded-card bg-background/75 px-3 py-1" {...props} />
  );
}

interface OverlayCardProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  footnote?: string;
  isAnnounced: boolean;
}

export function OverlayCard({ icon, iconColor = 'accent', title, message, footnote, isAnnounced }: OverlayCardProps) {
  useAnnouncement(isAnnounced ? `${title}. ${message}` : undefined);
  return (
    <View accessible className="flex-row items-center gap-3 rounded-card bg-background/80 px-3.5 py-2.5">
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
