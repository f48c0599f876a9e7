import { Chip, ChipRow } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { formatSpeakerName } from '@/lib/rehearsal/roles';
import type { HideMode } from '@/lib/rehearsal/settings';

import type { Reader } from './use-reader';

interface RehearsalChipsProps {
  reader: Reader;
  hideMode: HideMode;
  onOpen(sheet: 'role' | 'voice' | 'hideMode'): void;
}

export function RehearsalChips({ reader: { myRole, partnerVoices }, hideMode, onOpen }: RehearsalChipsProps) {
  const { t } = useI18n();
  const [firstPartner] = partnerVoices.keys();
  return (
    <ChipRow>
      <Chip
        icon="person"
        isSelected
        label={
          myRole === null
            ? t('rehearsal.role.choose')
            : t('rehearsal.role.current', { name: formatSpeakerName(myRole) })
        }
        onPress={() => onOpen('role')}
      />
      {firstPartner !== undefined && (
        <Chip
          icon="volume-medium"
          label={partnerVoices.size === 1 ? formatSpeakerName(firstPartner) : t('rehearsal.voice.title')}
          onPress={() => onOpen('voice')}
        />
      )}
      <Chip
        icon="eye-off-outline"
        isSelected={hideMode !== 'visible'}
        label={t('rehearsal.hide.title')}
        onPress={() => onOpen('hideMode')}
      />
    </ChipRow>
  );
}
