import { useRootNavigation } from '@/app/navigation/stack';
import { ProjectHeader } from '@/components/project-header';
import { Button, IconButton, LargeHeader } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { ExportHistory } from './export-history';

export function ProjectExportsTab({ projectId }: { projectId: string }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const exportAction = {
    label: t('exporting.history.create'),
    onPress: () => navigation.navigate('Export', { projectId }),
  };
  return (
    <ExportHistory
      projectId={projectId}
      header={
        <ProjectHeader
          projectId={projectId}
          trailing={<IconButton icon="add" {...exportAction} label={t('exporting.title')} />}
        />
      }
      footer={
        <Button
          label={t('exporting.check.open')}
          onPress={() => navigation.navigate('RequirementCheck', { projectId })}
        />
      }
      emptyAction={exportAction}
    />
  );
}

export function AllExportsTab() {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  return (
    <ExportHistory
      header={<LargeHeader title={t('common.tab.exports')} />}
      emptyAction={{
        label: t('exporting.history.goToProjects'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Projects' }),
      }}
    />
  );
}
