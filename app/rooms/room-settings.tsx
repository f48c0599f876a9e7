import { useRootNavigation } from '@/app/navigation/stack';
import { ListRow, RowGroup } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { sumSizes } from '@/lib/rooms/upload-check';
import type { Room } from '@/shared/api/rooms';

import { PermissionRows, type RoomPermissions } from './permission-rows';
import type { RoomSheetName } from './room-sheets';
import { isClosedForGood } from './room-status';
import { cancelRoomUploads } from './upload-store';
import { useRoomPinActions } from './use-room-pin';

/** The rows that end a room. Neither needs the hosting conditions. */
function ClosingRows({ room }: { room: Room }) {
  const { t, formatSize } = useI18n();
  const navigation = useRootNavigation();
  const { deletePin } = useRoomPinActions();
  const closing = useApiMutation(
    async (callApi, endpointName: 'revokeRoom' | 'deleteRoom') => {
      await callApi(endpointName, { params: { roomId: room.id } });
      cancelRoomUploads(room.id);
      await deletePin(room.id);
    },
    { onSuccess: (_, endpointName) => endpointName === 'deleteRoom' && navigation.isFocused() && navigation.goBack() },
  );

  async function confirmClosing(endpointName: 'revokeRoom' | 'deleteRoom', title: string, message: string) {
    if (await requestConfirmation({ title, message, confirmLabel: title, isDestructive: true }))
      closing.mutate(endpointName);
  }

  const deleteMessage = t('rooms.delete.message', { size: formatSize(sumSizes(room.videos)) });
  return (
    <RowGroup>
      {!isClosedForGood(room) && (
        <ListRow
          isDestructive
          icon="ban-outline"
          title={t('rooms.revoke.action')}
          subtitle={t('rooms.revoke.hint')}
          disabled={closing.isPending}
          onPress={() => confirmClosing('revokeRoom', t('rooms.revoke.action'), t('rooms.revoke.message'))}
        />
      )}
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('rooms.delete.action')}
        disabled={closing.isPending}
        onPress={() => confirmClosing('deleteRoom', t('rooms.delete.action'), deleteMessage)}
      />
    </RowGroup>
  );
}

export function RoomSettings({ room, onOpenSheet }: { room: Room; onOpenSheet(name: RoomSheetName): void }) {
  const { t, formatDateTime, formatFacts } = useI18n();
  const update = useApiMutation((callApi, body: Partial<RoomPermissions>) =>
    callApi('updateRoom', { params: { roomId: room.id }, body }),
  );
  if (isClosedForGood(room)) return <ClosingRows room={room} />;
  return (
    <>
      <PermissionRows
        permissions={update.isPending ? { ...room, ...update.variables } : room}
        onChange={update.mutate}
      />
      <RowGroup>
        <ListRow
          icon="time-outline"
          title={t('rooms.expiry.title')}
          subtitle={formatDateTime(new Date(room.expiresAt))}
          onPress={() => onOpenSheet('expiry')}
        />
        <ListRow
          icon="keypad-outline"
          title={t('rooms.pin.change')}
          subtitle={t('rooms.pin.changeHint')}
          onPress={() => onOpenSheet('pin')}
        />
        <ListRow
          icon="create-outline"
          title={t('rooms.form.edit')}
          subtitle={formatFacts([room.performerName, room.role])}
          onPress={() => onOpenSheet('details')}
        />
      </RowGroup>
      <ClosingRows room={room} />
    </>
  );
}
