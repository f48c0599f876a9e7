import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, RowGroup, SwitchRow, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import type { Deadline } from '@/lib/requirements/requirements';
import { formatUtcOffset, toIsoDate, toWallClockDate, UTC_OFFSETS_MINUTES } from '@/lib/review/field-input';

import type { EditorProps } from './editor-props';
import { formatTimeZoneNote } from './field-format';

const DEFAULT_TIME = '17:00';

interface UtcOffsetStepperProps {
  value: number;
  /** The deadline in the user's time zone, if that differs. */
  note: string | null;
  onChange(offsetMinutes: number): void;
}

function UtcOffsetStepper({ value, note, onChange }: UtcOffsetStepperProps) {
  const { t } = useI18n();
  const westOffset = UTC_OFFSETS_MINUTES.filter((offset) => offset < value).at(-1) ?? value;
  const eastOffset = UTC_OFFSETS_MINUTES.find((offset) => offset > value) ?? value;
  useAnnouncement(formatUtcOffset(value));
  return (
    <View className="flex-row items-center gap-2 px-3.5 py-1.5">
      <IconButton
        icon="remove"
        variant="secondary"
        label={t('brief.deadline.zoneWest')}
        onPress={() => onChange(westOffset)}
      />
      <View className="flex-1 items-center">
        <Text variant="headline" isTabular>
          {formatUtcOffset(value)}
        </Text>
        {note && (
          <Text variant="secondary" color="textMuted" className="max-w-full text-center">
            {note}
          </Text>
        )}
      </View>
      <IconButton
        icon="add"
        variant="secondary"
        label={t('brief.deadline.zoneEast')}
        onPress={() => onChange(eastOffset)}
      />
    </View>
  );
}

/** Edits the date and time as the brief writes them, and shows what that is in the user's time zone. */
export function DeadlineEditor({ values, onSave, onInput }: EditorProps) {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const [deadline, setDeadline] = useState<Deadline>(
    () => values.deadline ?? { date: toIsoDate(new Date()), time: null, utcOffsetMinutes: null },
  );
  const value = toWallClockDate(deadline);

  function change(changes: Partial<Deadline>) {
    setDeadline({ ...deadline, ...changes });
    onInput();
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <DateTimePicker
            {...{ value, locale, colorScheme }}
            mode="date"
            label={t('brief.deadline.date')}
            formattedValue={i18n.formatDate(value)}
            onChange={(date) => change({ date: toIsoDate(date) })}
          />
        </View>
        {deadline.time !== null && (
          <View className="grow">
            <DateTimePicker
              {...{ value, locale, colorScheme }}
              mode="time"
              label={t('brief.deadline.time')}
              formattedValue={i18n.formatTime(value)}
              onChange={(date) => change({ time: format(date, 'HH:mm') })}
            />
          </View>
        )}
      </View>
      <RowGroup>
        <SwitchRow
          title={t('brief.deadline.hasTime')}
          value={deadline.time !== null}
          onChange={(hasTime) => change({ time: hasTime ? DEFAULT_TIME : null })}
        />
        {deadline.time !== null && (
          <SwitchRow
            title={t('brief.deadline.hasZone')}
            value={deadline.utcOffsetMinutes !== null}
            onChange={(hasZone) => change({ utcOffsetMinutes: hasZone ? -value.getTimezoneOffset() : null })}
          />
        )}
        {deadline.time !== null && deadline.utcOffsetMinutes !== null && (
          <UtcOffsetStepper
            value={deadline.utcOffsetMinutes}
            note={formatTimeZoneNote(deadline, i18n)}
            onChange={(utcOffsetMinutes) => change({ utcOffsetMinutes })}
          />
        )}
      </RowGroup>
      <Button label={t('common.action.done')} onPress={() => onSave({ deadline })} />
    </>
  );
}
