import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { PerformerIllustration } from '@/components/performer-illustration';
import { ProjectHeader } from '@/components/project-header';
import {
  ActionSheet,
  Button,
  Card,
  CardSeparator,
  Deferred,
  EmptyState,
  IconButton,
  LIST_CONTENT_STYLE,
  Screen,
  Skeleton,
  Text,
  type SheetAction,
} from '@/components/ui';
import { listDrafts } from '@/db/drafts';
import type { Take } from '@/db/schema';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { groupBy } from '@/lib/collections';
import { sumSizeBytes } from '@/lib/project/storage-usage';

import { TakeCard } from './take-card';
import { TakeSheet } from './take-sheet';
import { useTakes } from './use-takes';
import { useVideoImport } from './use-video-import';

function PendingTakeCard() {
  const { t } = useI18n();
  useAnnouncement(t('takes.adding'));
  return (
    <Card accessible role="progressbar" aria-label={t('takes.adding')} className="mb-3 flex-row items-center p-2.5">
      <Skeleton className="h-[84px] w-28 rounded-xl" />
      <Text weight="semibold" color="textMuted" className="flex-1">
        {t('takes.adding')}
      </Text>
    </Card>
  );
}

function TakesSummary({ takes, onCompare }: { takes: Take[]; onCompare(): void }) {
  const { t, formatSize, formatFacts } = useI18n();
  return (
    <View className="flex-row items-center justify-between gap-2 ps-4">
      <Text variant="secondary" weight="semibold" color="textMuted" isTabular className="shrink">
        {formatFacts([t('exporting.history.fileCount', { count: takes.length }), formatSize(sumSizeBytes(takes))])}
      </Text>
      <Button
        variant="plain"
        size="small"
        icon="swap-horizontal"
        label={t('takes.compare.action')}
        onPress={onCompare}
      />
    </View>
  );
}

export function TakesTab({ projectId }: { projectId: string }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const takes = useTakes(projectId);
  const drafts = useLocalQuery(['drafts', projectId], (database) => listDrafts(database, projectId));
  const videoImport = useVideoImport(projectId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [openTakeId, setOpenTakeId] = useState<string | null>(null);
  const openTake = takes.find((take) => take.id === openTakeId);
  const draftsByTakeId = groupBy(drafts, (draft) => draft.take.id);
  const hasTakes = takes.length > 0;
  const isEmpty = !hasTakes && !videoImport.isPending;

  const sourceActions: SheetAction[] = [
    { title: t('takes.fromGallery'), icon: 'images-outline', onPress: () => videoImport.mutate('gallery') },
    { title: t('takes.fromFiles'), icon: 'folder-open-outline', onPress: () => videoImport.mutate('files') },
  ];
  const addProps = { label: t('takes.addVideo'), onPress: () => setIsChoosingSource(true) };
  const addButton = hasTakes && <IconButton {...addProps} icon="add" disabled={videoImport.isPending} />;
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {!hasTakes && (
        <Button {...addProps} variant="secondary" isLoading={videoImport.isPending} className="grow px-3" />
      )}
      <Button
        variant={hasTakes ? 'secondary' : 'primary'}
        icon="videocam"
        label={t('takes.record')}
        className="grow px-3"
        onPress={() => navigation.navigate('Recorder', { projectId })}
      />
      {hasTakes && (
        <Button
          label={t('takes.export')}
          className="grow px-3"
          onPress={() => navigation.navigate('Export', { projectId })}
        />
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={isEmpty}
      header={<ProjectHeader projectId={projectId} trailing={addButton} />}
      footer={footer}
    >
      {takes.length > 1 && (
        <TakesSummary takes={takes} onCompare={() => navigation.navigate('TakesCompare', { projectId })} />
      )}
      {isEmpty ? (
        <EmptyState
          illustration={<PerformerIllustration className="h-36 w-64" />}
          title={t('takes.empty.title')}
          message={t('takes.empty.message')}
        />
      ) : (
        <Deferred>
          <FlashList
            data={takes}
            keyExtractor={(take) => take.id}
            renderItem={({ item }) => (
              <TakeCard
                take={item}
                draftCount={draftsByTakeId.get(item.id)?.length ?? 0}
                onPress={() => setOpenTakeId(item.id)}
              />
            )}
            ListHeaderComponent={videoImport.isPending ? PendingTakeCard : null}
            ItemSeparatorComponent={CardSeparator}
            contentContainerStyle={LIST_CONTENT_STYLE}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </Deferred>
      )}
      {isChoosingSource && (
        <ActionSheet title={t('takes.addVideo')} actions={sourceActions} onClose={() => setIsChoosingSource(false)} />
      )}
      {openTake && (
        <TakeSheet take={openTake} drafts={draftsByTakeId.get(openTake.id) ?? []} onClose={() => setOpenTakeId(null)} />
      )}
    </Screen>
  );
}
