import type { ScreenProps } from '@/app/navigation/routes';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { SubscriptionReminder } from './subscription-reminder';

export function AccountDeletedScreen({ navigation }: ScreenProps<'AccountDeleted'>) {
  const { t } = useI18n();
  return (
    <Screen footer={<Button label={t('common.action.done')} onPress={() => navigation.goBack()} />}>
      <EmptyState
        illustration="checkmark"
        title={t('profile.deletion.doneTitle')}
        message={t('profile.deletion.doneMessage')}
      />
      <SubscriptionReminder />
    </Screen>
  );
}
