import { View } from 'react-native';

import { Thumbnail } from '@/components/thumbnail';
import { Button, IconButton, ProgressBar, Text } from '@/components/ui';
import { useAnnouncement, useProgressAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { RefusalError } from '@/services/cloud/api-errors';

import { ROW_THUMBNAIL_CLASS_NAME } from './poster';
import { UploadRefusalNotice } from './upload-refusal-notice';
import { cancelUpload, removeUpload, type Upload } from './upload-store';
import { useUploadStarter } from './use-upload-starter';
import { formatVideoTitle } from './video-title';

/** An upload in progress, or a failed one with its reason and a retry. */
export function UploadRow({ upload }: { upload: Upload }) {
  const { t, formatError, formatSize, formatMegabytes } = useI18n();
  const startUpload = useUploadStarter();
  const { source, fraction, error } = upload;
  const refusal = error instanceof RefusalError && 'remainingBytes' in error.refusal ? error.refusal : null;
  const errorMessage = error ? (refusal ? t('rooms.upload.failed') : formatError(error)) : undefined;
  // A refusal is announced by its notice.
  useAnnouncement(refusal ? undefined : errorMessage);
  useProgressAnnouncement(error ? undefined : `${t('rooms.upload.uploading')}, ${source.label}`, fraction);

  function retryUpload() {
    removeUpload(upload.id);
    void startUpload(upload.roomId, source);
  }

  return (
    <View>
      <View className="min-h-14 flex-row items-center py-2.5 pe-1.5 ps-3.5">
        <Thumbnail path={source.thumbnailPath} className={ROW_THUMBNAIL_CLASS_NAME} />
        <View className="flex-1 pe-1 ps-3">
          <Text weight="semibold" className="max-w-full self-start">
            {formatVideoTitle(source)}
          </Text>
          {error ? (
            <Text role="alert" variant="secondary" color="danger" className="self-start">
              {errorMessage}
            </Text>
          ) : (
            <View className="gap-1 pt-1">
              <ProgressBar label={t('rooms.upload.uploading')} fraction={fraction} />
              <Text variant="caption" color="textMuted" isTabular className="self-start">
                {t('rooms.upload.progress', {
                  sent: formatMegabytes(fraction * source.sizeBytes),
                  total: formatSize(source.sizeBytes),
                })}
              </Text>
            </View>
          )}
        </View>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('rooms.upload.cancel', { label: source.label })}
          disabled={upload.videoId !== undefined}
          onPress={() => cancelUpload(upload)}
        />
      </View>
      {!!error && (
        <View className="gap-2 px-3.5 pb-3">
          {refusal && (
            <UploadRefusalNotice
              refusal={refusal}
              roomId={upload.roomId}
              source={source}
              totalBytes={source.sizeBytes}
            />
          )}
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t('common.action.retry')}
            onPress={retryUpload}
          />
        </View>
      )}
    </View>
  );
}
