import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { PasswordField } from '@/components/password-field';
import { Button, ErrorState, Header, Notice, RowGroup, Screen, SwitchRow } from '@/components/ui';
import { WorkProgress } from '@/components/work-progress';
import { useCancellableWork } from '@/hooks/use-cancellable-work';
import { useI18n } from '@/hooks/use-i18n';
import { useIsAfterFirstFrame } from '@/hooks/use-is-after-first-frame';
import { useProject } from '@/hooks/use-project';
import { useServices } from '@/hooks/use-services';
import { isPasswordLongEnough, MIN_PASSWORD_LENGTH } from '@/lib/backup/encrypted-stream';

import { BackupCard } from './backup-card';
import { planBackup, writeBackup, type BackupPlan } from './project-backup';
import { useThumbnailPaths } from './use-thumbnail-paths';

interface BackupFormProps {
  projectId: string;
  outputPath: string;
  onWritten(sizeBytes: number): void;
}

export function BackupForm({ projectId, outputPath, onWritten }: BackupFormProps) {
  const { t, formatSize, formatError } = useI18n();
  const services = useServices();
  const project = useProject(projectId);
  const thumbnailPaths = useThumbnailPaths(projectId);
  const [includesExports, setIncludesExports] = useState(true);
  const [password, setPassword] = useState('');
  const [repeatedPassword, setRepeatedPassword] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const plan = useQuery({
    queryKey: ['backupPlan', projectId, includesExports],
    queryFn: () => planBackup(services, projectId, includesExports),
    enabled: useIsAfterFirstFrame(),
    gcTime: 0,
  });
  const backup = useCancellableWork(async (_, backupPlan: BackupPlan, controls) => {
    await writeBackup(services, backupPlan, outputPath, { password, ...controls });
    return backupPlan.sizeBytes;
  }, onWritten);

  const lengthHint = t('backup.export.passwordHint', { length: MIN_PASSWORD_LENGTH });
  const lengthError = isPasswordLongEnough(password) ? undefined : lengthHint;
  const mismatchError = password === repeatedPassword ? undefined : t('backup.export.mismatch');

  function submit() {
    setShowsErrors(true);
    if (plan.data && !lengthError && !mismatchError) backup.start(plan.data);
  }

  const header = <Header title={t('backup.export.title')} />;
  if (plan.error)
    return (
      <Screen header={header}>
        <ErrorState error={plan.error} onRetry={plan.refetch} />
      </Screen>
    );
  const card = (
    <BackupCard
      title={project?.title ?? ''}
      message={plan.data ? t('backup.export.summary', { size: formatSize(plan.data.sizeBytes) }) : t('common.loading')}
      icon="lock-closed"
      thumbnailPaths={thumbnailPaths}
      isExpanded={backup.isRunning}
    />
  );
  if (backup.isRunning) {
    return (
      <Screen header={header}>
        {card}
        <WorkProgress title={t('backup.export.working')} {...backup.progress} onCancel={backup.cancel} />
      </Screen>
    );
  }

  const footer = <Button label={t('backup.export.action')} disabled={!plan.data} onPress={submit} />;
  return (
    <Screen header={header} footer={footer}>
      {card}
      {backup.error && <Notice tone="danger" message={formatError(backup.error)} />}
      <PasswordField
        label={t('backup.password')}
        autoComplete="new-password"
        returnKeyType="done"
        hint={lengthHint}
        error={showsErrors ? lengthError : undefined}
        value={password}
        onChangeText={setPassword}
      />
      <PasswordField
        label={t('backup.export.repeatPassword')}
        autoComplete="new-password"
        error={showsErrors ? mismatchError : undefined}
        value={repeatedPassword}
        onChangeText={setRepeatedPassword}
        onSubmitEditing={submit}
      />
      <Notice tone="accent" icon="key-outline" message={t('backup.export.warning')} />
      <RowGroup>
        <SwitchRow
          title={t('backup.export.includeExports')}
          subtitle={t('backup.export.includeExportsHint')}
          value={includesExports}
          onChange={setIncludesExports}
        />
      </RowGroup>
    </Screen>
  );
}
