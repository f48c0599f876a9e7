import type { AccountProps } from '@/app/account';
import { ApiQueryPlaceholder } from '@/components/api-query-state';
import { Header, Notice, Screen } from '@/components/ui';
import { useApiQuery, useApiRefresh } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';

import { useDraftStore } from './draft-store';
import { ProfileEditor } from './profile-editor';
import { StatusCard } from './status-card';

export function HostedProfileScreen({ account: { userId } }: AccountProps) {
  const { t, formatError } = useI18n();
  const refreshQueries = useApiRefresh();
  const query = useApiQuery('getProfile', {});
  const hasDraft = useDraftStore((state) => state.draftsByUserId[userId] !== undefined);

  // A stored draft can be edited without the server. Unlike `error`, the count is not cleared during a retry.
  if (!query.data && !(hasDraft && query.errorUpdateCount > 0)) {
    return (
      <Screen header={<Header title={t('account.hostedProfile')} />}>
        <ApiQueryPlaceholder query={query} />
      </Screen>
    );
  }

  const retryAction = { label: t('common.action.retry'), onPress: refreshQueries };
  return (
    <ProfileEditor userId={userId} profile={query.data?.profile ?? null}>
      {query.error && <Notice tone="warning" message={formatError(query.error)} action={retryAction} />}
      {query.data && <StatusCard profile={query.data.profile} />}
    </ProfileEditor>
  );
}
