import { useState } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/thumbnail';
import { Button, ListRow, RowGroup, Sheet, Text, TextInputSheet } from '@/components/ui';
import { VideoPlayer } from '@/components/video-player-sheet';
import { renameExport } from '@/db/exports';
import type { ExportedFile } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { isVideo } from '@/lib/check/submissions';
import { MAX_BASE_NAME_LENGTH, splitFileName, toSafeBaseName } from '@/lib/file-name/safe-file-name';

import { formatExportDetails } from './export-details';
import type { ExportActions } from './use-export-actions';
import { toWrappableName } from '@/lib/file-name/wrappable-name';

const COVER_HEIGHT = 260;

/** The directional isolate keeps the width first in right-to-left text. */
const formatDimensions = ({ width, height }: ExportedFile) => `\u2066${width}×${height}\u2069`;

interface ExportSheetProps {
  file: ExportedFile;
  actions: ExportActions;
  onShare(files: ExportedFile[]): void;
  onClose(): void;
}

/** Plays or shows one export, above its actions. */
export function ExportSheet({ file, actions, onShare, onClose }: ExportSheetProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { files } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const { baseName, extension } = splitFileName(file.fileName);
  const aspectRatio = file.width / file.height;

  const rename = useLocalMutation(
    ({ database }, name: string) => {
      const typedBaseName = name.toLowerCase().endsWith(extension) ? name.slice(0, -extension.length) : name;
      renameExport(database, file.id, toSafeBaseName(typedBaseName) + extension);
    },
    { onSuccess: onClose },
  );

  const closeAndRun = (action: (exportedFiles: ExportedFile[]) => unknown) => () => {
    onClose();
    action([file]);
  };

  if (isRenaming) {
    return (
      <TextInputSheet
        title={t('common.action.rename')}
        label={t('exporting.name.title')}
        initialValue={baseName}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_BASE_NAME_LENGTH}
        trailing={<Text color="textMuted">{extension}</Text>}
        onSubmit={rename.mutate}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={formatExportDetails(file, i18n)} onClose={onClose}>
      {isVideo(file) ? (
        <VideoPlayer uri={files.getUri(file.path)} aspectRatio={aspectRatio} />
      ) : (
        <View className="items-center">
          <Thumbnail
            path={file.path}
            className="max-w-full rounded-card"
            style={{ width: COVER_HEIGHT * aspectRatio, aspectRatio }}
          />
        </View>
      )}
      <View className="gap-0.5">
        <Text weight="semibold" className="text-center">
          {toWrappableName(file.fileName)}
        </Text>
        <Text variant="secondary" color="textMuted" isTabular className="text-center">
          {formatDimensions(file)}
        </Text>
      </View>
      <Button icon="share-outline" label={t('common.action.share')} onPress={closeAndRun(onShare)} />
      <RowGroup>
        <ListRow
          icon="images-outline"
          title={t('exporting.history.saveToGallery')}
          trailing={null}
          onPress={closeAndRun(actions.saveToGallery)}
        />
        <ListRow
          icon="folder-outline"
          title={t('exporting.history.saveToDirectory')}
          trailing={null}
          onPress={closeAndRun(actions.saveToDirectory)}
        />
        {isVideo(file) && (
          <ListRow
            icon="lock-closed-outline"
            title={t('exporting.check.addToRoom')}
            trailing={null}
            onPress={closeAndRun(actions.addToRoom)}
          />
        )}
        <ListRow
          icon="create-outline"
          title={t('common.action.rename')}
          trailing={null}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon="trash-outline"
          title={t('common.action.delete')}
          isDestructive
          onPress={closeAndRun(actions.confirmDeletion)}
        />
      </RowGroup>
    </Sheet>
  );
}
