import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import {
  CardSeparator,
  EmptyState,
  ErrorState,
  Header,
  LIST_CONTENT_STYLE,
  Screen,
  Section,
  SkeletonList,
} from '@/components/ui';
import { listProjectSummaries } from '@/db/project-summaries';
import { useI18n } from '@/hooks/use-i18n';
import { useIsAfterFirstFrame } from '@/hooks/use-is-after-first-frame';
import { LOCAL_QUERY_KEY } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { PROJECTS_DIRECTORY } from '@/lib/project/paths';
import { summarizeStorage } from '@/lib/project/storage-usage';

import { CleanUpRow } from './clean-up-row';
import { ProjectStorageRow } from './project-storage-row';
import { StorageCard } from './storage-card';

function useStorageUsage() {
  const { database, files } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'storageUsage'],
    queryFn: async () => ({
      ...summarizeStorage(await files.list(PROJECTS_DIRECTORY), listProjectSummaries(database, new Date())),
      freeBytes: await files.getFreeBytes(),
    }),
    enabled: useIsAfterFirstFrame(),
  });
}

export function StorageScreen() {
  const { t } = useI18n();
  const { data: usage, error, refetch } = useStorageUsage();
  const header = <Header title={t('settings.storage.title')} />;
  if (!usage)
    return <Screen header={header}>{error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}</Screen>;

  const summary = (
    <View className="gap-3">
      <StorageCard {...usage} />
      <CleanUpRow />
      {usage.projects.length > 0 && (
        <Section title={t('settings.storage.byProject')}>
          <View />
        </Section>
      )}
    </View>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <FlashList
        data={usage.projects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <ProjectStorageRow project={item} totalBytes={usage.totalBytes} />}
        ListHeaderComponent={summary}
        ListEmptyComponent={
          <EmptyState
            illustration="pie-chart-outline"
            title={t('settings.storage.empty')}
            message={t('projects.empty.privacy')}
          />
        }
        ItemSeparatorComponent={CardSeparator}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}
