import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { PasswordField } from '@/components/password-field';
import { Button, Header, Notice, Screen } from '@/components/ui';
import { WorkProgress } from '@/components/work-progress';
import { useI18n } from '@/hooks/use-i18n';
import { showToast } from '@/hooks/use-toast';
import { UserError } from '@/lib/user-error';

import { BackupCard } from './backup-card';
import { useBackupImport } from './use-backup-import';

function RestoreError({ error }: { error: Error }) {
  const { t, formatError } = useI18n();
  if (error instanceof UserError && error.messageKey === 'backup.error.cannotDecrypt') {
    return <Notice tone="danger" title={formatError(error)} message={t('backup.import.cannotDecryptHint')} />;
  }
  return <Notice tone="danger" message={formatError(error)} />;
}

export function BackupImportScreen({ navigation }: ScreenProps<'BackupImport'>) {
  const { t, formatSize } = useI18n();
  const [password, setPassword] = useState('');
  const { file, restore, isChoosing, chooseFile } = useBackupImport((projectId) => {
    showToast({ message: t('backup.import.restored') });
    if (navigation.isFocused()) navigation.replace('Project', { projectId });
  });
  const header = <Header title={t('projects.restoreBackup')} />;

  if (!file) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('backup.import.choose')} isLoading={isChoosing} onPress={chooseFile} />}
      >
        <BackupCard
          isExpanded
          icon="lock-open"
          title={t('backup.import.introTitle')}
          message={t('backup.import.introMessage')}
        />
      </Screen>
    );
  }

  const card = (
    <BackupCard
      title={file.name}
      message={t('backup.export.summary', { size: formatSize(file.sizeBytes) })}
      icon="lock-closed"
      isExpanded={restore.isRunning}
    />
  );
  if (restore.isRunning) {
    return (
      <Screen header={header}>
        {card}
        <WorkProgress title={t('backup.import.working')} {...restore.progress} onCancel={restore.cancel} />
      </Screen>
    );
  }

  const submit = () => restore.start({ uri: file.uri, password });
  const footer = <Button label={t('backup.import.action')} disabled={password === ''} onPress={submit} />;
  return (
    <Screen header={header} footer={footer}>
      {card}
      {/* Above the field, where the keyboard cannot cover it. */}
      {restore.error && <RestoreError error={restore.error} />}
      <PasswordField
        autoFocus
        label={t('backup.password')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <Button
        variant="plain"
        size="small"
        icon="folder-open-outline"
        label={t('backup.import.choose')}
        isLoading={isChoosing}
        onPress={chooseFile}
      />
    </Screen>
  );
}
