import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { FACE_POSITION, Thumbnail } from '@/components/thumbnail';
import type { RoomVideo } from '@/shared/api/rooms';

export const ROW_THUMBNAIL_CLASS_NAME = 'h-11 w-[72px] rounded-lg';

/** A hosted video's picture, over the icon that shows while it loads or when there is none. */
export function Poster({ video, className = ROW_THUMBNAIL_CLASS_NAME }: { video?: RoomVideo; className?: string }) {
  return (
    <Thumbnail path={null} className={className}>
      {video?.posterUrl && (
        <Image
          accessibilityLabel=""
          source={video.posterUrl}
          // Nothing of an account stays on disk after sign-out.
          cachePolicy="memory"
          recyclingKey={video.id}
          contentFit="cover"
          contentPosition={FACE_POSITION}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Thumbnail>
  );
}
