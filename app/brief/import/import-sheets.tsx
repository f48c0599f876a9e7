import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { PasswordField } from '@/components/password-field';
import { Button, Sheet, Text, TextField } from '@/components/ui';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { BRIEF_LIMITS } from '@/shared/input-limits';

import type { PasswordRequest } from './use-brief-reader';

export function PasteSheet({ onSubmit, onClose }: { onSubmit(text: string): void; onClose(): void }) {
  const { t } = useI18n();
  const reportError = useErrorReporter();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const isEmpty = text === '';

  function submitText(value: string) {
    const max = BRIEF_LIMITS.maxCharacterCount;
    if (value.trim() === '') setError(t('brief.error.emptyText'));
    else if (value.length > max) setError(t('brief.error.tooLong', { max }));
    else onSubmit(value);
  }

  async function handleClose() {
    if (isEmpty || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet title={t('brief.import.paste')} isDismissible={isEmpty} onClose={handleClose}>
      <TextField
        label={t('brief.tab.originalText')}
        isLabelHidden
        multiline
        autoCorrect={false}
        placeholder={t('brief.import.pastePlaceholder')}
        error={error}
        className="h-52"
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
      />
      {isEmpty && (
        <Button
          label={t('brief.import.fromClipboard')}
          icon="clipboard-outline"
          variant="secondary"
          onPress={() => getStringAsync().then(submitText, reportError)}
        />
      )}
      <Button label={t('common.action.continue')} onPress={() => submitText(text)} />
    </Sheet>
  );
}

export function PasswordSheet({ request, onClose }: { request: PasswordRequest; onClose(): void }) {
  const { t } = useI18n();
  const [password, setPassword] = useState('');
  const { failedAttemptCount, isChecking } = request;
  const submitPassword = () => password !== '' && request.submit(password);
  return (
    <Sheet title={t('brief.import.password')} isDismissible={false} onClose={onClose}>
      <Text color="textMuted">{t('brief.import.passwordHint', { name: request.fileName })}</Text>
      <PasswordField
        label={t('brief.import.password')}
        isLabelHidden
        autoFocus
        autoComplete="off"
        error={failedAttemptCount > 0 && !isChecking ? t('brief.import.wrongPassword') : undefined}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <Button
        label={t('common.action.continue')}
        disabled={password === ''}
        isLoading={isChecking}
        onPress={submitPassword}
      />
    </Sheet>
  );
}
