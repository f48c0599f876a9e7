import { useState } from 'react';

import { AgeDeclarationSheet } from '@/app/account';
import { useRootNavigation } from '@/app/navigation/stack';
import { Notice, type Tone } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { HostingBlocker } from '@/shared/hosting';

/** Names a hosting condition that the account fails, and leads to the screen or sheet that meets it. */
export function BlockerNotice({ blocker, tone }: { blocker: HostingBlocker; tone: Tone }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const [isDeclaring, setIsDeclaring] = useState(false);
  const actions = {
    vip_required: { label: t('account.subscription.plans'), onPress: () => navigation.navigate('Subscription') },
    declaration_required: { label: t('account.hosting.confirm'), onPress: () => setIsDeclaring(true) },
    email_unverified: { label: t('account.verify'), onPress: () => navigation.navigate('SignIn') },
    age_restricted: undefined,
  };
  return (
    <>
      <Notice
        tone={tone}
        icon="lock-closed-outline"
        message={t(`account.refusal.${blocker}`)}
        action={actions[blocker]}
      />
      {isDeclaring && <AgeDeclarationSheet onClose={() => setIsDeclaring(false)} />}
    </>
  );
}
