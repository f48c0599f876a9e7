import { useCallback } from 'react';

import { CancelledError, PermissionDeniedError, UserError } from '@/lib/user-error';

import { requestConfirmation } from './use-confirmation';
import { useI18n } from './use-i18n';
import { useServices } from './use-services';
import { showToast } from './use-toast';

/** Returns a function that shows an error: a denied permission as a dialog that opens settings, others as a toast. */
export function useErrorReporter(): (error: unknown) => void {
  const { t, formatError } = useI18n();
  const { system } = useServices();
  return useCallback(
    async (error: unknown) => {
      if (error instanceof CancelledError) return;
      if (!(error instanceof UserError)) console.warn(error);
      const message = formatError(error);
      if (!(error instanceof PermissionDeniedError)) return showToast({ message, tone: 'danger' });
      const confirmation = {
        title: t('common.permission.title'),
        message,
        confirmLabel: t('common.action.openSettings'),
      };
      if (await requestConfirmation(confirmation)) await system.openAppSettings();
    },
    [t, formatError, system],
  );
}
