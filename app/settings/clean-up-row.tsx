import { deleteExports } from '@/app/export';
import { ListRow, RowGroup } from '@/components/ui';
import type { Database } from '@/db/database';
import { listExports } from '@/db/exports';
import { listProjects } from '@/db/projects';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import { showToast } from '@/hooks/use-toast';
import { sumSizeBytes } from '@/lib/project/storage-usage';

/** Leaves out an export whose take is gone, because it could not be made again. */
function listRemovableExports(database: Database) {
  const archivedIds = new Set(listProjects(database).flatMap(({ id, archivedAt }) => (archivedAt ? id : [])));
  return listExports(database).filter(({ projectId, draftId }) => archivedIds.has(projectId) && draftId !== null);
}

export function CleanUpRow() {
  const { t, formatSize } = useI18n();
  const removableExports = useLocalQuery(['removableExports'], listRemovableExports);
  const cleanUp = useLocalMutation((services) => deleteExports(services, removableExports), {
    onSuccess: () => showToast({ message: t('settings.storage.cleanedUp') }),
  });
  const title = t('settings.storage.cleanUp');
  const message = t('settings.storage.cleanUpHint', { size: formatSize(sumSizeBytes(removableExports)) });

  async function confirmCleanUp() {
    if (await requestConfirmation({ title, message, confirmLabel: t('common.action.remove'), isDestructive: true }))
      cleanUp.mutate();
  }

  if (removableExports.length === 0) return null;
  return (
    <RowGroup>
      <ListRow icon="sparkles-outline" title={title} subtitle={message} onPress={confirmCleanUp} />
    </RowGroup>
  );
}
