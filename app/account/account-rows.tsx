import { useRootNavigation } from '@/app/navigation/stack';
import { ListRow, RowGroup } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import { useAccount } from '@/hooks/use-session';
import { getSubscriptionState } from '@/shared/hosting';

export function SubscriptionRow() {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const account = useAccount();
  const now = useNow();
  const state = account ? getSubscriptionState(account.subscription, now) : 'none';
  return (
    <ListRow
      icon="star-outline"
      title={t('account.subscription.title')}
      subtitle={t(`account.subscription.state.${state}`)}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}

export function HostedProfileRow() {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="id-card-outline"
      title={t('account.hostedProfile')}
      subtitle={t('account.hostedProfileHint')}
      onPress={() => navigation.navigate('HostedProfile')}
    />
  );
}

/** The account and the subscription with their state, for Settings. */
export function AccountRows() {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const account = useAccount();
  return (
    <RowGroup>
      <ListRow
        icon="person-outline"
        title={t('account.title')}
        subtitle={account?.email ?? t('account.optional')}
        onPress={() => navigation.navigate('Account')}
      />
      <SubscriptionRow />
    </RowGroup>
  );
}
