import { useState } from 'react';

import { useRootNavigation } from '@/app/navigation/stack';
import { Button } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { AgeDeclarationSheet } from './age-declaration-sheet';

/** Leads to the first unmet condition in the order of `HostingChecklist`: the declaration, then the subscription. */
export function HostingStepButton({ needsDeclaration }: { needsDeclaration: boolean }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const [isDeclaring, setIsDeclaring] = useState(false);
  return (
    <>
      {needsDeclaration ? (
        <Button label={t('account.hosting.declaration')} onPress={() => setIsDeclaring(true)} />
      ) : (
        <Button label={t('account.subscription.plans')} onPress={() => navigation.navigate('Subscription')} />
      )}
      {isDeclaring && <AgeDeclarationSheet onClose={() => setIsDeclaring(false)} />}
    </>
  );
}
