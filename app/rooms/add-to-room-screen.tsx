import { View } from 'react-native';

import { useHostingBlockers } from '@/app/account';
import type { ScreenProps } from '@/app/navigation/routes';
import { ApiQueryPlaceholder, ApiRefreshNotice } from '@/components/api-query-state';
import { Button, EmptyState, Header, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import { useAccount } from '@/hooks/use-session';
import { ROOM_LIMITS } from '@/shared/cloud-limits';

import { RefreshableList } from './refreshable-list';
import { RoomCard } from './room-card';
import { RoomIllustration } from './room-illustration';
import { getClosedReason } from './room-status';
import { ShareIntro } from './share-intro';

/** Offers the open rooms that have space for a video, and a new room. */
export function AddToRoomScreen({ navigation, route }: ScreenProps<'AddToRoom'>) {
  const { t } = useI18n();
  const { exportIds } = route.params;
  const now = useNow();
  const isSignedIn = useAccount() !== null;
  const canHost = useHostingBlockers().length === 0;
  const roomsQuery = useApiQuery('listRooms', {});
  const rooms = roomsQuery.data?.rooms.filter(
    (room) => !getClosedReason(room, now) && room.videos.length < ROOM_LIMITS.maxVideoCount,
  );
  const header = <Header title={t('rooms.upload.chooseRoom')} />;

  if (!canHost) {
    const signInButton = <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />;
    return (
      <Screen header={header} footer={!isSignedIn && signInButton}>
        <ShareIntro />
      </Screen>
    );
  }

  if (!rooms) {
    return (
      <Screen header={header}>
        <ApiQueryPlaceholder query={roomsQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={rooms.length === 0}
      footer={
        <Button icon="add" label={t('rooms.newRoom')} onPress={() => navigation.replace('NewRoom', { exportIds })} />
      }
    >
      {rooms.length === 0 ? (
        <EmptyState
          illustration={<RoomIllustration />}
          title={t('rooms.intro.title')}
          message={t('rooms.empty.message')}
        />
      ) : (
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
      )}
    </Screen>
  );
}
