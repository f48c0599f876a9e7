import { View } from 'react-native';

import { Badge, CARD_CLASS_NAME, Icon, mergeClassNames, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { StorePlan } from '@/services/cloud/types';
import type { SubscriptionPlan } from '@/shared/hosting';

interface PlanPickerProps {
  plans: StorePlan[];
  selectedPlan: SubscriptionPlan;
  /** The plan of a running subscription. */
  currentPlan: SubscriptionPlan | null;
  onSelect(plan: SubscriptionPlan): void;
}

export function PlanPicker({ plans, selectedPlan, currentPlan, onSelect }: PlanPickerProps) {
  const { t } = useI18n();
  return (
    <View role="radiogroup" aria-label={t('account.subscription.plans')} className="flex-row flex-wrap gap-3">
      {plans.map(({ plan, formattedPrice, period }) => {
        const isSelected = plan === selectedPlan;
        const name = t(`account.subscription.plan.${plan}`);
        const periodLabel = t(`account.subscription.period.${period}`);
        const badgeLabel = plan === currentPlan ? t('account.subscription.currentPlan') : null;
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            label={[name, formattedPrice, periodLabel, badgeLabel].filter(Boolean).join(', ')}
            className={mergeClassNames(
              CARD_CLASS_NAME,
              'min-w-[136px] grow items-start border-2 p-3',
              isSelected ? 'border-accent bg-accent/10' : 'border-border',
            )}
            onPress={() => onSelect(plan)}
          >
            <View className="flex-row items-center justify-between gap-1 self-stretch pb-2">
              <Text weight="semibold" className="shrink">
                {name}
              </Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? 'accentText' : 'textMuted'}
              />
            </View>
            <Text variant="title" isTabular>
              {formattedPrice}
            </Text>
            <Text variant="secondary" color="textMuted">
              {periodLabel}
            </Text>
            {badgeLabel && <Badge label={badgeLabel} tone="success" className="mt-2" />}
          </Touchable>
        );
      })}
    </View>
  );
}

/** Repeats the price beside the purchase button: on a small screen or with large text, the picker is out of view. */
export function PlanSummary({ formattedPrice, period }: StorePlan) {
  const { t } = useI18n();
  return (
    <Text variant="secondary" weight="semibold" className="text-center">
      {`${formattedPrice} ${t(`account.subscription.period.${period}`)}`}
    </Text>
  );
}
