import type { AccountProps } from '@/app/account';
import { ApiQueryPlaceholder } from '@/components/api-query-state';
import { Header, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';

import { useDraftStore } from './draft-store';
import { ProfileEditor } from './profile-editor';

export function HostedProfileScreen({ account: { userId } }: AccountProps) {
  const { t } = useI18n();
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

  return <ProfileEditor userId={userId} query={query} />;
}
