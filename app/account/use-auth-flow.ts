import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useApiMutation, type CallApi } from '@/hooks/use-api';
import { useSessionActions, useSessionState } from '@/hooks/use-session';
import { findInvalidFields, type AuthField, type AuthStep, type AuthValues } from '@/lib/account/auth-form';
import { isRefusal } from '@/services/cloud/api-errors';
import type { Session } from '@/shared/api/auth';

const PREVIOUS_STEPS: Partial<Record<AuthStep, AuthStep>> = { verify: 'signUp', recover: 'signIn', reset: 'recover' };

/** Resolves to the new session, or to the step that takes the code which the server has mailed. */
async function submitStep(callApi: CallApi, step: AuthStep, values: AuthValues): Promise<Session | AuthStep> {
  const { email, password } = values;
  switch (step) {
    case 'signIn':
      return callApi('logIn', { body: { email, password } }).catch((error) => {
        // Repeating an unfinished sign-up mails a new code.
        if (isRefusal(error, 'email_unverified')) return submitStep(callApi, 'signUp', values);
        throw error;
      });
    case 'signUp':
      await callApi('signUp', { body: { email, password } });
      return 'verify';
    case 'verify':
      return callApi('verifyEmail', { body: values });
    case 'recover':
      await callApi('requestRecovery', { body: { email } });
      return 'reset';
    case 'reset':
      return callApi('resetPassword', { body: values });
  }
}

/** The state of the sign-in flow. Its steps share one screen, which keeps the password out of the navigation state. */
export function useAuthFlow(initialStep: AuthStep) {
  const { startSession } = useSessionActions();
  const { expiredEmail } = useSessionState();
  const [step, setStep] = useState(initialStep);
  const [values, setValues] = useState<AuthValues>({ email: expiredEmail ?? '', password: '', code: '' });
  const [invalidFields, setInvalidFields] = useState<AuthField[]>([]);

  const submission = useApiMutation((callApi, input: AuthValues) => submitStep(callApi, step, input), {
    showsErrorInline: true,
    onSuccess: (result) => (typeof result === 'string' ? showStep(result) : startSession(result)),
  });

  function showStep(nextStep: AuthStep) {
    setStep(nextStep);
    setInvalidFields([]);
    setValues((current) => ({ ...current, code: '', password: nextStep === 'reset' ? '' : current.password }));
  }

  function openStep(nextStep: AuthStep) {
    submission.reset();
    showStep(nextStep);
  }

  function submitValues(input: AuthValues) {
    const fields = findInvalidFields(step, input);
    setInvalidFields(fields);
    if (fields.length === 0 && !submission.isPending) submission.mutate(input);
  }

  function changeValue(field: AuthField, value: string) {
    const newValues = { ...values, [field]: value };
    setValues(newValues);
    setInvalidFields(invalidFields.filter((invalidField) => invalidField !== field));
    if (submission.isError) submission.reset();
    if (step === 'verify' && findInvalidFields(step, newValues).length === 0) submitValues(newValues);
  }

  const previousStep = PREVIOUS_STEPS[step];
  usePreventRemove(previousStep !== undefined, () => previousStep && openStep(previousStep));

  return {
    step,
    values,
    invalidFields,
    hasSessionExpired: expiredEmail !== undefined,
    error: submission.error,
    isSubmitting: submission.isPending,
    openStep,
    changeValue,
    submit: () => submitValues(values),
    /** Repeats the request that mailed the code. */
    resendCode: (callApi: CallApi) => submitStep(callApi, step === 'verify' ? 'signUp' : 'recover', values),
  };
}

export type AuthFlowState = ReturnType<typeof useAuthFlow>;
