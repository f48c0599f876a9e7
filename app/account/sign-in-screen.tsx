import { useEffect } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/ui';
import { useAccount } from '@/hooks/use-session';

import { AuthFlow } from './auth-flow';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const isSignedIn = useAccount() !== null;
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);
  // The flow intercepts going back, so it has to unmount first.
  return isSignedIn ? (
    <Screen>{null}</Screen>
  ) : (
    <AuthFlow initialStep={route.params?.isNewAccount ? 'signUp' : 'signIn'} />
  );
}
