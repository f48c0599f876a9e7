import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { requestConfirmation } from './use-confirmation';
import { useI18n, type I18n } from './use-i18n';

export const confirmDiscard = (t: I18n['t']) =>
  requestConfirmation({
    title: t('common.discardChanges.title'),
    message: t('common.discardChanges.message'),
    confirmLabel: t('common.action.discard'),
    cancelLabel: t('common.action.keepEditing'),
    isDestructive: true,
  });

/** Asks before the screen is left, by any gesture or button, while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { t } = useI18n();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard(t)) navigation.dispatch(data.action);
  });
}
