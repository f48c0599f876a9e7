import { useState } from 'react';
import { View } from 'react-native';

import { Button, Field, TextField } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { isSubmitAddress, parseDecimal, parseDuration } from '@/lib/review/field-input';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

import type { EditorProps } from './editor-props';

const MAX_ADDRESS_LENGTH = 2000;

/** Holds a field's text and returns the props that bind it. */
function useInput(initialValue: string, onInput: () => void) {
  const [value, setValue] = useState(initialValue);
  return {
    value,
    onChangeText(text: string) {
      setValue(text);
      onInput();
    },
  };
}

type TextFieldName = 'title' | 'role' | 'fileNameRule' | 'submitTo';

export function TextEditor({ field, values, onSave, onInput }: EditorProps & { field: TextFieldName }) {
  const { t } = useI18n();
  const input = useInput(values[field] ?? '', onInput);
  const [error, setError] = useState<string>();
  const text = input.value.trim();
  const isAddress = field === 'submitTo';
  const isName = field === 'title' || field === 'role';

  function handleSave() {
    if (text === '') return;
    if (isAddress && !isSubmitAddress(text)) setError(t('brief.error.address'));
    else onSave({ [field]: text });
  }

  return (
    <>
      <TextField
        {...input}
        label={t(`brief.field.${field}`)}
        isLabelHidden
        error={error}
        autoFocus={!values[field]}
        autoCapitalize={isName ? 'words' : 'none'}
        autoCorrect={false}
        inputMode={isAddress ? 'email' : 'text'}
        maxLength={isAddress ? MAX_ADDRESS_LENGTH : MAX_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
      <Button label={t('common.action.done')} disabled={text === ''} onPress={handleSave} />
    </>
  );
}

export function SizeEditor({ values, onSave, onInput }: EditorProps) {
  const { t } = useI18n();
  const input = useInput(String(values.maxFileMB ?? ''), onInput);
  const [error, setError] = useState<string>();

  function handleSave() {
    const maxFileMB = parseDecimal(input.value);
    if (maxFileMB) onSave({ maxFileMB });
    else setError(t('brief.error.number'));
  }

  return (
    <>
      <TextField
        {...input}
        label={t('brief.edit.megabytes')}
        error={error}
        autoFocus={!values.maxFileMB}
        inputMode="decimal"
        maxLength={7}
      />
      <Button label={t('common.action.done')} onPress={handleSave} />
    </>
  );
}

type DurationFieldName = 'maxDurationSec' | 'minDurationSec';

export function DurationEditor({ field, values, onSave, onInput }: EditorProps & { field: DurationFieldName }) {
  const { t } = useI18n();
  const initialSec = values[field];
  const minutes = useInput(initialSec ? String(Math.floor(initialSec / 60)) : '', onInput);
  const seconds = useInput(initialSec ? String(initialSec % 60) : '', onInput);
  const [error, setError] = useState<string>();

  function handleSave() {
    const durationSec = parseDuration(minutes.value, seconds.value);
    if (!durationSec) return setError(t('brief.error.number'));
    const changedValues = { ...values, [field]: durationSec };
    const { minDurationSec, maxDurationSec } = changedValues;
    if (minDurationSec && maxDurationSec && minDurationSec > maxDurationSec) setError(t('brief.error.durationOrder'));
    else onSave({ [field]: durationSec });
  }

  const fieldProps = { inputMode: 'numeric', maxLength: 3, placeholder: '0', selectTextOnFocus: true } as const;
  return (
    <>
      <Field error={error}>
        <View className="flex-row gap-3">
          <View className="flex-1">
            <TextField {...minutes} {...fieldProps} label={t('brief.edit.minutes')} autoFocus={!initialSec} />
          </View>
          <View className="flex-1">
            <TextField {...seconds} {...fieldProps} label={t('brief.edit.seconds')} />
          </View>
        </View>
      </Field>
      <Button label={t('common.action.done')} onPress={handleSave} />
    </>
  );
}
