import { useState } from 'react';

import { ListRow, RadioRow, Sheet } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { updateSettings, useSettings } from '@/hooks/use-settings';

import { usePreview } from './use-preview';
import { useVoices } from './use-voices';
import { useVoiceName, VoiceList } from './voice-list';

function DefaultVoiceSheet({ selectedId, onClose }: { selectedId: string | null; onClose(): void }) {
  const { t, locale } = useI18n();
  const { playPreview } = usePreview();

  function selectVoice(voiceId: string) {
    updateSettings({ defaultVoiceId: voiceId });
    void playPreview({ text: t('rehearsal.voice.sample'), recordingPath: null }, { voiceId, rate: 1, pitch: 1 });
  }

  const automaticRow = (
    <RadioRow
      title={t('rehearsal.voice.automatic')}
      isSelected={selectedId === null}
      onPress={() => updateSettings({ defaultVoiceId: null })}
    />
  );
  return (
    <Sheet title={t('rehearsal.voice.default')} onClose={onClose}>
      <VoiceList locale={locale} selectedId={selectedId} firstRow={automaticRow} onSelect={selectVoice} />
    </Sheet>
  );
}

/** The Settings row for the voice that reads first in any script of its language. */
export function DefaultVoiceRow() {
  const { t } = useI18n();
  const defaultVoiceId = useSettings((settings) => settings.defaultVoiceId);
  const voice = useVoices().voices.find(({ id }) => id === defaultVoiceId);
  const getVoiceName = useVoiceName();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="volume-high-outline"
        title={t('rehearsal.voice.default')}
        subtitle={voice ? getVoiceName(voice) : t('rehearsal.voice.automatic')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DefaultVoiceSheet selectedId={voice?.id ?? null} onClose={() => setIsOpen(false)} />}
    </>
  );
}
