import { View } from 'react-native';

import { Thumbnail } from '@/components/thumbnail';
import { Badge, Card, Icon, IconButton, mergeClassNames, Text, Touchable } from '@/components/ui';
import type { Take } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

import { usePreferredToggle } from './use-takes';

interface TakeCardProps {
  take: Take;
  draftCount: number;
  onPress(): void;
}

export function TakeCard({ take, draftCount, onPress }: TakeCardProps) {
  const { t, formatDateTime, formatSize, formatFacts } = useI18n();
  const togglePreferred = usePreferredToggle();
  const length = formatTimecode(take.durationSec * SECOND_MS);
  const kind = t(`common.takeKind.${take.kind}`);
  const details = formatFacts([
    kind,
    draftCount > 1 ? t('takes.drafts.count', { count: draftCount }) : formatSize(take.sizeBytes),
  ]);
  return (
    <Card
      className={mergeClassNames('flex-row items-center gap-0 overflow-hidden p-0', take.preferred && 'border-accent')}
    >
      <Touchable
        label={[take.label, kind, length, take.preferred && t('takes.preferred')].filter(Boolean).join(', ')}
        feedback="highlight"
        className="flex-1 flex-row items-center gap-3 py-2.5 ps-2.5"
        onPress={onPress}
      >
        <Thumbnail path={take.thumbnailPath} className="h-[84px] w-2/5">
          <View
            className="absolute bottom-1 left-1 flex-row items-center gap-1 rounded-full bg-scrim/60 px-2 py-0.5"
            style={{ direction: 'ltr' }}
          >
            <Icon name="play" size={10} color="onScrim" />
            <Text variant="caption" color="onScrim" isTabular maxFontSizeMultiplier={1.3}>
              {length}
            </Text>
          </View>
        </Thumbnail>
        <View className="flex-1 items-start gap-0.5">
          <Text variant="headline" numberOfLines={2} className="max-w-full">
            {take.label}
          </Text>
          <Text variant="secondary" color="textMuted">
            {details}
          </Text>
          {take.preferred ? (
            <Badge tone="accent" label={t('takes.preferred')} className="mt-0.5" />
          ) : (
            <Text variant="secondary" color="textMuted">
              {formatDateTime(take.createdAt)}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={take.preferred ? 'star' : 'star-outline'}
        color={take.preferred ? 'accentText' : 'textMuted'}
        label={t('takes.prefer', { label: take.label })}
        isChecked={take.preferred}
        onPress={() => togglePreferred(take)}
      />
    </Card>
  );
}
