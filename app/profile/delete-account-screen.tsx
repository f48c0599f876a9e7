import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { AccountProps } from '@/app/account';
import { PasswordField } from '@/components/password-field';
import { Button, Header, Icon, ListRow, Notice, RowGroup, Screen, Text } from '@/components/ui';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { isRefusal } from '@/services/cloud/api-errors';
import { PASSWORD_LIMITS } from '@/shared/cloud-limits';

import { SubscriptionReminder } from './subscription-reminder';
import { useAccountDeletion } from './use-account-deletion';

function DeletionSummary({ email }: { email: string }) {
  const { t } = useI18n();
  const deletedMark = <Icon name="close-circle" size={24} color="danger" />;
  const retainedMark = <Icon name="checkmark-circle" size={24} color="success" />;
  return (
    <>
      <View className="items-start gap-1 py-1">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {t('profile.deletion.title')}
        </Text>
        <Text color="textMuted">{t('profile.deletion.message')}</Text>
      </View>
      <RowGroup>
        <ListRow leading={deletedMark} title={t('account.title')} subtitle={email} />
        <ListRow leading={deletedMark} title={t('profile.deletion.profile')} />
        <ListRow leading={deletedMark} title={t('profile.deletion.rooms')} />
        <ListRow leading={retainedMark} title={t('profile.deletion.localProjects')} />
      </RowGroup>
    </>
  );
}

export function DeleteAccountScreen({ account }: AccountProps) {
  const { t, formatError } = useI18n();
  const [password, setPassword] = useState('');
  const [isPasswordMissing, setIsPasswordMissing] = useState(false);
  const deletion = useAccountDeletion(account.userId);
  const isPasswordWrong = isRefusal(deletion.error, 'invalid_credentials');

  function changePassword(text: string) {
    setPassword(text);
    setIsPasswordMissing(false);
    if (deletion.isError) deletion.reset();
  }

  async function confirmDeletion() {
    if (!password) return setIsPasswordMissing(true);
    Keyboard.dismiss();
    const isConfirmed = await requestConfirmation({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.reminder'),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(password);
  }

  function getPasswordError() {
    if (isPasswordMissing) return t('account.passwordMissing');
    return isPasswordWrong ? t('profile.deletion.wrongPassword') : undefined;
  }

  // The field is in the footer, because on a small phone the summary would push it and its error out of view.
  const footer = (
    <>
      {deletion.error && !isPasswordWrong && <Notice tone="danger" message={formatError(deletion.error)} />}
      <PasswordField
        label={t('account.password')}
        value={password}
        maxLength={PASSWORD_LIMITS.maxLength}
        editable={!deletion.isPending}
        error={getPasswordError()}
        onChangeText={changePassword}
        onSubmitEditing={confirmDeletion}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('account.deleteAccount')}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('account.deleteAccount')} />} footer={footer}>
      <DeletionSummary email={account.email} />
      <SubscriptionReminder />
    </Screen>
  );
}
