import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getTotalSizeBytes } from '@/app/export/email-hint';
import { ExportSheet } from '@/app/export/export-sheet';
import { useExportActions } from '@/app/export/use-export-actions';
import { RatioFanIllustration } from '@/components/performer-illustration';
import { Button, CardSeparator, EmptyState, LIST_CONTENT_STYLE, Screen, Text, type ButtonProps } from '@/components/ui';
import { getExportTotals, listExportHistory, type HistoryEntry } from '@/db/export-history';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useIsAfterFirstFrame } from '@/hooks/use-is-after-first-frame';
import { useLocalQuery } from '@/hooks/use-local-data';
import { useRowLimit } from '@/hooks/use-row-limit';
import { toggleItem } from '@/lib/collections';

import { HistoryRow } from './history-row';
import { SelectionBar } from './selection-bar';

const INITIAL_PROJECT_COUNT = 8;

interface ExportHistoryProps {
  /** Without it, the list has every project's exports under their titles. */
  projectId?: string;
  header: ReactNode;
  footer?: ReactNode;
  emptyAction: ButtonProps;
}

export function ExportHistory({ projectId, header, footer, emptyAction }: ExportHistoryProps) {
  const { t, formatSize, formatFacts } = useI18n();
  const actions = useExportActions();
  const { limit: maxProjectCount, raiseLimit } = useRowLimit(INITIAL_PROJECT_COUNT);
  const showsList = useIsAfterFirstFrame();
  const entries = useLocalQuery(['exportHistory', projectId, maxProjectCount, showsList], (database) =>
    showsList ? listExportHistory(database, { projectId, maxProjectCount }) : [],
  );
  const totals = useLocalQuery(['exportTotals', projectId], (database) => getExportTotals(database, projectId));
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [openId, setOpenId] = useState<string | null>(null);

  const selectedEntries = selectedIds && entries.filter(({ id }) => selectedIds.includes(id));
  const { fileCount, sizeBytes } = selectedEntries
    ? { fileCount: selectedEntries.length, sizeBytes: getTotalSizeBytes(selectedEntries) }
    : totals;
  const summary = formatFacts([t('exporting.history.fileCount', { count: fileCount }), formatSize(sizeBytes)]);
  useAnnouncement(selectedEntries ? summary : undefined);

  if (totals.fileCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<RatioFanIllustration />}
          title={t('exporting.history.emptyTitle')}
          message={t('exporting.history.emptyMessage')}
          action={emptyAction}
        />
      </Screen>
    );
  }

  const openEntry = entries.find(({ id }) => id === openId);
  const toggleSelection = (id: string) => setSelectedIds(toggleItem(selectedIds ?? [], id));

  const renderEntry = ({ item: entry, index }: { item: HistoryEntry; index: number }) => (
    <View className="gap-2">
      {projectId === undefined && entries[index - 1]?.projectId !== entry.projectId && (
        <Text role="heading" variant="headline" numberOfLines={2} className="self-start pt-1">
          {entry.projectTitle}
        </Text>
      )}
      <HistoryRow
        entry={entry}
        isSelected={selectedIds?.includes(entry.id)}
        onPress={() => (selectedIds ? toggleSelection(entry.id) : setOpenId(entry.id))}
        onLongPress={() => toggleSelection(entry.id)}
        onShare={() => actions.checkAndShare([entry])}
      />
    </View>
  );
  const selectionBar = selectedEntries && (
    <SelectionBar selectedFiles={selectedEntries} actions={actions} onClose={() => setSelectedIds(null)} />
  );

  return (
    <Screen isScrollable={false} header={header} footer={selectionBar ?? footer}>
      <View className="flex-row items-center justify-between gap-2 ps-4">
        <Text variant="secondary" weight="semibold" color="textMuted" isTabular className="shrink">
          {summary}
        </Text>
        <Button
          variant="plain"
          size="small"
          label={t(selectedIds ? 'common.action.done' : 'exporting.history.select')}
          onPress={() => setSelectedIds(selectedIds ? null : [])}
        />
      </View>
      {showsList && (
        <FlashList
          data={entries}
          extraData={selectedIds}
          keyExtractor={(entry) => entry.id}
          renderItem={renderEntry}
          onEndReached={entries.length < totals.fileCount ? raiseLimit : undefined}
          onEndReachedThreshold={2}
          ItemSeparatorComponent={CardSeparator}
          contentContainerStyle={LIST_CONTENT_STYLE}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      {openEntry && (
        <ExportSheet
          file={openEntry}
          actions={actions}
          onShare={actions.checkAndShare}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}
