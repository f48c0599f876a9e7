import { requestConfirmation } from '@/hooks/use-confirmation';
import type { I18n } from '@/hooks/use-i18n';

/** Asks before a sheet with typed text closes. */
export const confirmDiscard = (t: I18n['t']) =>
  requestConfirmation({
    title: t('common.discardChanges.title'),
    message: t('common.discardChanges.message'),
    confirmLabel: t('common.action.discard'),
    cancelLabel: t('common.action.keepEditing'),
    isDestructive: true,
  });
