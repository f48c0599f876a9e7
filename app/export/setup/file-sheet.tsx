import { useState } from 'react';

import { getFileLabel } from '@/app/export/file-label';
import { useRootNavigation } from '@/app/navigation/stack';
import { Button, ListRow, RowGroup, Sheet, SwitchRow, TextInputSheet } from '@/components/ui';
import { deleteRequiredFile, getOrCreateRequiredFileId, updateRequiredFile } from '@/db/required-files';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { toggleItem } from '@/lib/collections';
import type { SetupFile } from '@/lib/export-job/export-setup';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

import { ClipChooser } from './clip-chooser';
import type { FormSheetProps } from './use-export-form';

/** Edits one required file: its takes and their order, its label, and whether this export includes it. */
export function FileSheet({ form, file, onClose }: FormSheetProps & { file: SetupFile }) {
  const { projectId, files } = form.setup;
  const { skippedFileIds } = form.options;
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const label = getFileLabel(file, t);

  const rename = useLocalMutation(
    ({ database }, newLabel: string) =>
      updateRequiredFile(database, getOrCreateRequiredFileId(database, projectId, file.id), { label: newLabel }),
    { onSuccess: () => setIsRenaming(false) },
  );
  const remove = useLocalMutation(({ database }, fileId: string) => deleteRequiredFile(database, fileId));

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: label,
      message: t('exporting.files.removeMessage'),
      confirmLabel: t('common.action.remove'),
      isDestructive: true,
    });
    if (!isConfirmed || file.id === null) return;
    onClose();
    remove.mutate(file.id);
  }

  function openRecorder() {
    onClose();
    navigation.navigate('Recorder', { projectId, kind: file.kind });
  }

  if (isRenaming) {
    return (
      <TextInputSheet
        title={t('common.action.rename')}
        label={t('exporting.files.label')}
        initialValue={label}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={rename.mutate}
        onClose={() => setIsRenaming(false)}
      />
    );
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <ClipChooser form={form} file={file} />
      {file.clips.length === 0 && (
        <Button
          variant="secondary"
          icon="videocam-outline"
          label={t('exporting.check.fix.record')}
          onPress={openRecorder}
        />
      )}
      {files.length > 1 && (
        <RowGroup>
          <SwitchRow
            icon="film-outline"
            title={t('exporting.files.include')}
            value={!skippedFileIds.includes(file.id)}
            onChange={() => form.changeOptions({ skippedFileIds: toggleItem(skippedFileIds, file.id) })}
          />
          <ListRow icon="create-outline" title={t('common.action.rename')} onPress={() => setIsRenaming(true)} />
          <ListRow icon="trash-outline" title={t('exporting.files.remove')} isDestructive onPress={confirmRemoval} />
        </RowGroup>
      )}
      <Button label={t('common.action.done')} onPress={onClose} />
    </Sheet>
  );
}
