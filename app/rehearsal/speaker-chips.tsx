import { useState } from 'react';

import { Chip, ChipRow, Section, TextInputSheet } from '@/components/ui';
import { renameSpeaker } from '@/db/script-lines';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { matchSpeaker, MAX_SPEAKER_LENGTH } from '@/lib/rehearsal/roles';

/** The script's speakers, each of which opens a sheet to rename it or merge it into another. */
export function SpeakerChips({ projectId, speakers }: { projectId: string; speakers: string[] }) {
  const { t } = useI18n();
  const [editedName, setEditedName] = useState<string | null>(null);
  const closeSheet = () => setEditedName(null);
  const rename = useLocalMutation(
    ({ database }, { oldName, newName }: { oldName: string; newName: string }) =>
      renameSpeaker(database, projectId, oldName, newName),
    { onSuccess: closeSheet },
  );

  async function submitName(oldName: string, typedName: string) {
    const existingName = matchSpeaker(
      speakers.filter((speaker) => speaker !== oldName),
      typedName,
    );
    const names = { oldName, newName: existingName ?? typedName };
    const confirmation = {
      title: t('rehearsal.editor.mergeTitle'),
      message: t('rehearsal.editor.mergeMessage', names),
      confirmLabel: t('common.action.continue'),
    };
    if (existingName === undefined || (await requestConfirmation(confirmation))) rename.mutate(names);
  }

  return (
    <Section title={t('rehearsal.editor.speakers')}>
      <ChipRow>
        {speakers.map((speaker) => (
          <Chip key={speaker} icon="person-outline" label={speaker} onPress={() => setEditedName(speaker)} />
        ))}
      </ChipRow>
      {editedName !== null && (
        <TextInputSheet
          title={t('common.action.rename')}
          label={t('rehearsal.editor.speaker')}
          hint={t('rehearsal.editor.mergeHint')}
          initialValue={editedName}
          maxLength={MAX_SPEAKER_LENGTH}
          autoCorrect={false}
          onSubmit={(typedName) => submitName(editedName, typedName)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
