import { View } from 'react-native';

import { HostedProfileRow, HostingChecklist, useHostingBlockers } from '@/app/account';
import { useRootNavigation } from '@/app/navigation/stack';
import { ApiQueryPlaceholder, ApiRefreshNotice } from '@/components/api-query-state';
import { EmptyState, IconButton, LargeHeader, ListRow, RowGroup, Screen, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import { sumSizes } from '@/lib/rooms/upload-check';
import type { Room } from '@/shared/api/rooms';

import { RefreshableList } from './refreshable-list';
import { RoomCard } from './room-card';
import { RoomIllustration } from './room-illustration';
import { ShareIntro } from './share-intro';
import { StorageCard } from './storage-meter';

const listVideos = (rooms: Room[]) => rooms.flatMap((room) => room.videos);

function ShareLinks({ rooms }: { rooms: Room[] }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const count = listVideos(rooms).reduce((noteCount, video) => noteCount + video.noteCount, 0);
  return (
    <RowGroup>
      <ListRow
        icon="chatbubble-ellipses-outline"
        title={t('rooms.notes.title')}
        subtitle={count > 0 ? t('rooms.notes.count', { count }) : t('rooms.notes.emptyTitle')}
        onPress={() => navigation.navigate('NotesInbox')}
      />
      <HostedProfileRow />
    </RowGroup>
  );
}

/** The Share tab of a signed-in user. */
export function ShareOverview() {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const now = useNow();
  const canHost = useHostingBlockers().length === 0;
  const roomsQuery = useApiQuery('listRooms', {});
  const quota = useApiQuery('getQuota', {}).data;
  const rooms = roomsQuery.data?.rooms;
  const openNewRoom = () => navigation.navigate('NewRoom');

  const header = (
    <LargeHeader
      title={t('common.tab.share')}
      trailing={
        <>
          <IconButton
            icon="person-circle-outline"
            label={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
          {canHost && <IconButton icon="add" variant="primary" label={t('rooms.newRoom')} onPress={openNewRoom} />}
        </>
      }
    />
  );

  if (!rooms) {
    return (
      <Screen header={header}>
        <ApiQueryPlaceholder query={roomsQuery} />
      </Screen>
    );
  }

  if (rooms.length === 0) {
    return (
      <Screen header={header}>
        <ApiRefreshNotice query={roomsQuery} />
        {canHost ? (
          <EmptyState
            illustration={<RoomIllustration />}
            title={t('rooms.empty.title')}
            message={t('rooms.empty.message')}
            action={{ label: t('rooms.form.create'), onPress: openNewRoom }}
          />
        ) : (
          <ShareIntro />
        )}
        <ShareLinks rooms={rooms} />
      </Screen>
    );
  }

  const openRooms = rooms.filter((room) => !room.closedReason);
  const closedRooms = rooms.filter((room) => room.closedReason);
  const segments = { openRooms: sumSizes(listVideos(openRooms)), closedRooms: sumSizes(listVideos(closedRooms)) };
  return (
    <Screen isScrollable={false} header={header}>
      <RefreshableList
        data={[...openRooms, ...closedRooms]}
        keyExtractor={(room) => room.id}
        renderItem={({ item }) => (
          <RoomCard room={item} now={now} onPress={() => navigation.navigate('Room', { roomId: item.id })} />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <ApiRefreshNotice query={roomsQuery} />
            {!canHost && (
              <Section title={t('account.hosting.title')}>
                <HostingChecklist />
              </Section>
            )}
            <ShareLinks rooms={rooms} />
            <Section title={t('rooms.title')}>{null}</Section>
          </View>
        }
        ListFooterComponent={
          quota && (
            <View className="pt-3">
              <StorageCard quota={quota} segments={segments} />
            </View>
          )
        }
      />
    </Screen>
  );
}
