import { View } from 'react-native';

import { HostingChecklist, useHostingBlockers } from '@/app/account';
import { Button, Card, Icon, Section, Text, type IconName } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { useI18n } from '@/hooks/use-i18n';
import type { RoomClosedReason } from '@/shared/api/rooms';

import { CLOSED_TONES } from './room-status';

const ICONS: Record<RoomClosedReason, IconName> = {
  expired: 'hourglass-outline',
  revoked: 'ban-outline',
  reported: 'flag-outline',
  taken_down: 'flag-outline',
  hosting_lapsed: 'pause-outline',
};

/** Says why recipients cannot open a room, and offers what reopens it. */
export function ClosedRoomCard({ reason, onReopen }: { reason: RoomClosedReason; onReopen(): void }) {
  const { t } = useI18n();
  const canHost = useHostingBlockers().length === 0;
  const tone = TONES[CLOSED_TONES[reason]];
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3.5">
          <View className={`h-12 w-12 items-center justify-center rounded-full ${tone.className}`}>
            <Icon name={ICONS[reason]} size={24} color={tone.color} />
          </View>
          <View className="flex-1 items-start gap-0.5">
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
              {t(`rooms.status.${reason}`)}
            </Text>
            <Text variant="secondary" color="textMuted">
              {t(`rooms.closed.${reason}`)}
            </Text>
          </View>
        </View>
        {reason === 'expired' && canHost && <Button label={t('rooms.reopen')} onPress={onReopen} />}
      </Card>
      {(reason === 'expired' || reason === 'hosting_lapsed') && !canHost && (
        <Section title={t('account.hosting.title')}>
          <HostingChecklist />
        </Section>
      )}
    </>
  );
}
