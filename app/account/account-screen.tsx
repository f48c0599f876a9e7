import type { ScreenProps } from '@/app/navigation/routes';
import { Header, ListRow, RowGroup, Screen, Section } from '@/components/ui';
import { useApiCall } from '@/hooks/use-api';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useSessionActions } from '@/hooks/use-session';

import { AccountCard } from './account-card';
import { SubscriptionRow } from './account-rows';
import { HostedProfileCard } from './hosted-profile-card';
import { HostingChecklist, useHostingBlockers } from './hosting-checklist';
import { HostingStepButton } from './hosting-step-button';
import type { AccountProps } from './with-account';

export function AccountScreen({ navigation, account }: ScreenProps<'Account'> & AccountProps) {
  const { t } = useI18n();
  const callApi = useApiCall();
  const { endSession } = useSessionActions();
  const blockers = useHostingBlockers();
  const hasNextStep = blockers.length > 0 && !blockers.includes('age_restricted');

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
    <Screen
      header={<Header title={t('account.title')} />}
      footer={hasNextStep && <HostingStepButton needsDeclaration={blockers.includes('declaration_required')} />}
    >
      <AccountCard account={account} />
      {blockers.length > 0 && (
        <Section title={t('account.hosting.title')}>
          <HostingChecklist />
        </Section>
      )}
      <HostedProfileCard />
      <RowGroup>
        <SubscriptionRow />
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
