import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { Thumbnail } from '@/components/thumbnail';
import { Badge, Card, Text, Touchable, type Tone } from '@/components/ui';
import { useI18n, type I18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';
import { isOpenProject, type ProjectSummary } from '@/lib/project/project-list';
import type { ProjectStatus } from '@/lib/project/status';
import { getDeadlineInstant } from '@/lib/requirements/deadline';

import { ProjectMenu } from './project-menu';

export const STATUS_TONES: Record<ProjectStatus, Tone> = {
  draft: 'neutral',
  ready: 'success',
  shared: 'info',
  archived: 'neutral',
};

function describeSchedule(project: ProjectSummary, now: Date, { t, formatDate, formatDeadline }: I18n) {
  const { deadline, sharedAt } = project;
  if (sharedAt) return { text: t('projects.sent', { date: formatDate(sharedAt) }), isOverdue: false };
  if (!deadline) return { text: t('projects.noDeadline'), isOverdue: false };
  const isOverdue = isOpenProject(project) && getDeadlineInstant(deadline) < now;
  return { text: t(isOverdue ? 'projects.overdue' : 'projects.due', { date: formatDeadline(deadline) }), isOverdue };
}

export function ProjectRow({ project, now }: { project: ProjectSummary; now: Date }) {
  const i18n = useI18n();
  const navigation = useRootNavigation();
  const { id: projectId, title, status } = project;
  const schedule = describeSchedule(project, now, i18n);
  const statusLabel = i18n.t(`projects.status.${status}`);
  const { isNarrow } = useWindowClass();
  const badge = <Badge label={statusLabel} tone={STATUS_TONES[status]} />;
  return (
    <Card className="flex-row items-center gap-0 overflow-hidden p-0">
      <Touchable
        label={`${title}, ${schedule.text}, ${statusLabel}`}
        feedback="highlight"
        className="flex-1 flex-row items-center gap-3 py-2.5 ps-2.5"
        onPress={() => navigation.navigate('Project', { projectId })}
      >
        <Thumbnail path={project.thumbnailPath} fallbackIcon="document-text-outline" className="h-14 w-14" />
        <View className="flex-1 items-start gap-0.5">
          <Text weight="semibold" numberOfLines={2} className="max-w-full">
            {title}
          </Text>
          <Text variant="secondary" color={schedule.isOverdue ? 'danger' : 'textMuted'} className="max-w-full">
            {schedule.text}
          </Text>
          {isNarrow && badge}
        </View>
        {!isNarrow && badge}
      </Touchable>
      <ProjectMenu projectId={projectId} title={title} isArchived={status === 'archived'} />
    </Card>
  );
}
