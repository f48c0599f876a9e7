import { Stack } from '@/app/navigation/stack';

import { AccountScreen } from './account-screen';
import { SignInScreen } from './sign-in-screen';
import { SubscriptionScreen } from './subscription-screen';
import { withAccount } from './with-account';

export { AccountBackgroundTasks } from './account-background-tasks';
export { AccountRows, HostedProfileRow } from './account-rows';
export { AgeDeclarationSheet, useAgeDeclaration } from './age-declaration-sheet';
export { HostingChecklist, useHostingBlockers } from './hosting-checklist';
export { HostingStepButton } from './hosting-step-button';
export { withAccount, type AccountProps } from './with-account';

export const accountScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Account" component={withAccount(AccountScreen)} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
  </>
);
