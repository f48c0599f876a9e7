import { useState } from 'react';

import { getFileLabel } from '@/app/export/file-label';
import { toWrappableName } from '@/lib/file-name/wrappable-name';
import { Button, Notice, Sheet, Text, TextField } from '@/components/ui';
import { updateProject } from '@/db/projects';
import { getOrCreateRequiredFileId, updateRequiredFile } from '@/db/required-files';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { updateSettings } from '@/hooks/use-settings';
import type { SetupFile } from '@/lib/export-job/export-setup';
import { getFileBaseName, isNamingIncomplete } from '@/lib/file-name/export-names';
import { getRuleNeeds } from '@/lib/file-name/name-rule';
import { MAX_BASE_NAME_LENGTH, toSafeBaseName } from '@/lib/file-name/safe-file-name';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

import type { FormSheetProps } from './use-export-form';

interface NameFormProps extends Pick<FormSheetProps, 'form'> {
  submitLabel: string;
  onSaved(): void;
}

/** It holds its own state inside the sheet, so that a file name can follow the name and role as they are typed. */
function NameForm({ form: { setup, naming }, submitLabel, onSaved }: NameFormProps) {
  const { t } = useI18n();
  const [performerName, setPerformerName] = useState(naming.performerName);
  const [role, setRole] = useState(naming.role);
  const [customNames, setCustomNames] = useState(setup.files.map((file) => file.customName));
  const { projectId, files } = setup;
  const { fileNameRule } = naming;
  const typedNaming = { ...naming, performerName: performerName.trim(), role: role.trim() };
  const getDerivedName = (file: SetupFile) =>
    getFileBaseName(typedNaming, { label: getFileLabel(file, t), customName: null }, files.length);

  const save = useLocalMutation(
    ({ database }) => {
      updateSettings({ performerName: typedNaming.performerName });
      updateProject(database, projectId, { role: typedNaming.role });
      for (const [index, file] of files.entries()) {
        const typedName = customNames[index]?.trim().replace(/\.mp4$/i, '');
        const customName = typedName && typedName !== getDerivedName(file) ? toSafeBaseName(typedName) : null;
        if (customName === file.customName) continue;
        updateRequiredFile(database, getOrCreateRequiredFileId(database, projectId, file.id), { customName });
      }
    },
    { onSuccess: onSaved },
  );

  return (
    <>
      {fileNameRule ? (
        <Notice
          title={t('exporting.name.rule', { rule: toWrappableName(fileNameRule) })}
          message={t(
            getRuleNeeds(fileNameRule).unknown ? 'exporting.name.ruleIncomplete' : 'exporting.name.ruleFilled',
          )}
          icon="document-text-outline"
        />
      ) : (
        isNamingIncomplete(naming) && <Notice message={t('exporting.name.missing')} />
      )}
      <TextField
        label={t('exporting.name.performer')}
        value={performerName}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={setPerformerName}
      />
      <TextField
        label={t('exporting.name.role')}
        value={role}
        autoCapitalize="words"
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={setRole}
      />
      {files.map((file, index) => (
        <TextField
          key={file.id}
          label={files.length > 1 ? getFileLabel(file, t) : t('exporting.name.title')}
          value={customNames[index] ?? getDerivedName(file)}
          placeholder={getDerivedName(file)}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_BASE_NAME_LENGTH}
          isLeftToRight
          trailing={<Text color="textMuted">.mp4</Text>}
          onChangeText={(text) => setCustomNames(customNames.map((name, other) => (other === index ? text : name)))}
        />
      ))}
      <Button label={submitLabel} onPress={() => save.mutate()} />
    </>
  );
}

export function NameSheet({ onClose, ...formProps }: NameFormProps & FormSheetProps) {
  const { t } = useI18n();
  return (
    <Sheet title={t('exporting.name.title')} isDismissible={false} onClose={onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}
