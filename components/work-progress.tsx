import { View } from 'react-native';

import { Button, Card, ProgressBar, Text } from '@/components/ui';
import { useProgressAnnouncement } from '@/hooks/use-announcement';
import type { WorkProgressState } from '@/hooks/use-cancellable-work';
import { useI18n } from '@/hooks/use-i18n';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

interface WorkProgressProps extends WorkProgressState {
  title: string;
  onCancel(): void;
}

export function WorkProgress({ title, percent, remainingMs, onCancel }: WorkProgressProps) {
  const { t, formatPercent } = useI18n();
  const fraction = percent / 100;
  useProgressAnnouncement(title, fraction);
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="headline" maxFontSizeMultiplier={1.5} className="shrink">
          {title}
        </Text>
        <Text variant="title" isTabular maxFontSizeMultiplier={1.5}>
          {formatPercent(fraction)}
        </Text>
      </View>
      <ProgressBar label={title} fraction={fraction} />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="secondary" color="textMuted" isTabular className="shrink">
          {remainingMs !== null && t('common.remainingTime', { time: formatTimecode(remainingMs + SECOND_MS) })}
        </Text>
        <Button size="small" variant="secondary" label={t('common.action.cancel')} onPress={onCancel} />
      </View>
    </Card>
  );
}
