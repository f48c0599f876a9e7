import { useState } from 'react';

import { Button, Chip, ChipRow, Sheet, TextField } from '@/components/ui';
import type { ScriptLine } from '@/db/schema';
import type { NewScriptLine } from '@/db/script-lines';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useI18n } from '@/hooks/use-i18n';
import { MAX_SPEAKER_LENGTH, matchSpeaker } from '@/lib/rehearsal/roles';
import { formatSpeech, parseSpeech } from '@/lib/script/speech';

interface LineSheetProps {
  /** Omit it to add a line. */
  line?: ScriptLine;
  speakers: string[];
  onSave(line: NewScriptLine): void;
  onClose(): void;
}

export function LineSheet({ line, speakers, onSave, onClose }: LineSheetProps) {
  const { t } = useI18n();
  const initialSource = line ? formatSpeech(line) : '';
  const initialAction = line?.action ?? '';
  const [speaker, setSpeaker] = useState(line?.speaker ?? '');
  // The field is uncontrolled inside a sheet, so a chip fills it by remounting it.
  const [speakerField, setSpeakerField] = useState({ key: 0, defaultValue: speaker });
  const [source, setSource] = useState(initialSource);
  const [action, setAction] = useState(initialAction);
  const speech = parseSpeech(source);
  const hasTypedText = source !== initialSource || action !== initialAction;

  function chooseSpeaker(name: string) {
    setSpeaker(name);
    setSpeakerField({ key: speakerField.key + 1, defaultValue: name });
  }

  async function confirmClose() {
    if (!hasTypedText || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet
      title={t(line ? 'rehearsal.editor.editLine' : 'rehearsal.editor.addLine')}
      isDismissible={!hasTypedText}
      onClose={confirmClose}
    >
      <TextField
        key={speakerField.key}
        label={t('rehearsal.editor.speaker')}
        defaultValue={speakerField.defaultValue}
        maxLength={MAX_SPEAKER_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setSpeaker}
      />
      {speakers.length > 0 && (
        <ChipRow>
          {speakers.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              isSelected={name === speaker}
              onPress={() => chooseSpeaker(name)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        multiline
        label={t('rehearsal.editor.line')}
        hint={t('rehearsal.editor.lineHint')}
        defaultValue={initialSource}
        onChangeText={setSource}
      />
      <TextField
        multiline
        label={t('rehearsal.editor.action')}
        defaultValue={initialAction}
        className="min-h-[50px]"
        onChangeText={setAction}
      />
      <Button
        label={t('common.action.save')}
        disabled={speaker.trim() === '' || speech.text === ''}
        onPress={() =>
          onSave({ speaker: matchSpeaker(speakers, speaker) ?? speaker.trim(), ...speech, action: action.trim() })
        }
      />
    </Sheet>
  );
}
