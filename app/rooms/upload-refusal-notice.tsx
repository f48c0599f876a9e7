import { useRootNavigation } from '@/app/navigation/stack';
import { Notice } from '@/components/ui';
import type { UploadableExport } from '@/db/uploadable-exports';
import { useI18n } from '@/hooks/use-i18n';
import { RefusalError } from '@/services/cloud/api-errors';
import type { UploadRefusalCode } from '@/shared/api/refusals';
import { formatTimecode } from '@/shared/format';

interface UploadRefusalNoticeProps {
  refusal: { code: UploadRefusalCode; remainingBytes: number };
  roomId: string;
  /** The video at fault. */
  source: UploadableExport;
  /** The size of everything that was to be sent. */
  totalBytes: number;
}

/** Explains a refusal by the server or by the check before sending, and offers the way out. */
export function UploadRefusalNotice({ refusal, roomId, source, totalBytes }: UploadRefusalNoticeProps) {
  const { t, formatError, formatSize } = useI18n();
  const navigation = useRootNavigation();
  const { label, projectId, draftId, ratio, requiredFileId } = source;
  const copyParams = { projectId, draftId: draftId ?? undefined, roomCopy: { roomId, ratio, requiredFileId } };
  const formatProblem = { message: t('rooms.upload.formatMessage') };
  const contents = {
    quota_exceeded: {
      message: t('rooms.upload.quotaMessage', {
        size: formatSize(totalBytes),
        remaining: formatSize(refusal.remainingBytes),
      }),
      action: { label: t('rooms.storage.manage'), onPress: () => navigation.navigate('Storage') },
    },
    video_too_large: {
      message: t('rooms.upload.tooLargeMessage', { label, size: formatSize(source.sizeBytes) }),
      action: {
        label: t('rooms.upload.makeCopy'),
        onPress: () => navigation.navigate('Export', copyParams),
      },
    },
    video_too_long: {
      message: t('rooms.upload.tooLongMessage', { label, duration: formatTimecode(source.durationMs) }),
      action: {
        label: t('rooms.upload.makeCopy'),
        onPress: () => navigation.navigate('Export', { ...copyParams, sheet: 'trim', requiredFileId }),
      },
    },
    room_full: { message: t('rooms.upload.roomFullMessage') },
    not_mp4: formatProblem,
    unsupported_codec: formatProblem,
  };
  return <Notice tone="danger" title={formatError(new RefusalError(refusal))} {...contents[refusal.code]} />;
}
