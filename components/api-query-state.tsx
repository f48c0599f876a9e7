import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { EmptyState, ErrorState, Notice, SkeletonList } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useApiRefresh } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { OfflineError } from '@/services/cloud/api-errors';

interface QueryProps {
  query: Pick<UseQueryResult, 'data' | 'error'>;
}

/** Takes the place of content that has not arrived: a skeleton while it loads, then the failure with a retry. */
export function ApiQueryPlaceholder({ query: { error } }: QueryProps) {
  const { t } = useI18n();
  const refreshQueries = useApiRefresh();
  useAnnouncement(error instanceof OfflineError ? t('common.error.offline') : undefined);
  if (!error) return <SkeletonList />;
  if (!(error instanceof OfflineError)) return <ErrorState error={error} onRetry={refreshQueries} />;
  return (
    <View role="alert" className="grow">
      <EmptyState
        illustration="cloud-offline-outline"
        title={t('common.error.offline')}
        message={t('account.error.offlineHint')}
        action={{ label: t('common.action.retry'), onPress: refreshQueries }}
      />
    </View>
  );
}

/** Says that the content on the screen could not be refreshed. It renders nothing while the content is current. */
export function ApiRefreshNotice({ query: { data, error } }: QueryProps) {
  const { t, formatError } = useI18n();
  const refreshQueries = useApiRefresh();
  const message = error && data !== undefined ? formatError(error) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Notice
      tone="warning"
      icon={error instanceof OfflineError ? 'cloud-offline-outline' : undefined}
      message={message}
      action={{ label: t('common.action.retry'), onPress: refreshQueries }}
    />
  );
}
