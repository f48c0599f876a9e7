import { View } from 'react-native';

import { Thumbnail } from '@/components/thumbnail';
import { IconButton, ListRow, RowGroup, Section } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/list-row';
import { useI18n } from '@/hooks/use-i18n';
import { moveItem, toggleItem } from '@/lib/collections';
import { getTrimmedDurationMs } from '@/lib/draft/draft';
import { swapClip, type Clip } from '@/lib/export-job/clips';
import type { SetupFile } from '@/lib/export-job/export-setup';
import { formatTimecode } from '@/shared/format';

import type { ExportForm } from './use-export-form';

function ClipRow({ clip: { take, content }, ...props }: { clip: Clip } & Pick<ListRowProps, 'action' | 'onPress'>) {
  const { t, formatFacts } = useI18n();
  return (
    <ListRow
      title={take.label}
      subtitle={formatFacts([t(`common.takeKind.${take.kind}`), formatTimecode(getTrimmedDurationMs(content))])}
      leading={<Thumbnail path={take.thumbnailPath} className="h-11 w-11" />}
      {...props}
    />
  );
}

/** Lists the takes of `file` and the others. Tapping another take swaps it in; its plus button joins it. */
export function ClipChooser({ form, file }: { form: ExportForm; file: SetupFile }) {
  const { t } = useI18n();
  const { clips } = file;
  const otherClips = form.setup.drafts.filter((draft) => clips.every(({ id }) => id !== draft.id));
  const chooseClips = (newClips: Clip[]) => form.chooseClips({ file, clips: newClips });

  const renderOrderControls = (clip: Clip, index: number) => (
    <View className="flex-row">
      {index > 0 && (
        <IconButton
          icon="arrow-up"
          label={t('exporting.files.moveUp', { label: clip.take.label })}
          onPress={() => chooseClips(moveItem(clips, index, index - 1))}
        />
      )}
      <IconButton
        icon="remove-circle-outline"
        color="danger"
        label={t('exporting.files.removeTake', { label: clip.take.label })}
        onPress={() => chooseClips(toggleItem(clips, clip))}
      />
    </View>
  );
  const renderJoinButton = (clip: Clip) => (
    <IconButton
      icon="add-circle-outline"
      color="accentText"
      label={t('exporting.files.join', { label: clip.take.label })}
      onPress={() => chooseClips([...clips, clip])}
    />
  );

  return (
    <>
      {clips.length > 0 && (
        <Section title={t('exporting.files.takes')}>
          <RowGroup>
            {clips.map((clip, index) => (
              <ClipRow key={clip.id} clip={clip} action={clips.length > 1 && renderOrderControls(clip, index)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {otherClips.length > 0 && (
        <Section title={t('exporting.files.otherTakes')}>
          <RowGroup>
            {otherClips.map((clip) => (
              <ClipRow
                key={clip.id}
                clip={clip}
                action={renderJoinButton(clip)}
                onPress={() => chooseClips(swapClip(clips, clip))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
