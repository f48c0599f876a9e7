import type { ReactNode } from 'react';

import { Header, Screen } from '@/components/ui';

/** The recorder's frame for a state without a picture. */
export function MessageScreen({ children }: { children?: ReactNode }) {
  return (
    <Screen isAlwaysDark header={<Header leading="close" title="" />}>
      {children}
    </Screen>
  );
}
