import { useState } from 'react';

import { Button, Card, Chip, ChipRow, ListRow, RowGroup, Section, Sheet, SliderField } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { formatSpeakerName } from '@/lib/rehearsal/roles';
import { PITCH_RANGE, RATE_RANGE, type CharacterVoice } from '@/lib/rehearsal/settings';

import { usePreview } from './use-preview';
import type { Reader } from './use-reader';
import { useRehearsalSettings, useSettingsUpdate } from './use-script';
import { VoiceList } from './voice-list';

const MAX_PREVIEW_LENGTH = 160;

interface VoiceSliderProps {
  property: 'rate' | 'pitch';
  initialValue: number;
  onChange(value: number): void;
}

function VoiceSlider({ property, initialValue, onChange }: VoiceSliderProps) {
  const { t, formatPercent } = useI18n();
  const [value, setValue] = useState(initialValue);
  return (
    <SliderField
      label={t(`rehearsal.voice.${property}`)}
      value={value}
      formattedValue={formatPercent(value)}
      {...(property === 'rate' ? RATE_RANGE : PITCH_RANGE)}
      onChange={setValue}
      onChangeEnd={onChange}
    />
  );
}

interface VoiceSheetProps {
  projectId: string;
  reader: Reader;
  onRecordLines(): void;
  onClose(): void;
}

export function VoiceSheet({ projectId, reader, onRecordLines, onClose }: VoiceSheetProps) {
  const { t } = useI18n();
  const { characterVoices } = useRehearsalSettings(projectId);
  const updateSettings = useSettingsUpdate(projectId);
  const { playPreview } = usePreview();
  const partners = [...reader.partnerVoices.keys()];
  const [speaker, setSpeaker] = useState(partners[0] ?? '');
  const voice = reader.partnerVoices.get(speaker);
  if (!voice) return null;

  const sampleText = reader.lines.find((line) => line.speaker === speaker)?.text.slice(0, MAX_PREVIEW_LENGTH) ?? '';
  const previewVoice = (previewedVoice: CharacterVoice) =>
    playPreview({ text: sampleText, recordingPath: null }, previewedVoice);

  const changeVoice = (changes: Partial<CharacterVoice>) => {
    const changedVoice = { ...voice, ...changes };
    updateSettings({
      characterVoices: [...characterVoices.filter((other) => other.speaker !== speaker), changedVoice],
    });
    void previewVoice(changedVoice);
  };

  const shareVoice = () =>
    updateSettings({
      voiceId: voice.voiceId,
      characterVoices: characterVoices.map((other) => ({ ...other, voiceId: null })),
    });

  return (
    <Sheet title={t('rehearsal.voice.titleFor', { name: formatSpeakerName(speaker) })} onClose={onClose}>
      {partners.length > 1 && (
        <ChipRow>
          {partners.map((partner) => (
            <Chip
              key={partner}
              role="radio"
              label={formatSpeakerName(partner)}
              isSelected={partner === speaker}
              onPress={() => setSpeaker(partner)}
            />
          ))}
        </ChipRow>
      )}
      {voice.voiceId !== null && (
        <Card key={speaker} className="gap-1">
          <VoiceSlider property="rate" initialValue={voice.rate} onChange={(rate) => changeVoice({ rate })} />
          <VoiceSlider property="pitch" initialValue={voice.pitch} onChange={(pitch) => changeVoice({ pitch })} />
          <Button icon="volume-high" label={t('rehearsal.voice.preview')} onPress={() => previewVoice(voice)} />
        </Card>
      )}
      <RowGroup>
        <ListRow icon="mic-outline" title={t('rehearsal.voice.recordInstead')} onPress={onRecordLines} />
        {[...reader.partnerVoices.values()].some((other) => other.voiceId !== voice.voiceId) &&
          voice.voiceId !== null && (
            <ListRow
              icon="people-outline"
              title={t('rehearsal.voice.useForAll')}
              trailing={null}
              onPress={shareVoice}
            />
          )}
      </RowGroup>
      <Section title={t('rehearsal.voice.title')}>
        <VoiceList locale={reader.locale} selectedId={voice.voiceId} onSelect={(voiceId) => changeVoice({ voiceId })} />
      </Section>
    </Sheet>
  );
}
