import { useState } from 'react';

import { useRootNavigation } from '@/app/navigation/stack';
import { Icon, ListRow, RowGroup } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import { useAccount } from '@/hooks/use-session';
import { getHostingBlockers, type HostingBlocker } from '@/shared/hosting';

import { AgeDeclarationSheet } from './age-declaration-sheet';

const SIGNED_OUT_BLOCKERS: HostingBlocker[] = ['email_unverified', 'vip_required', 'declaration_required'];

/** Returns the hosting conditions that the user fails, which is none for a user who may host. */
export function useHostingBlockers(): HostingBlocker[] {
  const account = useAccount();
  const now = useNow();
  return account ? getHostingBlockers(account, now) : SIGNED_OUT_BLOCKERS;
}

interface ConditionRowProps {
  title: string;
  hint: string;
  isMet: boolean;
  onPress?(): void;
}

function ConditionRow({ title, hint, isMet, onPress }: ConditionRowProps) {
  const { t } = useI18n();
  return (
    <ListRow
      title={title}
      subtitle={isMet ? t('account.hosting.met') : hint}
      leading={
        <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={isMet ? 'success' : 'textMuted'} />
      }
      onPress={isMet ? undefined : onPress}
    />
  );
}

/** The three hosting conditions. Each one that is missing leads to the screen or sheet that meets it. */
export function HostingChecklist() {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const isSignedIn = useAccount() !== null;
  const blockers = useHostingBlockers();
  const [isDeclaring, setIsDeclaring] = useState(false);
  const isAgeRestricted = blockers.includes('age_restricted');
  const openSignUp = () => navigation.navigate('SignIn', { isNewAccount: true });
  return (
    <>
      <RowGroup>
        {/* The server starts a session only for a verified email. */}
        <ConditionRow
          title={t('account.hosting.email')}
          hint={t('account.signUp')}
          isMet={!blockers.includes('email_unverified')}
          onPress={openSignUp}
        />
        <ConditionRow
          title={t('account.hosting.adult')}
          hint={t(isAgeRestricted ? 'account.refusal.age_restricted' : 'account.hosting.adultHint')}
          isMet={!isAgeRestricted && !blockers.includes('declaration_required')}
          onPress={isSignedIn ? () => setIsDeclaring(true) : openSignUp}
        />
        {/* It comes last, so that nobody pays before learning that an age signal rules hosting out. */}
        <ConditionRow
          title={t('account.hosting.vip')}
          hint={t('account.hosting.vipHint')}
          isMet={!blockers.includes('vip_required')}
          onPress={() => navigation.navigate('Subscription')}
        />
      </RowGroup>
      {isDeclaring && isSignedIn && <AgeDeclarationSheet onClose={() => setIsDeclaring(false)} />}
    </>
  );
}
