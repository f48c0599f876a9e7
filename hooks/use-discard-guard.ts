import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { requestConfirmation } from './use-confirmation';
import { useI18n } from './use-i18n';

/** Asks before the screen is left, by any gesture or button, while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { t } = useI18n();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.action.discard'),
      cancelLabel: t('common.action.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
