import { View } from 'react-native';

import { Badge, CARD_CLASS_NAME, Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';
import { sumSizes } from '@/lib/rooms/upload-check';
import type { Room, RoomVideo } from '@/shared/api/rooms';

import { Poster } from './poster';
import { describeRoomStatus, getClosedReason } from './room-status';
import { useSendingCount, useUploadStore } from './upload-store';

/** The first video's picture, with those of the others stacked beside it. */
function RoomCover({ videos: [firstVideo, ...otherVideos] }: { videos: RoomVideo[] }) {
  return (
    <View className="h-36 flex-row gap-0.5">
      <Poster video={firstVideo} className="flex-[2] rounded-none" />
      {otherVideos.length > 0 && (
        <View className="flex-1 gap-0.5">
          {otherVideos.map((video) => (
            <Poster key={video.id} video={video} className="flex-1 rounded-none" />
          ))}
        </View>
      )}
    </View>
  );
}

interface RoomCardProps {
  room: Room;
  now: Date;
  onPress(): void;
}

export function RoomCard({ room, now, onPress }: RoomCardProps) {
  const i18n = useI18n();
  const { t, formatSize, formatFacts } = i18n;
  const { isNarrow } = useWindowClass();
  const isUploading = useSendingCount(room.id) > 0;
  const hasFailedUpload = useUploadStore(({ uploads }) =>
    uploads.some((upload) => upload.roomId === room.id && upload.error),
  );
  const status = describeRoomStatus(room, now, i18n);
  const noteCount = room.videos.reduce((count, video) => count + video.noteCount, 0);
  const summary = formatFacts([
    t('rooms.videos.count', { count: room.videos.length }),
    room.videos.length > 0 && formatSize(sumSizes(room.videos)),
    noteCount > 0 && t('rooms.notes.count', { count: noteCount }),
  ]);
  const hasCover = !!room.videos[0]?.posterUrl && !getClosedReason(room, now);
  return (
    <Touchable
      label={`${room.title}, ${summary}, ${status.label}`}
      className={`${CARD_CLASS_NAME} overflow-hidden`}
      onPress={onPress}
    >
      {hasCover && <RoomCover videos={room.videos} />}
      <View className="flex-row items-center gap-3 p-3.5">
        {!hasCover && !isNarrow && <Poster video={room.videos[0]} className="h-14 w-14" />}
        <View className="flex-1 items-start gap-0.5">
          <Text variant={hasCover ? 'headline' : 'body'} weight="semibold" numberOfLines={2} className="max-w-full">
            {room.title}
          </Text>
          <Text variant="secondary" color="textMuted" className="max-w-full">
            {summary}
          </Text>
          <View className="max-w-full flex-row flex-wrap gap-1.5 pt-1">
            <Badge {...status} />
            {isUploading && <Badge label={t('rooms.upload.uploading')} tone="info" />}
            {hasFailedUpload && <Badge label={t('rooms.upload.failed')} tone="danger" />}
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </Touchable>
  );
}
