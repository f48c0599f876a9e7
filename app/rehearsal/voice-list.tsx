import { useState, type ReactNode } from 'react';

import { Button, RadioRow, RowGroup } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { formatVoiceLanguage } from '@/lib/rehearsal/voice-language';
import { listVoicesForLocale } from '@/lib/rehearsal/voices';
import type { Voice } from '@/services/voice/types';

import { MissingVoiceNotice } from './missing-voice-notice';
import { useVoices } from './use-voices';

/** Returns a function that names a voice. Android's names are identifiers, so those voices are numbered. */
export function useVoiceName(): (voice: Voice) => string {
  const { t } = useI18n();
  const { voices } = useVoices();
  return (voice) => {
    if (voice.name !== voice.id) return voice.name;
    const index = voices.filter((other) => other.language === voice.language).indexOf(voice);
    return t('rehearsal.voice.numbered', { number: index + 1 });
  };
}

interface VoiceListProps {
  /** The BCP 47 tag whose voices are listed first. */
  locale: string;
  selectedId: string | null;
  firstRow?: ReactNode;
  onSelect(voiceId: string): void;
}

export function VoiceList({ locale, selectedId, firstRow, onSelect }: VoiceListProps) {
  const { t } = useI18n();
  const { voices, areVoicesLoading } = useVoices();
  const getVoiceName = useVoiceName();
  const [showsAll, setShowsAll] = useState(false);
  const suitableVoices = listVoicesForLocale(voices, locale);
  const otherVoices = voices.filter((voice) => !suitableVoices.includes(voice));
  const listedVoices = [...suitableVoices, ...otherVoices.filter((voice) => showsAll || voice.id === selectedId)];
  return (
    <>
      {suitableVoices.length === 0 && !areVoicesLoading && <MissingVoiceNotice />}
      {listedVoices.length > 0 && (
        <RowGroup>
          {firstRow}
          {listedVoices.map((voice) => (
            <RadioRow
              key={voice.id}
              title={getVoiceName(voice)}
              subtitle={formatVoiceLanguage(voice.language)}
              isSelected={voice.id === selectedId}
              onPress={() => onSelect(voice.id)}
            />
          ))}
        </RowGroup>
      )}
      {listedVoices.length < voices.length && (
        <Button
          variant="plain"
          size="small"
          label={t('rehearsal.voice.otherLanguages')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
