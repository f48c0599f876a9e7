import { useRootNavigation } from '@/app/navigation/stack';
import { useRoomPinActions } from '@/app/rooms';
import { useApiMutation, type CallApi } from '@/hooks/use-api';
import { useServices } from '@/hooks/use-services';
import { useSessionActions } from '@/hooks/use-session';

import { deleteDraft } from './draft-store';

/** Returns the mutation that deletes the account, then the session, PINs and profile draft that this phone holds. */
export function useAccountDeletion(userId: string) {
  const navigation = useRootNavigation();
  const { files } = useServices();
  const { endSession } = useSessionActions();
  const { deletePin } = useRoomPinActions();

  async function deleteAccount(callApi: CallApi, password: string) {
    // The secure store cannot list its keys, so the room IDs are read while they exist.
    const { rooms } = await callApi('listRooms', {});
    await callApi('deleteAccount', { body: { password } });
    return rooms;
  }

  return useApiMutation(deleteAccount, {
    showsErrorInline: true,
    onSuccess(rooms) {
      // The screens in between belong to the deleted account.
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'AccountDeleted' }] });
      endSession();
      Promise.all([deleteDraft(files, userId), ...rooms.map((room) => deletePin(room.id))]).catch(console.warn);
    },
  });
}
