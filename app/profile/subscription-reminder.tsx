import { Notice } from '@/components/ui';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';

export function SubscriptionReminder() {
  const { t } = useI18n();
  const { billing } = useServices();
  const reportError = useErrorReporter();
  return (
    <Notice
      tone="warning"
      icon="card-outline"
      message={t('profile.deletion.reminder')}
      action={{ label: t('account.subscription.manage'), onPress: () => billing.openManagement().catch(reportError) }}
    />
  );
}
