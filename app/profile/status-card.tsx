import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Notice, RowGroup, SwitchRow, Text, type IconName, type Tone } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { useApiMutation } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import type { Profile } from '@/shared/api/profile';

const APPEARANCES = {
  draft: { icon: 'create-outline', tone: 'accent' },
  pending: { icon: 'time-outline', tone: 'info' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  live: { icon: 'globe-outline', tone: 'success' },
  hidden: { icon: 'eye-off-outline', tone: 'neutral' },
  reported: { icon: 'flag-outline', tone: 'warning' },
  taken_down: { icon: 'flag-outline', tone: 'danger' },
  hosting_lapsed: { icon: 'pause-outline', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getStatus(profile: Profile | null): keyof typeof APPEARANCES {
  if (!profile) return 'draft';
  if (profile.closedReason === 'unapproved') return profile.review === 'rejected' ? 'rejected' : 'pending';
  if (profile.closedReason === 'taken_down' && profile.review === 'pending') return 'pending';
  return profile.closedReason ?? 'live';
}

const hasApprovedVersion = ({ closedReason }: Profile) =>
  closedReason !== 'unapproved' && closedReason !== 'taken_down';

function ReviewNotice({ profile }: { profile: Profile }) {
  const { t } = useI18n();
  const isEdit = hasApprovedVersion(profile);
  if (profile.rejectionReason) {
    const title = t(isEdit ? 'profile.editRejected' : 'profile.moderatorReason');
    return <Notice tone="danger" icon="chatbox-outline" title={title} message={profile.rejectionReason} />;
  }
  if (!isEdit || profile.review !== 'pending') return null;
  return (
    <Notice
      tone="info"
      icon="time-outline"
      title={t('profile.editPending')}
      message={t('profile.editPendingMessage')}
    />
  );
}

function HideSwitch({ isHidden }: { isHidden: boolean }) {
  const { t } = useI18n();
  const change = useApiMutation((callApi, hidden: boolean) => callApi('setProfileHidden', { body: { hidden } }));
  return (
    <RowGroup>
      <SwitchRow
        icon="eye-off-outline"
        title={t('profile.hide')}
        subtitle={t('profile.hideHint')}
        value={change.isPending ? change.variables : isHidden}
        disabled={change.isPending}
        onChange={change.mutate}
      />
    </RowGroup>
  );
}

/** Says who can see the profile and where its review stands. `profile` is null before the first submission. */
export function StatusCard({ profile, children }: { profile: Profile | null; children: ReactNode }) {
  const { t } = useI18n();
  const status = getStatus(profile);
  const { icon, tone } = APPEARANCES[status];
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3.5">
          <View className={`h-12 w-12 items-center justify-center rounded-full ${TONES[tone].className}`}>
            <Icon name={icon} size={24} color={TONES[tone].color} />
          </View>
          <View className="flex-1 items-start gap-0.5">
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
              {t(`profile.status.${status}.title`)}
            </Text>
            <Text variant="secondary" color="textMuted">
              {t(`profile.status.${status}.message`)}
            </Text>
          </View>
        </View>
        {profile && <ReviewNotice profile={profile} />}
        {children}
      </Card>
      {profile && <HideSwitch isHidden={profile.hidden} />}
    </>
  );
}
