import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Database } from '@/db/database';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useLocalRefresh } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';

/**
 * Returns a function that writes each edit at once, so nothing is pending when the screen or the app closes.
 * The other screens' queries refresh only when this screen loses the focus, which keeps typing fast.
 */
export function useAutosave(): (write: (database: Database) => void | Promise<void>) => Promise<void> {
  const { database } = useServices();
  const reportError = useErrorReporter();
  const refreshQueries = useLocalRefresh();
  useFocusEffect(useCallback(() => () => void refreshQueries(), [refreshQueries]));
  return async (write) => {
    try {
      await write(database);
    } catch (error) {
      reportError(error);
    }
  };
}
