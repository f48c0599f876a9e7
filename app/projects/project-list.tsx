import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import { CardSeparator, Chip, ChipRow, EmptyState, LIST_CONTENT_STYLE } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { arrangeProjects, type ProjectFilter, type ProjectSummary } from '@/lib/project/project-list';
import { PROJECT_STATUSES } from '@/lib/project/status';

import { FeaturedProject } from './featured-project';
import { ProjectRow } from './project-row';

const FILTERS = ['all', ...PROJECT_STATUSES] as const;

interface ProjectListProps {
  projects: ProjectSummary[];
  searchText: string;
  now: Date;
  onClearSearch(): void;
}

export const ProjectList = memo(function ProjectList({ projects, searchText, now, onClearSearch }: ProjectListProps) {
  const { t } = useI18n();
  const [filter, setFilter] = useState<ProjectFilter>('all');
  const { featuredProject, listedProjects } = useMemo(
    () => arrangeProjects(projects, { filter, searchText, now }),
    [projects, filter, searchText, now],
  );
  const isNarrowed = filter !== 'all' || searchText !== '';

  function showAllProjects() {
    setFilter('all');
    onClearSearch();
  }

  const header = (
    <View className="gap-2 pb-2">
      {featuredProject && <FeaturedProject project={featuredProject} now={now} />}
      <ChipRow>
        {FILTERS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(option === 'all' ? 'projects.filterAll' : `projects.status.${option}`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
  const noMatches = (
    <EmptyState
      illustration="search-outline"
      title={t('projects.noMatches.title')}
      message={t('projects.noMatches.message')}
      secondaryAction={isNarrowed ? { label: t('projects.noMatches.action'), onPress: showAllProjects } : undefined}
    />
  );

  return (
    <FlashList
      data={listedProjects}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => <ProjectRow project={item} now={now} />}
      ListHeaderComponent={header}
      ListEmptyComponent={isNarrowed || !featuredProject ? noMatches : null}
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});
