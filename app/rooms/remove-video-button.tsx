import { IconButton } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import type { RoomVideo } from '@/shared/api/rooms';

import { formatVideoTitle } from './video-title';

export function RemoveVideoButton({ video }: { video: RoomVideo }) {
  const { t, formatSize } = useI18n();
  const label = t('rooms.videos.remove', { label: formatVideoTitle(video) });
  const removal = useApiMutation((callApi, { id, roomId }: RoomVideo) =>
    callApi('deleteVideo', { params: { roomId, videoId: id } }),
  );

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: label,
      message: t('rooms.videos.removeMessage', { size: formatSize(video.sizeBytes) }),
      confirmLabel: t('common.action.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(video);
  }

  return (
    <IconButton
      icon="trash-outline"
      color="textMuted"
      label={label}
      disabled={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
