import { useState } from 'react';
import { View } from 'react-native';

import { DigitsField } from '@/components/digits-field';
import { Button, SliderField, Text, TextField } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import { generatePin } from '@/lib/rooms/pin';
import { roomSettingsSchema, type RoomSettings } from '@/shared/api/rooms';
import { PIN_LENGTH, ROOM_LIMITS } from '@/shared/cloud-limits';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';
import { DAY_MS } from '@/shared/units';

export const DEFAULT_EXPIRY_DAYS = 7;

export type RoomDetails = Pick<RoomSettings, 'title' | 'performerName' | 'role'>;

const isValidSetting = (name: keyof RoomSettings, value: unknown) =>
  roomSettingsSchema.shape[name].safeParse(value).success;

interface DetailsFieldsProps {
  details: RoomDetails;
  showsErrors: boolean;
  onChange(changes: Partial<RoomDetails>): void;
}

/** What recipients read at the top of the room. The fields keep their own text, so they also work in a sheet. */
export function DetailsFields({ details, showsErrors, onChange }: DetailsFieldsProps) {
  const { t } = useI18n();
  const [initialDetails] = useState(details);
  return (['title', 'performerName', 'role'] as const).map((name) => (
    <TextField
      key={name}
      label={t(`rooms.form.${name}`)}
      defaultValue={initialDetails[name]}
      maxLength={name === 'title' ? MAX_TITLE_LENGTH : ROOM_LIMITS.maxNameLength}
      autoCapitalize="words"
      returnKeyType="done"
      error={showsErrors && !isValidSetting(name, details[name]) ? t('rooms.form.required') : undefined}
      onChangeText={(text) => onChange({ [name]: text })}
    />
  ));
}

export function ExpiryField({ expiryDays, onChange }: { expiryDays: number; onChange(expiryDays: number): void }) {
  const { t, formatDateTime } = useI18n();
  const expiresAt = new Date(useNow().getTime() + expiryDays * DAY_MS);
  return (
    <View>
      <SliderField
        label={t('rooms.expiry.label')}
        value={expiryDays}
        formattedValue={t('rooms.expiry.days', { count: expiryDays })}
        min={ROOM_LIMITS.minExpiryDays}
        max={ROOM_LIMITS.maxExpiryDays}
        step={1}
        onChange={onChange}
      />
      <Text variant="secondary" color="textMuted" className="self-start">
        {t('rooms.expiry.closes', { date: formatDateTime(expiresAt) })}
      </Text>
    </View>
  );
}

interface PinFieldProps {
  pin: string;
  hint: string;
  showsErrors: boolean;
  onChange(pin: string): void;
}

export function PinField({ pin, hint, showsErrors, onChange }: PinFieldProps) {
  const { t } = useI18n();
  const [generatedPin, setGeneratedPin] = useState(pin);

  function replacePin() {
    const newPin = generatePin();
    setGeneratedPin(newPin);
    onChange(newPin);
  }

  return (
    <View>
      <DigitsField
        key={generatedPin}
        label={t('rooms.pin.label')}
        length={PIN_LENGTH}
        defaultValue={generatedPin}
        autoComplete="off"
        hint={hint}
        error={showsErrors && !isValidSetting('pin', pin) ? t('account.codeIncomplete') : undefined}
        onChange={onChange}
      />
      <Button
        variant="plain"
        size="small"
        icon="shuffle-outline"
        label={t('rooms.pin.generate')}
        className="-mb-2 self-start px-0"
        onPress={replacePin}
      />
    </View>
  );
}
