import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { CARD_CLASS_NAME, Icon, Text, Touchable } from '@/components/ui';
import type { ColorName } from '@/constants/design-tokens';
import { useI18n, type I18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';
import type { Quota } from '@/shared/api/videos';
import { ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';

import { useSendingBytes } from './upload-store';

const SEGMENT_COLORS = {
  thisRoom: 'accent',
  otherRooms: 'info',
  openRooms: 'info',
  closedRooms: 'textMuted',
  used: 'info',
  selected: 'accent',
  uploading: 'success',
} satisfies Record<string, ColorName>;
type SegmentName = keyof typeof SEGMENT_COLORS;

interface StorageMeterProps {
  quota: Quota;
  /** The bytes of each part of the bar, in order. The meter adds the uploads in progress. */
  segments: Partial<Record<SegmentName, number>>;
  hasChevron?: boolean;
}

const describeQuota = ({ remainingBytes, limitBytes }: Quota, { t, formatSize }: I18n) =>
  t('rooms.storage.remaining', { remaining: formatSize(remainingBytes), limit: formatSize(limitBytes) });

export function StorageMeter({ quota, segments, hasChevron }: StorageMeterProps) {
  const i18n = useI18n();
  const { t, formatSize } = i18n;
  const { colors } = useTheme();
  const sizes = Object.entries({ ...segments, uploading: useSendingBytes() }) as [SegmentName, number][];
  const isOverQuota = (segments.selected ?? 0) > quota.remainingBytes;
  const getColor = (name: SegmentName) => colors[name === 'selected' && isOverQuota ? 'danger' : SEGMENT_COLORS[name]];
  const parts = sizes
    .filter(([, sizeBytes]) => sizeBytes > 0)
    .map(([name, sizeBytes]) => ({ name, sizeBytes, backgroundColor: getColor(name) }));
  const isLow = quota.remainingBytes < ROOM_VIDEO_LIMITS.maxSizeBytes;
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="semibold">{t('rooms.storage.title')}</Text>
        <View className="shrink flex-row items-center gap-1">
          <Text
            variant="secondary"
            weight={isLow ? 'semibold' : 'regular'}
            color={isLow ? 'warning' : 'textMuted'}
            className="shrink"
          >
            {describeQuota(quota, i18n)}
          </Text>
          {hasChevron && <Icon name="chevron-forward" size={14} color="textMuted" />}
        </View>
      </View>
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-surfaceMuted">
        {parts.map(({ name, sizeBytes, backgroundColor }) => (
          <View
            key={name}
            className="min-w-1"
            style={{ width: `${(100 * sizeBytes) / quota.limitBytes}%`, backgroundColor }}
          />
        ))}
      </View>
      {parts.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
          {parts.map(({ name, sizeBytes, backgroundColor }) => (
            <View key={name} className="max-w-full flex-row items-center gap-1.5">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
              <Text variant="secondary" color="textMuted" className="shrink">
                {t(`rooms.storage.${name}`, { size: formatSize(sizeBytes) })}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

/** The meter in a card that opens the storage screen. */
export function StorageCard(props: StorageMeterProps) {
  const i18n = useI18n();
  const navigation = useRootNavigation();
  return (
    <Touchable
      label={`${i18n.t('rooms.storage.title')}, ${describeQuota(props.quota, i18n)}`}
      className={`${CARD_CLASS_NAME} p-4`}
      onPress={() => navigation.navigate('Storage')}
    >
      <StorageMeter {...props} hasChevron />
    </Touchable>
  );
}
