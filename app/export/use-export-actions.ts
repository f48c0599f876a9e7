import { useRootNavigation } from '@/app/navigation/stack';
import { prepareAttachments } from '@/app/presentation';
import { getProjectCheck } from '@/db/project-check';
import { updateProject } from '@/db/projects';
import type { ExportedFile } from '@/db/schema';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { showToast } from '@/hooks/use-toast';
import { getWorstStatus } from '@/lib/check/project-check';
import { isVideo } from '@/lib/check/submissions';
import { groupBy } from '@/lib/collections';

import { deleteExports } from './delete-exports';
import { listFilesToSend, toOutgoingFile } from './files-to-send';

const listIds = (exportedFiles: ExportedFile[]) => exportedFiles.map((file) => file.id);

/** Returns what the user can do with finished exports. */
export function useExportActions() {
  const i18n = useI18n();
  const { t } = i18n;
  const services = useServices();
  const navigation = useRootNavigation();
  const saveOptions = { onSuccess: () => showToast({ message: t('exporting.history.saved'), tone: 'success' }) };

  async function prepareFiles(exportedFiles: ExportedFile[]) {
    const projectIds = new Set(exportedFiles.filter(isVideo).map((file) => file.projectId));
    return listFilesToSend(exportedFiles, await prepareAttachments(services, projectIds, i18n));
  }

  const share = useLocalMutation(async ({ database, sharing }, exportedFiles: ExportedFile[]) => {
    await sharing.shareFiles(await prepareFiles(exportedFiles));
    for (const projectId of new Set(exportedFiles.map((file) => file.projectId))) {
      updateProject(database, projectId, { sharedAt: new Date() });
    }
  });
  const saveToGallery = useLocalMutation(
    ({ sharing }, exportedFiles: ExportedFile[]) => sharing.saveToGallery(exportedFiles.map(toOutgoingFile)),
    saveOptions,
  );
  const saveToDirectory = useLocalMutation(
    async ({ sharing }, exportedFiles: ExportedFile[]) => sharing.saveToDirectory(await prepareFiles(exportedFiles)),
    saveOptions,
  );
  const remove = useLocalMutation(deleteExports);

  function passesCheck(projectId: string, videos: ExportedFile[]): boolean {
    const { performerName } = useSettings.getState();
    const request = { projectId, exportIds: listIds(videos), performerName, now: new Date() };
    return getWorstStatus(getProjectCheck(services.database, request).lines) === 'pass';
  }

  /** Shares at once if the check passes. Otherwise it shows the check, or asks if the files span several projects. */
  async function checkAndShare(exportedFiles: ExportedFile[]) {
    const videosByProject = [...groupBy(exportedFiles.filter(isVideo), (file) => file.projectId)];
    const [projectId] = videosByProject.find(([id, videos]) => !passesCheck(id, videos)) ?? [];
    if (projectId === undefined) return share.mutate(exportedFiles);
    if (exportedFiles.every((file) => file.projectId === projectId)) {
      return navigation.navigate('RequirementCheck', { projectId, exportIds: listIds(exportedFiles) });
    }
    const isConfirmed = await requestConfirmation({
      title: t('exporting.check.title'),
      message: t('exporting.check.missesBrief'),
      confirmLabel: t('exporting.check.shareAnyway'),
    });
    if (isConfirmed) share.mutate(exportedFiles);
  }

  /** Resolves to whether the user confirmed. */
  async function confirmDeletion(exportedFiles: ExportedFile[]): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('exporting.history.deleteTitle', { count: exportedFiles.length }),
      message: t('exporting.history.deleteMessage'),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(exportedFiles);
    return isConfirmed;
  }

  return {
    checkAndShare,
    confirmDeletion,
    share: share.mutate,
    saveToGallery: saveToGallery.mutate,
    saveToDirectory: saveToDirectory.mutate,
    addToRoom: (exportedFiles: ExportedFile[]) =>
      navigation.navigate('AddToRoom', { exportIds: listIds(exportedFiles.filter(isVideo)) }),
    isSharing: share.isPending,
  };
}

export type ExportActions = ReturnType<typeof useExportActions>;
