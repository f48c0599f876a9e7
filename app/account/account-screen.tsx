import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Card, Header, ListRow, RowGroup, Screen, Section, Text } from '@/components/ui';
import { useApiCall } from '@/hooks/use-api';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useSessionActions } from '@/hooks/use-session';

import { HostedProfileRow, SubscriptionRow } from './account-rows';
import { HostingChecklist } from './hosting-checklist';
import type { AccountProps } from './with-account';

export function AccountScreen({ navigation, account }: ScreenProps<'Account'> & AccountProps) {
  const { t } = useI18n();
  const callApi = useApiCall();
  const { endSession } = useSessionActions();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    endSession();
    // Signing out works offline too: the phone has forgotten the token, which then expires on the server.
    callApi('logOut', {}).catch(() => {});
  }

  return (
    <Screen header={<Header title={t('account.title')} />}>
      <Card className="flex-row items-center">
        <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-accent">
          <Text variant="title" color="onAccent" allowFontScaling={false}>
            {account.email.charAt(0).toUpperCase()}
          </Text>
        </View>
        <View className="flex-1 items-start">
          <Text variant="secondary" color="textMuted">
            {t('account.email')}
          </Text>
          <Text variant="headline" selectable className="max-w-full">
            {account.email}
          </Text>
        </View>
      </Card>
      <RowGroup>
        <SubscriptionRow />
        <HostedProfileRow />
      </RowGroup>
      <Section title={t('account.hosting.title')}>
        <HostingChecklist />
      </Section>
      <RowGroup>
        <ListRow icon="log-out-outline" title={t('account.signOut')} trailing={null} onPress={confirmSignOut} />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('account.deleteAccount')}
          subtitle={t('account.deleteAccountHint')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
