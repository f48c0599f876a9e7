import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { ApiQueryPlaceholder, ApiRefreshNotice } from '@/components/api-query-state';
import { Card, EmptyState, Header, ListRow, Notice, RowGroup, Screen, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { sumSizes } from '@/lib/rooms/upload-check';
import type { StoredVideo } from '@/shared/api/videos';

import { Poster } from './poster';
import { RefreshableList } from './refreshable-list';
import { RemoveVideoButton } from './remove-video-button';
import { StorageMeter } from './storage-meter';
import { formatVideoTitle } from './video-title';

function StoredVideoRow({ video, onPress }: { video: StoredVideo; onPress(): void }) {
  const { t, formatSize, formatFacts } = useI18n();
  const { roomTitle, roomClosedReason } = video;
  const status = roomClosedReason && t(`rooms.status.${roomClosedReason}`);
  return (
    <RowGroup>
      <ListRow
        title={formatVideoTitle(video)}
        subtitle={formatFacts([formatSize(video.sizeBytes), roomTitle, status])}
        leading={<Poster video={video} />}
        action={<RemoveVideoButton key={video.id} video={video} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}

/** Every hosted video, largest first, including those in closed rooms. */
export function StorageScreen({ navigation }: ScreenProps<'Storage'>) {
  const { t } = useI18n();
  const storageQuery = useApiQuery('getStorage', {});
  const header = <Header title={t('rooms.storage.title')} />;

  if (!storageQuery.data) {
    return (
      <Screen header={header}>
        <ApiQueryPlaceholder query={storageQuery} />
      </Screen>
    );
  }

  const { quota, videos } = storageQuery.data;
  const closedBytes = sumSizes(videos.filter((video) => video.roomClosedReason));
  return (
    <Screen header={header} isScrollable={false}>
      <RefreshableList
        data={videos}
        keyExtractor={(video) => video.id}
        renderItem={({ item }) => (
          <StoredVideoRow video={item} onPress={() => navigation.push('Room', { roomId: item.roomId })} />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <ApiRefreshNotice query={storageQuery} />
            <Card>
              <StorageMeter
                quota={quota}
                segments={{ openRooms: quota.usedBytes - closedBytes, closedRooms: closedBytes }}
              />
            </Card>
            {closedBytes > 0 && <Notice tone="accent" icon="bulb-outline" message={t('rooms.storage.closedHint')} />}
            {videos.length > 0 && <Section title={t('rooms.storage.bySize')}>{null}</Section>}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="cloud-outline"
            title={t('rooms.storage.emptyTitle')}
            message={t('rooms.storage.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
