import { useEffect } from 'react';

import { useServices } from './use-services';

export function useScreenAwake(isEnabled = true): void {
  const { system } = useServices();
  useEffect(() => (isEnabled ? system.keepScreenAwake() : undefined), [system, isEnabled]);
}
