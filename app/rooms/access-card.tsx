import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { Badge, Button, Card, Notice, Text } from '@/components/ui';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { showToast } from '@/hooks/use-toast';
import type { Room } from '@/shared/api/rooms';
import { PIN_LENGTH } from '@/shared/cloud-limits';

import { describeRoomStatus } from './room-status';
import { useRoomPin } from './use-room-pin';

function PinCells({ pin }: { pin: string | null }) {
  const { t } = useI18n();
  const characters = [...(pin ?? '•'.repeat(PIN_LENGTH))];
  return (
    <View
      accessible
      role="img"
      aria-hidden={pin === null}
      // The spaces make a screen reader say digits, not one large number.
      aria-label={`${t('rooms.pin.label')} ${characters.join(' ')}`}
      className="flex-row gap-2"
      style={{ direction: 'ltr' }}
    >
      {characters.map((character, index) => (
        <View key={index} className="min-h-12 flex-1 items-center justify-center rounded-xl bg-surfaceMuted">
          <Text variant="title" color={pin ? 'text' : 'textMuted'} isTabular maxFontSizeMultiplier={1.4}>
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface AccessCardProps {
  room: Room;
  now: Date;
  onChangePin(): void;
}

/** The link and the PIN of an open room. Each is copied alone, so that they travel separately. */
export function AccessCard({ room, now, onChangePin }: AccessCardProps) {
  const i18n = useI18n();
  const { t, formatTime } = i18n;
  const reportError = useErrorReporter();
  const pin = useRoomPin(room);
  const lockedUntil = room.lockedUntil ? new Date(room.lockedUntil) : null;
  const copyText = (text: string, message: string) =>
    setStringAsync(text).then(() => showToast({ message }), reportError);
  const buttonClassName = 'min-w-[45%] grow';
  return (
    <>
      {lockedUntil && lockedUntil > now && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={t('rooms.locked', { time: formatTime(lockedUntil) })}
          action={{ label: t('rooms.pin.setNew'), onPress: onChangePin }}
        />
      )}
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="secondary" weight="semibold" color="textMuted" className="shrink">
            {t('rooms.pin.heading')}
          </Text>
          <Badge {...describeRoomStatus(room, now, i18n)} />
        </View>
        <PinCells pin={pin} />
        {!pin && (
          <Text variant="secondary" className="self-start">
            {t('rooms.pin.unknown')}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            label={t(pin ? 'rooms.pin.copy' : 'rooms.pin.setNew')}
            className={buttonClassName}
            onPress={pin ? () => copyText(pin, t('rooms.pin.copied')) : onChangePin}
          />
          <Button
            icon="link-outline"
            label={t('rooms.link.copy')}
            className={buttonClassName}
            onPress={() => copyText(room.link, t('rooms.link.copied'))}
          />
        </View>
        <Text variant="secondary" color="textMuted" className="self-start">
          {t('rooms.copyWarning')}
        </Text>
      </Card>
    </>
  );
}
