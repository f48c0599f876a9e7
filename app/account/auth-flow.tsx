import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button, Header, Icon, Notice, Screen, SegmentedControl, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';
import type { AuthStep } from '@/lib/account/auth-form';
import { isRefusal } from '@/services/cloud/api-errors';

import { AuthFields } from './auth-fields';
import { ResendButton } from './resend-button';
import { useAuthFlow } from './use-auth-flow';

const STEP_APPEARANCES = {
  signIn: { icon: 'person-outline', submitKey: 'account.signIn' },
  signUp: { icon: 'person-add-outline', submitKey: 'account.signUp' },
  verify: { icon: 'mail-open-outline', submitKey: 'account.verify' },
  recover: { icon: 'key-outline', submitKey: 'account.sendCode' },
  reset: { icon: 'key-outline', submitKey: 'account.savePassword' },
} as const;

/** The screen that signs in, signs up, verifies an email and recovers access. */
export function AuthFlow({ initialStep = 'signIn' }: { initialStep?: AuthStep }) {
  const { t, formatError } = useI18n();
  const flow = useAuthFlow(initialStep);
  const { step, error, invalidFields } = flow;
  const { isShort } = useWindowClass();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const message =
    step === 'signIn' && flow.hasSessionExpired
      ? t('account.refusal.unauthenticated')
      : t(`account.step.${step}.message`, { email: flow.values.email.trim() });
  const isPasswordInvalid = invalidFields.includes('password');
  const { icon, submitKey } = STEP_APPEARANCES[step];
  const modes = (['signIn', 'signUp'] as const).map((value) => ({
    value,
    label: t(STEP_APPEARANCES[value].submitKey),
  }));

  // The steps share one screen, so a screen reader would not notice a new one.
  useAnnouncement(message);
  // On a small phone, the password's error is behind the footer.
  useEffect(() => {
    if (isPasswordInvalid) scrollRef.current?.scrollToEnd();
  }, [isPasswordInvalid]);

  return (
    <Screen
      header={<Header title={t('account.title')} />}
      scrollRef={scrollRef}
      footer={
        <>
          {error && !isRefusal(error, 'invalid_code') && <Notice tone="danger" message={formatError(error)} />}
          <Button label={t(submitKey)} isLoading={flow.isSubmitting} onPress={flow.submit} />
        </>
      }
    >
      <View className="items-center gap-2 pb-2">
        {!isShort && (
          <View className="h-14 w-14 items-center justify-center rounded-full bg-accent/15">
            <Icon name={icon} size={28} color="accentText" />
          </View>
        )}
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} className="text-center">
          {t(`account.step.${step}.title`)}
        </Text>
        <Text color="textMuted" className="max-w-full text-center">
          {message}
        </Text>
      </View>
      {(step === 'signIn' || step === 'signUp') && (
        <SegmentedControl label={t('account.title')} options={modes} value={step} onChange={flow.openStep} />
      )}
      <AuthFields flow={flow} />
      {step === 'signIn' && (
        <Button
          variant="plain"
          size="small"
          label={t('account.forgotPassword')}
          onPress={() => flow.openStep('recover')}
        />
      )}
      {(step === 'verify' || step === 'reset') && <ResendButton resendCode={flow.resendCode} />}
    </Screen>
  );
}
