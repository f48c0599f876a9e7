import { withAccount } from '@/app/account';
import { Stack } from '@/app/navigation/stack';

import { AccountDeletedScreen } from './account-deleted-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { HostedProfileScreen } from './hosted-profile-screen';

export const profileScreens = (
  <>
    <Stack.Screen name="HostedProfile" component={withAccount(HostedProfileScreen)} />
    <Stack.Screen name="DeleteAccount" component={withAccount(DeleteAccountScreen)} />
    <Stack.Screen name="AccountDeleted" component={AccountDeletedScreen} />
  </>
);
