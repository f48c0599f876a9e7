import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onChange` when the app becomes active, inactive (iOS: a call or a system dialog) or goes to the background. */
export function useAppStateChange(onChange: (status: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => handleChange(status));
    return () => subscription.remove();
  }, []);
}
