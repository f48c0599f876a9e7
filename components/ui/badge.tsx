import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { className: toneClassName, color } = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
        toneClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        isTabular={/\d/.test(label)}
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
