import { withAccount } from '@/app/account';
import { Stack, TASK_SCREEN_OPTIONS } from '@/app/navigation/stack';

import { AddToRoomScreen } from './add-to-room-screen';
import { ChooseVideosScreen } from './choose-videos-screen';
import { NewRoomScreen } from './new-room-screen';
import { NotesInboxScreen } from './notes-inbox-screen';
import { RoomScreen } from './room-screen';
import { StorageScreen } from './storage-screen';

export { ShareTab } from './share-tab';
export { useRoomPinActions } from './use-room-pin';

export const roomsScreens = (
  <>
    <Stack.Screen name="AddToRoom" component={AddToRoomScreen} />
    <Stack.Screen name="NewRoom" component={withAccount(NewRoomScreen)} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="Room" component={withAccount(RoomScreen)} />
    <Stack.Screen name="ChooseVideos" component={withAccount(ChooseVideosScreen)} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="Storage" component={withAccount(StorageScreen)} />
    <Stack.Screen name="NotesInbox" component={withAccount(NotesInboxScreen)} />
  </>
);
