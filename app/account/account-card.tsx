import { View } from 'react-native';

import { Badge, Text, ThemeScope } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import type { Account } from '@/shared/api/account';
import { getSubscriptionState, grantsVip } from '@/shared/hosting';

function StorageUsage() {
  const { t, formatSize } = useI18n();
  const { data: quota } = useApiQuery('getQuota', {});
  const usedPercent = quota ? 100 * (1 - quota.remainingBytes / quota.limitBytes) : 0;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="secondary" weight="semibold">
          {t('rooms.storage.title')}
        </Text>
        {quota && (
          <Text variant="secondary" color="textMuted" className="shrink">
            {t('rooms.storage.remaining', {
              remaining: formatSize(quota.remainingBytes),
              limit: formatSize(quota.limitBytes),
            })}
          </Text>
        )}
      </View>
      {/* The track of ProgressBar does not show on the featured background. */}
      <View aria-hidden className="h-2 overflow-hidden rounded-full bg-textMuted/30">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${usedPercent}%` }} />
      </View>
    </View>
  );
}

/** Who is signed in, on which plan and, for a subscriber, with how much storage. */
export function AccountCard({ account: { email, subscription } }: { account: Account }) {
  const { t } = useI18n();
  const isVip = grantsVip(getSubscriptionState(subscription, useNow()));
  return (
    <ThemeScope colorScheme="dark">
      <View className="gap-4 rounded-sheet border border-border bg-featured p-5">
        <View className="flex-row items-center justify-between gap-3">
          <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-accent">
            <Text variant="title" color="onAccent" maxFontSizeMultiplier={1}>
              {email.charAt(0).toUpperCase()}
            </Text>
          </View>
          <Badge
            tone={isVip ? 'accent' : 'info'}
            icon={isVip ? 'star' : undefined}
            label={t(isVip ? 'account.subscription.name' : 'account.subscription.state.none')}
            className="shrink"
          />
        </View>
        <Text variant="headline" selectable maxFontSizeMultiplier={1.4} className="max-w-full self-start">
          {email}
        </Text>
        {isVip && <StorageUsage />}
      </View>
    </ThemeScope>
  );
}
