import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { ApiQueryPlaceholder, ApiRefreshNotice } from '@/components/api-query-state';
import { HeaderLinkButtons } from '@/components/link-buttons';
import { Header, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import { sumSizes } from '@/lib/rooms/upload-check';
import { isRefusal } from '@/services/cloud/api-errors';

import { AccessCard } from './access-card';
import { ClosedRoomCard } from './closed-room-card';
import { RoomSettings } from './room-settings';
import { ROOM_SHEETS, type RoomSheetName } from './room-sheets';
import { getClosedReason } from './room-status';
import { RoomVideos } from './room-videos';
import { StorageCard } from './storage-meter';

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  const { t } = useI18n();
  const now = useNow();
  const roomQuery = useApiQuery('getRoom', { params: { roomId: route.params.roomId } });
  const quota = useApiQuery('getQuota', {}).data;
  const [sheetName, setSheetName] = useState<RoomSheetName | null>(null);
  // The cached room outlives its deletion from another screen or phone.
  const room = isRefusal(roomQuery.error, 'not_found') ? undefined : roomQuery.data;

  if (!room) {
    return (
      <Screen header={<Header title={t('rooms.room')} />}>
        <ApiQueryPlaceholder query={roomQuery} />
      </Screen>
    );
  }

  const closedReason = getClosedReason(room, now);
  const roomBytes = sumSizes(room.videos);
  const OpenSheet = sheetName && ROOM_SHEETS[sheetName];
  return (
    <Screen header={<Header title={room.title} trailing={!closedReason && <HeaderLinkButtons link={room.link} />} />}>
      <ApiRefreshNotice query={roomQuery} />
      {closedReason ? (
        <ClosedRoomCard reason={closedReason} onReopen={() => setSheetName('expiry')} />
      ) : (
        <AccessCard room={room} now={now} onChangePin={() => setSheetName('pin')} />
      )}
      <RoomVideos room={room} />
      {quota && (
        <StorageCard quota={quota} segments={{ thisRoom: roomBytes, otherRooms: quota.usedBytes - roomBytes }} />
      )}
      <RoomSettings room={room} onOpenSheet={setSheetName} />
      {OpenSheet && <OpenSheet room={room} onClose={() => setSheetName(null)} />}
    </Screen>
  );
}
