import { View } from 'react-native';

import { Icon, Text, ThemeScope } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { QUOTA_BYTES } from '@/shared/cloud-limits';
import type { SubscriptionState } from '@/shared/hosting';

import { SubscriptionBadge } from './subscription-badge';

const BENEFITS = [
  { name: 'rooms', icon: 'lock-closed-outline' },
  { name: 'storage', icon: 'cloud-upload-outline' },
  { name: 'notes', icon: 'chatbubble-ellipses-outline' },
  { name: 'profile', icon: 'id-card-outline' },
] as const;

/** The subscription's state and what VIP includes. */
export function SubscriptionCard({ state, expiresAt }: { state: SubscriptionState; expiresAt: string | null }) {
  const { t, formatDate, formatSize } = useI18n();
  const date = expiresAt ? formatDate(new Date(expiresAt)) : '';
  return (
    <ThemeScope colorScheme="dark">
      <View className="gap-4 rounded-sheet border border-border bg-featured p-5">
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <View className="shrink flex-row items-center gap-2">
              <Icon name="star" color="accent" />
              <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} className="shrink">
                {t('account.subscription.name')}
              </Text>
            </View>
            {state !== 'none' && <SubscriptionBadge state={state} />}
          </View>
          <Text color="textMuted" className="self-start">
            {t(`account.subscription.summary.${state}`, { date })}
          </Text>
        </View>
        <View className="gap-2.5 border-t border-border pt-4">
          {BENEFITS.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-3">
              <Icon name={icon} color="accent" />
              <Text weight="medium" className="shrink">
                {t(`account.subscription.benefit.${name}`, { size: formatSize(QUOTA_BYTES) })}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ThemeScope>
  );
}
