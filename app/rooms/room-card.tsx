import { View } from 'react-native';

import { Badge, CARD_CLASS_NAME, Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { sumSizes } from '@/lib/rooms/upload-check';
import type { Room } from '@/shared/api/rooms';

import { Poster } from './poster';
import { describeRoomStatus } from './room-status';
import { useSendingCount, useUploadStore } from './upload-store';

interface RoomCardProps {
  room: Room;
  now: Date;
  onPress(): void;
}

export function RoomCard({ room, now, onPress }: RoomCardProps) {
  const i18n = useI18n();
  const { t, formatSize } = i18n;
  const isUploading = useSendingCount(room.id) > 0;
  const hasFailedUpload = useUploadStore(({ uploads }) =>
    uploads.some((upload) => upload.roomId === room.id && upload.error),
  );
  const status = describeRoomStatus(room, now, i18n);
  const noteCount = room.videos.reduce((count, video) => count + video.noteCount, 0);
  const summary = [
    t('rooms.videos.count', { count: room.videos.length }),
    room.videos.length > 0 && formatSize(sumSizes(room.videos)),
    noteCount > 0 && t('rooms.notes.count', { count: noteCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      label={`${room.title}, ${summary}, ${status.label}`}
      className={`${CARD_CLASS_NAME} flex-row items-center gap-3 p-2.5 pe-3.5`}
      onPress={onPress}
    >
      <Poster video={room.videos[0]} className="h-[76px] w-[76px]" />
      <View className="flex-1 items-start gap-0.5">
        <Text weight="semibold" numberOfLines={2} className="max-w-full">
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
    </Touchable>
  );
}
