import { useState } from 'react';
import { View } from 'react-native';

import { useHostingBlockers } from '@/app/account';
import { useRootNavigation } from '@/app/navigation/stack';
import { Icon, ListRow, RowGroup, Section } from '@/components/ui';
import { VideoPlayerSheet } from '@/components/video-player-sheet';
import { useI18n } from '@/hooks/use-i18n';
import type { Room, RoomVideo } from '@/shared/api/rooms';
import { ROOM_LIMITS, ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';
import { formatTimecode } from '@/shared/format';
import { ASPECT_RATIOS } from '@/shared/ratio';
import { SECOND_MS } from '@/shared/units';

import { Poster, ROW_THUMBNAIL_CLASS_NAME } from './poster';
import { RemoveVideoButton } from './remove-video-button';
import { isClosedForGood } from './room-status';
import { UploadRow } from './upload-row';
import { useUploadStore } from './upload-store';
import { formatVideoTitle } from './video-title';

function AddVideosRow({ roomId }: { roomId: string }) {
  const { t, formatSize } = useI18n();
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={t('rooms.videos.add')}
      subtitle={t('rooms.videos.addHint', {
        size: formatSize(ROOM_VIDEO_LIMITS.maxSizeBytes),
        duration: formatTimecode(ROOM_VIDEO_LIMITS.maxDurationSec * SECOND_MS),
      })}
      leading={
        <View
          className={`${ROW_THUMBNAIL_CLASS_NAME} items-center justify-center border border-dashed border-accent bg-accent/10`}
        >
          <Icon name="add" size={22} color="accentText" />
        </View>
      }
      onPress={() => navigation.navigate('ChooseVideos', { roomId })}
    />
  );
}

export function RoomVideos({ room }: { room: Room }) {
  const { t, formatSize, formatFacts } = useI18n();
  const navigation = useRootNavigation();
  const canHost = useHostingBlockers().length === 0;
  const [playingVideo, setPlayingVideo] = useState<RoomVideo | null>(null);
  const uploads = useUploadStore((state) => state.uploads).filter(
    (upload) => upload.roomId === room.id && !room.videos.some((video) => video.id === upload.videoId),
  );
  const count = room.videos.length + uploads.filter((upload) => !upload.error).length;
  const canAddVideo = canHost && !isClosedForGood(room) && count < ROOM_LIMITS.maxVideoCount;
  if (count === 0 && uploads.length === 0 && !canAddVideo) return null;

  const describeVideo = ({ sizeBytes, durationSec, noteCount }: RoomVideo) =>
    formatFacts([
      formatSize(sizeBytes),
      formatTimecode(durationSec * SECOND_MS),
      noteCount > 0 && t('rooms.notes.count', { count: noteCount }),
    ]);

  function openVideo(video: RoomVideo) {
    if (video.noteCount > 0) navigation.navigate('NotesInbox', { videoId: video.id });
    else setPlayingVideo(video);
  }

  return (
    <Section title={t('rooms.videos.heading', { count, maxCount: ROOM_LIMITS.maxVideoCount })}>
      <RowGroup>
        {room.videos.map((video) => (
          <ListRow
            key={video.id}
            title={formatVideoTitle(video)}
            subtitle={describeVideo(video)}
            leading={<Poster video={video} />}
            action={<RemoveVideoButton video={video} />}
            onPress={() => openVideo(video)}
          />
        ))}
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
        {canAddVideo && <AddVideosRow roomId={room.id} />}
      </RowGroup>
      {playingVideo && (
        <VideoPlayerSheet
          title={formatVideoTitle(playingVideo)}
          uri={playingVideo.playbackUrl}
          aspectRatio={ASPECT_RATIOS[playingVideo.ratio]}
          onClose={() => setPlayingVideo(null)}
        />
      )}
    </Section>
  );
}
