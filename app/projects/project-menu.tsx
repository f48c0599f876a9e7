import { useState } from 'react';

import { useRootNavigation } from '@/app/navigation/stack';
import { ActionSheet, IconButton, TextInputSheet, type SheetAction } from '@/components/ui';
import { deleteProjectRows, updateProject } from '@/db/projects';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { showToast } from '@/hooks/use-toast';
import { getProjectDirectory } from '@/lib/project/paths';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

interface ProjectMenuProps {
  projectId: string;
  title: string;
  isArchived: boolean;
  /** Gives the button a dark disc, for use on a picture. */
  isOverlay?: boolean;
  /** Runs before the project is deleted, so that a screen that shows it can close. */
  onDelete?(): void;
}

/** A button that opens the project's actions: rename, back up, archive and delete. */
export function ProjectMenu({ projectId, title, isArchived, isOverlay, onDelete }: ProjectMenuProps) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  // The ID is an input because a list may recycle this component for another project before Undo is pressed.
  const update = useLocalMutation(
    ({ database }, { id, ...changes }: { id: string; title?: string; archivedAt?: Date | null }) =>
      updateProject(database, id, changes),
    { onSuccess: closeSheet },
  );
  const remove = useLocalMutation(async ({ database, files }, id: string) => {
    deleteProjectRows(database, id);
    await files.remove(getProjectDirectory(id));
  });

  const unarchiveProject = () => update.mutate({ id: projectId, archivedAt: null });

  function archiveProject() {
    update.mutate({ id: projectId, archivedAt: new Date() });
    showToast({ message: t('projects.archived'), action: { label: t('projects.undo'), onPress: unarchiveProject } });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('projects.deleteTitle', { title }),
      message: t('projects.deleteMessage'),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete?.();
    remove.mutate(projectId);
  }

  const actions: SheetAction[] = [
    { title: t('common.action.rename'), icon: 'create-outline', onPress: () => setOpenSheet('rename') },
    {
      title: t('projects.backUp'),
      icon: 'lock-closed-outline',
      onPress: () => navigation.navigate('BackupExport', { projectId }),
    },
    isArchived
      ? { title: t('projects.unarchive'), icon: 'arrow-undo-outline', onPress: unarchiveProject }
      : { title: t('projects.archive'), icon: 'archive-outline', onPress: archiveProject },
    { title: t('common.action.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={isOverlay ? 'overlay' : undefined}
        color={isOverlay ? 'onScrim' : 'textMuted'}
        label={t('projects.optionsFor', { title })}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && <ActionSheet title={title} actions={actions} onClose={closeSheet} />}
      {openSheet === 'rename' && (
        <TextInputSheet
          title={t('common.action.rename')}
          label={t('projects.titleLabel')}
          initialValue={title}
          maxLength={MAX_TITLE_LENGTH}
          onSubmit={(newTitle) => update.mutate({ id: projectId, title: newTitle })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
