import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button, Header, Icon, ListRow, Notice, RowGroup, Screen, Section, Skeleton, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import { useAccount } from '@/hooks/use-session';
import { getSubscriptionState, type SubscriptionPlan } from '@/shared/hosting';

import { PlanPicker, PlanSummary } from './plan-picker';
import { SubscriptionCard } from './subscription-card';
import { useBilling } from './use-billing';

const PURCHASE_LABELS = { none: 'subscribe', active: 'changePlan', grace: 'changePlan', expired: 'renew' } as const;

/** Shows the plans without an account too, and asks for one before a purchase. */
export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const { t, formatError } = useI18n();
  const account = useAccount();
  const now = useNow();
  const { plans, storeError, retryStore, purchase, restore, management } = useBilling();
  const [chosenPlan, setChosenPlan] = useState<SubscriptionPlan>();

  const subscription = account?.subscription;
  const state = subscription ? getSubscriptionState(subscription, now) : 'none';
  const isRunning = state === 'active' || state === 'grace';
  const currentPlan = isRunning ? (subscription?.plan ?? null) : null;
  const selectedPlan = chosenPlan ?? subscription?.plan ?? 'monthly';
  const openSignIn = () => navigation.navigate('SignIn');
  const storeMessage = storeError ? formatError(storeError) : undefined;
  useAnnouncement(storeMessage);

  function renderPrimaryAction() {
    if (!account) return <Button label={t('account.signIn')} onPress={openSignIn} />;
    const isPlanUnchanged = isRunning && (chosenPlan === undefined || chosenPlan === currentPlan);
    if (isPlanUnchanged && state === 'grace') {
      return <Button label={t('account.subscription.updatePayment')} onPress={() => management.mutate()} />;
    }
    if (isPlanUnchanged) return <Button label={t('common.action.done')} onPress={() => navigation.goBack()} />;
    const storePlan = plans?.find(({ plan }) => plan === selectedPlan);
    return (
      <>
        {storePlan && <PlanSummary {...storePlan} />}
        <Button
          label={t(`account.subscription.${PURCHASE_LABELS[state]}`)}
          disabled={!plans || account.ageSignal === 'minor'}
          isLoading={purchase.isPending}
          onPress={() => purchase.mutate({ plan: selectedPlan, userId: account.userId })}
        />
      </>
    );
  }

  return (
    <Screen header={<Header title={t('account.subscription.title')} />} footer={renderPrimaryAction()}>
      {storeMessage && (
        <Notice
          tone="warning"
          message={storeMessage}
          action={{ label: t('common.action.retry'), onPress: retryStore }}
        />
      )}
      {account?.ageSignal === 'minor' && <Notice tone="warning" message={t('account.refusal.age_restricted')} />}
      <SubscriptionCard state={state} expiresAt={subscription?.expiresAt ?? null} />
      {!plans && !storeError && <Skeleton className="h-36 rounded-card" />}
      {plans && (
        <Section title={t('account.subscription.plans')}>
          <PlanPicker plans={plans} selectedPlan={selectedPlan} currentPlan={currentPlan} onSelect={setChosenPlan} />
          <Text variant="secondary" color="textMuted" className="text-center">
            {t('account.subscription.terms')}
          </Text>
        </Section>
      )}
      <Notice
        tone="success"
        icon="color-wand-outline"
        title={t('account.subscription.freeTitle')}
        message={t('account.subscription.freeMessage')}
      />
      <RowGroup>
        <ListRow
          icon="refresh-outline"
          title={t('account.subscription.restore')}
          disabled={restore.isPending}
          trailing={restore.isPending ? <ActivityIndicator aria-hidden /> : null}
          onPress={() => (account ? restore.mutate(account.userId) : openSignIn())}
        />
        <ListRow
          icon="card-outline"
          title={t('account.subscription.manage')}
          subtitle={t('account.subscription.manageHint')}
          trailing={<Icon name="open-outline" size={18} color="textMuted" />}
          onPress={() => management.mutate()}
        />
      </RowGroup>
    </Screen>
  );
}
