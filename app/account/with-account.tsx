import type { ComponentType } from 'react';

import { useAccount } from '@/hooks/use-session';
import type { Account } from '@/shared/api/account';

import { AuthFlow } from './auth-flow';

export interface AccountProps {
  account: Account;
}

/**
 * Returns a screen that shows sign-in in place of `Content` while there is no session, also when one expires.
 * `Content` then mounts anew, so it keeps no state of an earlier account.
 */
export function withAccount<Props extends object>(Content: ComponentType<Props & AccountProps>) {
  return function ScreenWithAccount(props: Props) {
    const account = useAccount();
    return account ? <Content key={account.userId} {...props} account={account} /> : <AuthFlow />;
  };
}
