import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import {
  CardSeparator,
  ErrorState,
  Header,
  LIST_CONTENT_STYLE,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SkeletonList,
  Text,
} from '@/components/ui';
import { listProjects } from '@/db/projects';
import { useI18n } from '@/hooks/use-i18n';
import { LOCAL_QUERY_KEY } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { PROJECTS_DIRECTORY } from '@/lib/project/paths';
import { summarizeStorage } from '@/lib/project/storage-usage';

import { CleanUpRow } from './clean-up-row';
import { StorageCard } from './storage-card';

function useStorageUsage() {
  const { database, files } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'storageUsage'],
    queryFn: async () => ({
      ...summarizeStorage(await files.list(PROJECTS_DIRECTORY), listProjects(database)),
      freeBytes: await files.getFreeBytes(),
    }),
  });
}

export function StorageScreen() {
  const { t, formatSize } = useI18n();
  const navigation = useRootNavigation();
  const { data: usage, error, refetch } = useStorageUsage();
  const header = <Header title={t('settings.storage.title')} />;
  if (!usage)
    return <Screen header={header}>{error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}</Screen>;

  const summary = (
    <View className="gap-3">
      <StorageCard {...usage} />
      <CleanUpRow />
      <Section title={t('settings.storage.byProject')}>
        <View />
      </Section>
    </View>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <FlashList
        data={usage.projects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => (
          <RowGroup>
            <ListRow
              icon={item.archivedAt ? 'archive-outline' : 'albums-outline'}
              title={item.title}
              subtitle={formatSize(item.sizeBytes)}
              onPress={() => navigation.navigate('Project', { projectId: item.id, screen: 'Takes' })}
            />
          </RowGroup>
        )}
        ListHeaderComponent={summary}
        ListEmptyComponent={<Text color="textMuted">{t('settings.storage.empty')}</Text>}
        ItemSeparatorComponent={CardSeparator}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}
