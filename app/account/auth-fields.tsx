import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { DigitsField } from '@/components/digits-field';
import { PasswordField } from '@/components/password-field';
import { TextField } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { isRefusal } from '@/services/cloud/api-errors';
import { CODE_LENGTH, PASSWORD_LIMITS } from '@/shared/cloud-limits';

import type { AuthFlowState } from './use-auth-flow';

/** The fields of the flow's current step, each with its error. */
export function AuthFields({ flow }: { flow: AuthFlowState }) {
  const { t, formatError } = useI18n();
  const passwordRef = useRef<TextInput>(null);
  const { step, values, invalidFields, changeValue, submit } = flow;
  const hasCode = step === 'verify' || step === 'reset';
  const isNewPassword = step === 'signUp' || step === 'reset';
  const hasPassword = step === 'signIn' || isNewPassword;
  const passwordRule = isNewPassword ? t('account.passwordRule', PASSWORD_LIMITS) : undefined;
  const codeRefusal = isRefusal(flow.error, 'invalid_code') ? formatError(flow.error) : undefined;

  return (
    <>
      {hasCode ? (
        <DigitsField
          autoFocus
          label={t('account.code')}
          length={CODE_LENGTH}
          autoComplete="one-time-code"
          error={invalidFields.includes('code') ? t('account.codeIncomplete') : codeRefusal}
          onChange={(code) => changeValue('code', code)}
        />
      ) : (
        <TextField
          label={t('account.email')}
          icon="mail-outline"
          value={values.email}
          error={invalidFields.includes('email') ? t('account.emailInvalid') : undefined}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          textContentType="username"
          returnKeyType={hasPassword ? 'next' : 'go'}
          submitBehavior="submit"
          onChangeText={(email) => changeValue('email', email)}
          onSubmitEditing={() => (hasPassword ? passwordRef.current?.focus() : submit())}
        />
      )}
      {hasPassword && (
        <PasswordField
          ref={passwordRef}
          maxLength={PASSWORD_LIMITS.maxLength}
          label={t(step === 'reset' ? 'account.newPassword' : 'account.password')}
          value={values.password}
          hint={passwordRule}
          error={invalidFields.includes('password') ? (passwordRule ?? t('account.passwordMissing')) : undefined}
          autoComplete={isNewPassword ? 'new-password' : 'current-password'}
          onChangeText={(password) => changeValue('password', password)}
          onSubmitEditing={submit}
        />
      )}
    </>
  );
}
