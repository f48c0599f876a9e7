import { useRootNavigation } from '@/app/navigation/stack';
import { ActionSheet, TextInputSheet, type SheetAction } from '@/components/ui';
import { insertProject } from '@/db/projects';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

export type NewProjectStep = 'source' | 'title';

interface NewProjectSheetProps {
  step: NewProjectStep;
  /** Null closes the sheet. */
  onStepChange(step: NewProjectStep | null): void;
}

export function NewProjectSheet({ step, onStepChange }: NewProjectSheetProps) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const close = () => onStepChange(null);
  const create = useLocalMutation(({ database }, title: string) => insertProject(database, { title }), {
    onSuccess(project) {
      close();
      navigation.navigate('Project', { projectId: project.id, screen: 'Takes' });
    },
  });

  if (step === 'title') {
    return (
      <TextInputSheet
        title={t('projects.newProject')}
        label={t('projects.titleLabel')}
        submitLabel={t('projects.create')}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={(title) => (create.isIdle || create.isError) && create.mutate(title)}
        onClose={close}
      />
    );
  }

  const actions: SheetAction[] = [
    {
      title: t('projects.importBrief'),
      subtitle: t('projects.importBriefHint'),
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('BriefImport', {}),
    },
    {
      title: t('projects.startBlank'),
      subtitle: t('projects.startBlankHint'),
      icon: 'add-outline',
      onPress: () => onStepChange('title'),
    },
    {
      title: t('projects.restoreBackup'),
      icon: 'lock-open-outline',
      onPress: () => navigation.navigate('BackupImport'),
    },
  ];
  return <ActionSheet title={t('projects.newProject')} actions={actions} onClose={close} />;
}
