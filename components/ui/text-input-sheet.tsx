import { useState } from 'react';

import { useI18n } from '@/hooks/use-i18n';

import { Button } from './button';
import { Sheet } from './sheet';
import { TextField, type TextFieldProps } from './text-field';

interface TextInputSheetProps extends Omit<TextFieldProps, 'value' | 'error'> {
  title: string;
  initialValue?: string;
  submitLabel?: string;
  allowsEmpty?: boolean;
  /** Returns the message for an invalid value. */
  validate?(value: string): string | undefined;
  /** Receives the trimmed value. The caller closes the sheet once the value is saved. */
  onSubmit(value: string): void;
  onClose(): void;
}

/** A sheet that edits one text value. */
export function TextInputSheet(props: TextInputSheetProps) {
  const { title, initialValue = '', submitLabel, allowsEmpty, validate, onSubmit, onClose, ...fieldProps } = props;
  const { t } = useI18n();
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();
  const trimmedValue = value.trim();
  const canSubmit = allowsEmpty || trimmedValue !== '';

  function handleSubmit() {
    if (!canSubmit) return;
    const message = validate?.(trimmedValue);
    setError(message);
    if (!message) onSubmit(trimmedValue);
  }

  return (
    <Sheet title={title} isDismissible={value === initialValue} onClose={onClose}>
      <TextField
        autoFocus
        returnKeyType={fieldProps.multiline ? 'default' : 'done'}
        {...fieldProps}
        defaultValue={initialValue}
        error={error}
        onChangeText={setValue}
        onSubmitEditing={handleSubmit}
      />
      <Button label={submitLabel ?? t('common.action.save')} disabled={!canSubmit} onPress={handleSubmit} />
    </Sheet>
  );
}
