import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button, EmptyState, Header, ListRow, RowGroup, Screen } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';
import { createId } from '@/lib/id';
import { TEMPORARY_DIRECTORY } from '@/lib/project/paths';
import type { OutgoingFile } from '@/services/sharing/types';

import { BackupForm } from './backup-form';

/** The name leaves the project's title out, because nothing readable may stand outside the encryption. */
const createBackupFile = (): OutgoingFile => ({
  path: `${TEMPORARY_DIRECTORY}/${createId()}.sidelight`,
  name: `Sidelight-${format(new Date(), 'yyyy-MM-dd-HHmm')}.sidelight`,
  mimeType: 'application/octet-stream',
});

function BackupReady({ file, sizeBytes }: { file: OutgoingFile; sizeBytes: number }) {
  const { t, formatSize } = useI18n();
  const share = useLocalMutation(({ sharing }) => sharing.shareFiles([file]));
  const save = useLocalMutation(({ sharing }) => sharing.saveToDirectory([file]), {
    onSuccess: () => showToast({ message: t('backup.export.saved') }),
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
      <EmptyState
        illustration="shield-checkmark-outline"
        title={t('backup.export.readyTitle')}
        message={t('backup.export.readyMessage')}
      />
      <RowGroup>
        <ListRow icon="lock-closed-outline" title={file.name} subtitle={formatSize(sizeBytes)} />
      </RowGroup>
    </Screen>
  );
}

export function BackupExportScreen({ route }: ScreenProps<'BackupExport'>) {
  const { files } = useServices();
  const [file] = useState(createBackupFile);
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);
  useEffect(() => () => void files.remove(file.path).catch(console.warn), [files, file]);
  if (sizeBytes !== null) return <BackupReady file={file} sizeBytes={sizeBytes} />;
  return <BackupForm projectId={route.params.projectId} outputPath={file.path} onWritten={setSizeBytes} />;
}
