import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { PerformerIllustration } from '@/components/performer-illustration';
import { Thumbnail } from '@/components/thumbnail';
import { Badge, mergeClassNames, Text, ThemeScope, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { PROJECT_STEPS, type ProjectStep } from '@/lib/project/next-step';
import type { ProjectSummary } from '@/lib/project/project-list';
import { getDeadlineInstant } from '@/lib/requirements/deadline';

import { NextStepButton } from './next-step-button';
import { ProjectMenu } from './project-menu';
import { STATUS_TONES } from './project-row';

function StepProgress({ nextStep }: { nextStep: ProjectStep }) {
  const doneCount = PROJECT_STEPS.indexOf(nextStep);
  return (
    <View aria-hidden className="flex-row gap-1">
      {PROJECT_STEPS.map((step, index) => (
        <View
          key={step}
          className={mergeClassNames('h-1 flex-1 rounded-full', index < doneCount ? 'bg-accent' : 'bg-textMuted/30')}
        />
      ))}
    </View>
  );
}

export function FeaturedProject({ project, now }: { project: ProjectSummary; now: Date }) {
  const { t, formatDeadline, formatTimeLeft, formatFacts } = useI18n();
  const navigation = useRootNavigation();
  const { id: projectId, title, role, deadline, status, thumbnailPath } = project;
  const details = formatFacts([role, deadline && formatDeadline(deadline)]);
  const statusLabel = t(`projects.status.${status}`);
  return (
    <View>
      <ThemeScope colorScheme="dark" className="overflow-hidden rounded-sheet bg-featured">
        <Touchable
          label={`${title}, ${details}, ${statusLabel}`}
          onPress={() => navigation.navigate('Project', { projectId })}
        >
          {thumbnailPath ? (
            <Thumbnail path={thumbnailPath} className="h-44 rounded-none" />
          ) : (
            <PerformerIllustration className="h-44 rounded-none" />
          )}
          {deadline && (
            <Badge
              tone="overlay"
              icon="time-outline"
              label={formatTimeLeft(getDeadlineInstant(deadline), now)}
              className="absolute start-3 top-3 py-1.5"
            />
          )}
          <View className="items-start px-4 pt-3.5">
            <View className="w-full flex-row items-center justify-between gap-3">
              <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5} className="shrink">
                {title}
              </Text>
              <Badge label={statusLabel} tone={STATUS_TONES[status]} />
            </View>
            <Text variant="secondary" color="textMuted" className="max-w-full">
              {details}
            </Text>
          </View>
        </Touchable>
        <View className="gap-3 p-4 pt-3">
          <StepProgress nextStep={project.nextStep} />
          <NextStepButton projectId={projectId} variant="accent" />
        </View>
      </ThemeScope>
      {/* Outside the dark scope, so that the menu's sheets follow the app's theme. */}
      <View className="absolute end-2 top-2">
        <ProjectMenu projectId={projectId} title={title} isArchived={false} isOverlay />
      </View>
    </View>
  );
}
