import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { ApiQueryPlaceholder } from '@/components/api-query-state';
import { Button, Card, EmptyState, Header, Screen, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { useRowLimit } from '@/hooks/use-row-limit';
import { toggleItem } from '@/lib/collections';
import { findUploadRefusal, sumSizes } from '@/lib/rooms/upload-check';
import { ROOM_LIMITS } from '@/shared/cloud-limits';

import { ExportChoice } from './export-choice';
import { RefreshableList } from './refreshable-list';
import { StorageMeter } from './storage-meter';
import { UploadRefusalNotice } from './upload-refusal-notice';
import { useSendingBytes, useSendingCount } from './upload-store';
import { useUploadStarter } from './use-upload-starter';
import { useUploadableExports } from './use-uploadable-exports';

/** With large text, the notice would otherwise cover the list in which the user has to change the selection. */
const MAX_NOTICE_HEIGHT_FRACTION = 0.35;
const INITIAL_VIDEO_COUNT = 20;

/** Lists the phone's exports and checks the selection against the room's and the account's limits before sending. */
export function ChooseVideosScreen({ navigation, route }: ScreenProps<'ChooseVideos'>) {
  const { t } = useI18n();
  const { roomId, exportIds: selectedIds = [] } = route.params;
  const window = useWindowDimensions();
  const roomQuery = useApiQuery('getRoom', { params: { roomId } });
  const quotaQuery = useApiQuery('getQuota', {});
  const sendingBytes = useSendingBytes();
  const sendingCount = useSendingCount(roomId);
  const startUpload = useUploadStarter();
  // The selection is a route parameter, so that the Export screen can return with a room-sized copy selected.
  const [initialIds] = useState(selectedIds);
  const { limit, raiseLimit } = useRowLimit(INITIAL_VIDEO_COUNT);
  const latestSources = useUploadableExports({ maxCount: limit });
  const sources = [
    ...useUploadableExports({ exportIds: initialIds }),
    ...latestSources.filter((source) => !initialIds.includes(source.id)),
  ];
  const room = roomQuery.data;
  const quota = quotaQuery.data;
  const header = <Header title={room?.title ?? t('rooms.room')} leading="close" />;

  if (sources.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="film-outline"
          title={t('rooms.upload.noExportsTitle')}
          message={t('rooms.upload.noExportsMessage')}
          action={{ label: t('common.tab.projects'), onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }) }}
        />
      </Screen>
    );
  }

  if (!room || !quota) {
    return (
      <Screen header={header}>
        <ApiQueryPlaceholder query={room ? quotaQuery : roomQuery} />
      </Screen>
    );
  }

  const selection = sources.filter((source) => selectedIds.includes(source.id));
  const selectedBytes = sumSizes(selection);
  const videoCount = room.videos.length + sendingCount;
  const remainingBytes = Math.max(0, quota.remainingBytes - sendingBytes);
  const refusal = findUploadRefusal(selection, { videoCount, remainingBytes });
  const refusedSource = refusal?.video ?? selection[0];

  function uploadSelection() {
    for (const source of selection) void startUpload(roomId, source);
    navigation.popTo('Room', { roomId });
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <>
          {refusal && refusedSource && (
            <ScrollView style={{ maxHeight: window.height * MAX_NOTICE_HEIGHT_FRACTION }}>
              <UploadRefusalNotice
                refusal={{ code: refusal.code, remainingBytes }}
                roomId={roomId}
                source={refusedSource}
                totalBytes={selectedBytes}
              />
            </ScrollView>
          )}
          <Button
            icon="cloud-upload-outline"
            label={
              selection.length > 0 ? t('rooms.upload.action', { count: selection.length }) : t('rooms.upload.choose')
            }
            disabled={selection.length === 0 || refusal !== null}
            onPress={uploadSelection}
          />
        </>
      }
    >
      <RefreshableList
        data={sources}
        onEndReached={latestSources.length === limit ? raiseLimit : undefined}
        keyExtractor={(source) => source.id}
        renderItem={({ item }) => (
          <ExportChoice
            source={item}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => navigation.setParams({ exportIds: toggleItem(selectedIds, item.id) })}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <Card>
              <StorageMeter quota={quota} segments={{ used: quota.usedBytes, selected: selectedBytes }} />
            </Card>
            <Section
              title={t('rooms.videos.heading', {
                count: videoCount + selection.length,
                maxCount: ROOM_LIMITS.maxVideoCount,
              })}
            >
              {null}
            </Section>
          </View>
        }
      />
    </Screen>
  );
}
