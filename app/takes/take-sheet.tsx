import { useState } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { Button, ListRow, RowGroup, Section, SegmentedControl, TextInputSheet } from '@/components/ui';
import { VideoPlayerSheet } from '@/components/video-player-sheet';
import { getOrCreateDraftId, type Draft } from '@/db/drafts';
import type { Take } from '@/db/schema';
import { renameTake } from '@/db/takes';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { TAKE_KINDS, type TakeKind } from '@/lib/requirements/requirements';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

import { DraftRows } from './draft-rows';
import { changeTakeKind, deleteTake } from './take-storage';

interface TakeSheetProps {
  take: Take;
  drafts: Draft[];
  onClose(): void;
}

export function TakeSheet({ take, drafts, onClose }: TakeSheetProps) {
  const { t } = useI18n();
  const { database, files } = useServices();
  const navigation = useRootNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const rename = useLocalMutation((_, label: string) => renameTake(database, take.id, label), {
    onSuccess: () => setIsRenaming(false),
  });
  const changeKind = useLocalMutation((_, kind: TakeKind) => changeTakeKind(database, t, take, kind));
  const remove = useLocalMutation((services) => deleteTake(services, take));

  function openEditor(draftId: string) {
    onClose();
    navigation.navigate('Editor', { draftId });
  }

  function openExport() {
    onClose();
    navigation.navigate('Export', { projectId: take.projectId, draftId: getOrCreateDraftId(database, take) });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('takes.deleteTitle', { label: take.label }),
      message: t('takes.deleteMessage'),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate();
  }

  if (isRenaming) {
    return (
      <TextInputSheet
        title={t('common.action.rename')}
        label={t('takes.name')}
        initialValue={take.label}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={rename.mutate}
        onClose={() => setIsRenaming(false)}
      />
    );
  }

  return (
    <VideoPlayerSheet
      title={take.label}
      uri={files.getUri(take.filePath)}
      aspectRatio={take.width / take.height}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="cut-outline"
          label={t('common.action.edit')}
          className="grow px-3"
          onPress={() => openEditor(getOrCreateDraftId(database, take))}
        />
        <Button label={t('takes.export')} className="grow px-3" onPress={openExport} />
      </View>
      <Section title={t('takes.kind')}>
        <SegmentedControl
          label={t('takes.kind')}
          options={TAKE_KINDS.map((value) => ({ value, label: t(`common.takeKind.${value}`) }))}
          value={take.kind}
          onChange={changeKind.mutate}
        />
      </Section>
      <DraftRows drafts={drafts} onOpen={openEditor} />
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('common.action.rename')}
          trailing={null}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow icon="trash-outline" title={t('common.action.delete')} isDestructive onPress={confirmDeletion} />
      </RowGroup>
    </VideoPlayerSheet>
  );
}
