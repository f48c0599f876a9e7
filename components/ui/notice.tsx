import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Button } from './button';
import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline hint, warning or error. */
export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps) {
  const { className, color } = TONES[tone];
  const isProblem = tone === 'danger' || tone === 'warning';
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={mergeClassNames('flex-row gap-3 rounded-card p-3.5', className)}
    >
      <Icon name={icon ?? (isProblem ? 'alert-circle-outline' : 'information-circle-outline')} color={color} />
      <View className="flex-1 justify-center gap-0.5">
        {title && <Text weight="semibold">{title}</Text>}
        <Text variant="secondary">{message}</Text>
        {action && <Button {...action} variant="plain" size="small" className="-mb-2 self-start px-0" />}
      </View>
    </View>
  );
}
