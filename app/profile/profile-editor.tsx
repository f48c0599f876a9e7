import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useHostingBlockers } from '@/app/account';
import { CopyLinkButton, HeaderLinkButtons } from '@/components/link-buttons';
import { Button, Deferred, Header, Notice, Screen, SegmentedControl } from '@/components/ui';
import { WorkProgress } from '@/components/work-progress';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useApiRefresh } from '@/hooks/use-api';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useI18n } from '@/hooks/use-i18n';
import { listInvalidFields } from '@/lib/profile/draft';
import type { Profile } from '@/shared/api/profile';

import { BlockerNotice } from './blocker-notice';
import { ProfileForm } from './profile-form';
import { ProfilePreview } from './profile-preview';
import { StatusCard } from './status-card';
import { useProfileDraft } from './use-profile-draft';
import { useProfileSubmission } from './use-profile-submission';

interface ProfileEditorProps {
  userId: string;
  query: UseQueryResult<{ profile: Profile | null }>;
}

export function ProfileEditor({ userId, query }: ProfileEditorProps) {
  const profile = query.data?.profile ?? null;
  const refreshQueries = useApiRefresh();
  const { t, formatError } = useI18n();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const editor = useProfileDraft(userId, profile);
  const [blocker] = useHostingBlockers();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const submission = useProfileSubmission(userId, () => setHasTriedSubmit(false));
  const publicLink = profile?.closedReason === null ? profile.link : null;
  const canSubmit = !profile || profile.review === 'rejected' || editor.hasChanges;
  const refreshMessage = query.error && !submission.error ? formatError(query.error) : undefined;
  useAnnouncement(refreshMessage);

  function submitDraft() {
    Keyboard.dismiss();
    setHasTriedSubmit(true);
    if (blocker) return;
    const [invalidField] = listInvalidFields(editor.draft);
    if (!invalidField) return submission.start(editor.draft);
    setIsPreviewing(false);
    if (invalidField === 'name') scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  async function discardChanges() {
    if (await confirmDiscard(t)) editor.discardDraft();
  }

  const header = (
    <Header title={t('account.hostedProfile')} trailing={publicLink && <HeaderLinkButtons link={publicLink} />} />
  );

  // The form is withdrawn meanwhile, because success deletes the draft along with any later edit.
  if (submission.isRunning) {
    const progress = (
      <WorkProgress title={t('profile.submitting')} {...submission.progress} onCancel={submission.cancel} />
    );
    return (
      <Screen key="submitting" header={header} footer={progress}>
        <ProfilePreview editor={editor} />
      </Screen>
    );
  }

  const submitControls = (
    <>
      {hasTriedSubmit && blocker && <BlockerNotice blocker={blocker} tone="danger" />}
      {submission.error && !blocker && <Notice tone="danger" message={formatError(submission.error)} />}
      <Button
        icon="paper-plane-outline"
        label={t('profile.submit')}
        disabled={editor.isAddingPhotos}
        onPress={submitDraft}
      />
    </>
  );
  const modes = [
    { value: false, label: t('common.action.edit') },
    { value: true, label: t('profile.preview') },
  ];
  return (
    <Screen header={header} scrollRef={scrollRef} footer={canSubmit && submitControls}>
      {refreshMessage && (
        <Notice
          tone="warning"
          message={refreshMessage}
          action={{ label: t('common.action.retry'), onPress: refreshQueries }}
        />
      )}
      {query.data && (
        <StatusCard profile={profile}>
          {publicLink && <CopyLinkButton link={publicLink} variant={canSubmit ? 'secondary' : 'primary'} />}
          {profile?.closedReason === 'hosting_lapsed' && blocker && <BlockerNotice blocker={blocker} tone="warning" />}
        </StatusCard>
      )}
      <SegmentedControl
        label={t('account.hostedProfile')}
        options={modes}
        value={isPreviewing}
        onChange={setIsPreviewing}
      />
      <Deferred>
        {isPreviewing ? (
          <ProfilePreview editor={editor} />
        ) : (
          <ProfileForm editor={editor} showsErrors={hasTriedSubmit} />
        )}
      </Deferred>
      {editor.hasChanges && (
        <Notice message={t('profile.unsent')} action={{ label: t('common.action.discard'), onPress: discardChanges }} />
      )}
    </Screen>
  );
}
