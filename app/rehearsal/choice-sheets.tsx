import { RadioRow, RowGroup, Sheet } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { groupBy } from '@/lib/collections';
import { maskText } from '@/lib/rehearsal/mask-text';
import { formatSpeakerName } from '@/lib/rehearsal/roles';
import { HIDE_MODES, type HideMode } from '@/lib/rehearsal/settings';

import type { Reader } from './use-reader';

interface ChoiceSheetProps<Value> {
  onChoose(value: Value): void;
  onClose(): void;
}

export function RoleSheet({ reader, onChoose, onClose }: ChoiceSheetProps<string> & { reader: Reader }) {
  const { t } = useI18n();
  return (
    <Sheet title={t('rehearsal.role.choose')} onClose={onClose}>
      <RowGroup>
        {[...groupBy(reader.lines, (line) => line.speaker)].map(([speaker, lines]) => (
          <RadioRow
            key={speaker}
            icon="person-outline"
            title={formatSpeakerName(speaker)}
            subtitle={t('rehearsal.lineCount', { count: lines.length })}
            isSelected={speaker === reader.myRole}
            onPress={() => onChoose(speaker)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const HIDE_MODE_ICONS = { visible: 'eye-outline', initials: 'text-outline', hidden: 'eye-off-outline' } as const;

export function HideModeSheet({ hideMode, onChoose, onClose }: ChoiceSheetProps<HideMode> & { hideMode: HideMode }) {
  const { t } = useI18n();
  return (
    <Sheet title={t('rehearsal.hide.title')} onClose={onClose}>
      <RowGroup>
        {HIDE_MODES.map((mode) => (
          <RadioRow
            key={mode}
            icon={HIDE_MODE_ICONS[mode]}
            title={t(`rehearsal.hide.${mode}`)}
            subtitle={maskText(t('rehearsal.voice.sample'), mode)}
            isSelected={mode === hideMode}
            onPress={() => onChoose(mode)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
