import { usePreventRemove } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useRootNavigation } from '@/app/navigation/stack';
import { Button, Header, ListRow, RowGroup, Screen } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';
import { createId } from '@/lib/id';
import { TEMPORARY_DIRECTORY } from '@/lib/project/paths';
import type { OutgoingFile } from '@/services/sharing/types';

import { BackupCard } from './backup-card';
import { BackupForm } from './backup-form';
import { useThumbnailPaths } from './use-thumbnail-paths';

/** The name leaves the project's title out, because nothing readable may stand outside the encryption. */
const createBackupFile = (): OutgoingFile => ({
  path: `${TEMPORARY_DIRECTORY}/${createId()}.sidelight`,
  name: `Sidelight-${format(new Date(), 'yyyy-MM-dd-HHmm')}.sidelight`,
  mimeType: 'application/octet-stream',
});

interface BackupReadyProps {
  projectId: string;
  file: OutgoingFile;
  sizeBytes: number;
}

function BackupReady({ projectId, file, sizeBytes }: BackupReadyProps) {
  const { t, formatSize } = useI18n();
  const navigation = useRootNavigation();
  const thumbnailPaths = useThumbnailPaths(projectId);
  const [hasCopy, setHasCopy] = useState(false);
  const share = useLocalMutation(({ sharing }) => sharing.shareFiles([file]), { onSuccess: () => setHasCopy(true) });
  const save = useLocalMutation(({ sharing }) => sharing.saveToDirectory([file]), {
    onSuccess() {
      setHasCopy(true);
      showToast({ message: t('backup.export.saved'), tone: 'success' });
    },
  });
  useAnnouncement(t('backup.export.readyTitle'));

  // The file is temporary, and leaving the screen deletes it.
  usePreventRemove(!hasCopy, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('backup.export.discardTitle'),
      message: t('backup.export.readyMessage'),
      confirmLabel: t('common.action.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  const footer = (
    <>
      <Button
        icon="folder-open-outline"
        label={t('backup.export.save')}
        isLoading={save.isPending}
        onPress={() => save.mutate()}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('common.action.share')}
        isLoading={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('backup.export.title')} />} footer={footer}>
      <BackupCard
        isExpanded
        icon="shield-checkmark"
        thumbnailPaths={thumbnailPaths}
        title={t('backup.export.readyTitle')}
        message={t('backup.export.readyMessage')}
      />
      <RowGroup>
        <ListRow icon="document-lock-outline" title={file.name} subtitle={formatSize(sizeBytes)} />
      </RowGroup>
    </Screen>
  );
}

export function BackupExportScreen({ route }: ScreenProps<'BackupExport'>) {
  const { projectId } = route.params;
  const { files } = useServices();
  const [file] = useState(createBackupFile);
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);
  useEffect(() => () => void files.remove(file.path).catch(console.warn), [files, file]);
  if (sizeBytes !== null) return <BackupReady projectId={projectId} file={file} sizeBytes={sizeBytes} />;
  return <BackupForm projectId={projectId} outputPath={file.path} onWritten={setSizeBytes} />;
}
