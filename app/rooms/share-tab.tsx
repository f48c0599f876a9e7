import { useRootNavigation } from '@/app/navigation/stack';
import { Button, LargeHeader, Notice, Screen } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useSessionState } from '@/hooks/use-session';

import { ShareIntro } from './share-intro';
import { ShareOverview } from './share-overview';

export function ShareTab() {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const { session, expiredEmail } = useSessionState();
  if (session) return <ShareOverview key={session.account.userId} />;

  const openSignIn = () => navigation.navigate('SignIn');
  const signInButton = <Button variant="secondary" size="small" label={t('account.signIn')} onPress={openSignIn} />;
  return (
    <Screen
      header={<LargeHeader title={t('common.tab.share')} trailing={!expiredEmail && signInButton} />}
      footer={
        expiredEmail ? (
          <Button label={t('account.signIn')} onPress={openSignIn} />
        ) : (
          <Button label={t('account.signUp')} onPress={() => navigation.navigate('SignIn', { isNewAccount: true })} />
        )
      }
    >
      {expiredEmail && <Notice tone="warning" icon="time-outline" message={t('account.refusal.unauthenticated')} />}
      <ShareIntro />
    </Screen>
  );
}
