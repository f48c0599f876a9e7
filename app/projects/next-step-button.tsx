import { useRootNavigation } from '@/app/navigation/stack';
import { Button, type ButtonProps } from '@/components/ui';
import { getProjectNextStep } from '@/db/project-summaries';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import type { ProjectStep } from '@/lib/project/next-step';

export function NextStepButton({ projectId, variant }: { projectId: string; variant?: ButtonProps['variant'] }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const step = useLocalQuery(['nextStep', projectId], (database) => getProjectNextStep(database, projectId));
  if (!step) return null;

  const openStep: Record<ProjectStep, () => void> = {
    brief: () => navigation.navigate('BriefImport', { projectId }),
    rehearse: () => navigation.navigate('Project', { projectId, screen: 'Rehearse' }),
    record: () => navigation.navigate('Project', { projectId, screen: 'Takes' }),
    export: () => navigation.navigate('Export', { projectId }),
    send: () => navigation.navigate('RequirementCheck', { projectId }),
  };
  return <Button label={t(`projects.nextStep.${step}`)} variant={variant} onPress={openStep[step]} />;
}
