import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';

import { HostingStepButton, useHostingBlockers } from '@/app/account';
import type { ScreenProps } from '@/app/navigation/routes';
import { useRootNavigation } from '@/app/navigation/stack';
import { ApiQueryPlaceholder, ApiRefreshNotice } from '@/components/api-query-state';
import { Button, Header, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import { useAccount } from '@/hooks/use-session';
import { ROOM_LIMITS } from '@/shared/cloud-limits';

import { RefreshableList } from './refreshable-list';
import { RoomCard } from './room-card';
import { getClosedReason } from './room-status';
import { ShareIntro } from './share-intro';

/** Explains what hosting needs, and leads to the first condition that is not met. */
function HostingSetup() {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const blockers = useHostingBlockers();
  const isSignedIn = useAccount() !== null;
  const header = <Header title={t('rooms.upload.chooseRoom')} />;
  const accountButtons = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('account.signIn')}
        className="grow px-3"
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        label={t('account.signUp')}
        className="grow px-3"
        onPress={() => navigation.navigate('SignIn', { isNewAccount: true })}
      />
    </View>
  );
  const stepButton = !blockers.includes('age_restricted') && (
    <HostingStepButton needsDeclaration={blockers.includes('declaration_required')} />
  );
  return (
    <Screen header={header} footer={isSignedIn ? stepButton : accountButtons}>
      <ShareIntro />
    </Screen>
  );
}

/** Offers the open rooms that have space for a video, and a new room. Without such a room, it opens NewRoom. */
export function AddToRoomScreen({ navigation, route }: ScreenProps<'AddToRoom'>) {
  const { t } = useI18n();
  const { exportIds } = route.params;
  const now = useNow();
  const isFocused = useIsFocused();
  const canHost = useHostingBlockers().length === 0;
  const roomsQuery = useApiQuery('listRooms', {});
  const rooms = roomsQuery.data?.rooms.filter(
    (room) => !getClosedReason(room, now) && room.videos.length < ROOM_LIMITS.maxVideoCount,
  );
  const header = <Header title={t('rooms.upload.chooseRoom')} />;

  // The last condition is met on the Subscription screen, which stays open until the user leaves it.
  const needsNewRoom = isFocused && canHost && rooms?.length === 0;
  useEffect(() => {
    if (needsNewRoom) navigation.replace('NewRoom', { exportIds });
  }, [needsNewRoom, exportIds, navigation]);

  if (!canHost) return <HostingSetup />;

  if (!rooms?.length) {
    return (
      <Screen header={header}>
        <ApiQueryPlaceholder query={roomsQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button icon="add" label={t('rooms.newRoom')} onPress={() => navigation.replace('NewRoom', { exportIds })} />
      }
    >
      <RefreshableList
        data={rooms}
        keyExtractor={(room) => room.id}
        renderItem={({ item }) => (
          <RoomCard
            room={item}
            now={now}
            onPress={() => navigation.replace('ChooseVideos', { roomId: item.id, exportIds })}
          />
        )}
        ListHeaderComponent={
          <View className={roomsQuery.isError ? 'pb-3' : undefined}>
            <ApiRefreshNotice query={roomsQuery} />
          </View>
        }
      />
    </Screen>
  );
}
