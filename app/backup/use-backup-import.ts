import { useEffect, useState } from 'react';

import { adoptPerformerDetails } from '@/app/presentation';
import type { Database } from '@/db/database';
import { listProjects, updateProject } from '@/db/projects';
import { useCancellableWork } from '@/hooks/use-cancellable-work';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { readHeader } from '@/lib/backup/encrypted-stream';
import type { AppTranslate } from '@/locales/app';
import type { PickedFile } from '@/services/core/types';

import { restoreBackup } from './project-backup';

function markAsCopyIfTitleExists(database: Database, projectId: string, t: AppTranslate): void {
  const projects = listProjects(database);
  const title = projects.find(({ id }) => id === projectId)?.title ?? '';
  if (projects.some((other) => other.id !== projectId && other.title === title)) {
    updateProject(database, projectId, { title: t('backup.import.copyTitle', { title }) });
  }
}

export function useBackupImport(onRestored: (projectId: string) => void) {
  const { t } = useI18n();
  const { pickers } = useServices();
  const [file, setFile] = useState<PickedFile | null>(null);
  useEffect(() => (file ? () => pickers.discard(file) : undefined), [pickers, file]);

  const restore = useCancellableWork(
    async (services, { uri, password }: { uri: string; password: string }, controls) => {
      const projectId = await restoreBackup(services, uri, { password, ...controls });
      markAsCopyIfTitleExists(services.database, projectId, t);
      await adoptPerformerDetails(services.database, projectId);
      return projectId;
    },
    onRestored,
  );

  // The header is checked at once, so that nobody types a password for a file that cannot open.
  const choose = useLocalMutation(async ({ files }) => {
    const [pickedFile] = await pickers.pickDocuments({ mimeTypes: ['*/*'] });
    if (!pickedFile) return;
    await files.withReader(pickedFile.uri, readHeader).catch((error: unknown) => {
      pickers.discard(pickedFile);
      throw error;
    });
    restore.reset();
    setFile(pickedFile);
  });

  return { file, restore, isChoosing: choose.isPending, chooseFile: () => choose.mutate() };
}
