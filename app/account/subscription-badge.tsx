import { Badge, type Tone } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { SubscriptionState } from '@/shared/hosting';

const STATE_TONES: Record<SubscriptionState, Tone> = {
  none: 'neutral',
  active: 'success',
  grace: 'warning',
  expired: 'danger',
};

export function SubscriptionBadge({ state }: { state: SubscriptionState }) {
  const { t } = useI18n();
  return <Badge label={t(`account.subscription.state.${state}`)} tone={STATE_TONES[state]} />;
}
