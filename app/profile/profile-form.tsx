import { HostingChecklist, useHostingBlockers } from '@/app/account';
import { Icon, ListRow, RowGroup, Section, TextField } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { listInvalidFields } from '@/lib/profile/draft';
import { PROFILE_LIMITS } from '@/shared/cloud-limits';

import { PhotoGrid } from './photo-grid';
import type { DraftEditor } from './use-profile-draft';

function HostingConditions() {
  const { t } = useI18n();
  if (useHostingBlockers().length > 0) {
    return (
      <Section title={t('account.hosting.title')}>
        <HostingChecklist />
      </Section>
    );
  }
  return (
    <RowGroup>
      <ListRow
        leading={<Icon name="checkmark-circle" size={24} color="success" />}
        title={t('account.hosting.declaration')}
        subtitle={t('account.hosting.declarationMessage')}
      />
    </RowGroup>
  );
}

export function ProfileForm({ editor, showsErrors }: { editor: DraftEditor; showsErrors: boolean }) {
  const { t, formatNumber } = useI18n();
  const { draft, updateDraft } = editor;
  const { maxNameLength, maxBioLength, maxSkillCount, maxSkillLength } = PROFILE_LIMITS;
  const invalidFields = listInvalidFields(draft);
  const skillsRule = t('profile.skillsRule', { maxCount: maxSkillCount, maxLength: maxSkillLength });
  return (
    <>
      <TextField
        label={t('profile.name')}
        value={draft.name}
        maxLength={maxNameLength}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        error={showsErrors && invalidFields.includes('name') ? t('profile.nameMissing') : undefined}
        onChangeText={(name) => updateDraft({ name })}
      />
      <PhotoGrid editor={editor} />
      <TextField
        multiline
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        value={draft.bio}
        maxLength={maxBioLength}
        hint={`${formatNumber(draft.bio.length)} / ${formatNumber(maxBioLength)}`}
        className="min-h-36"
        onChangeText={(bio) => updateDraft({ bio })}
      />
      <TextField
        multiline
        label={t('profile.skills')}
        placeholder={t('profile.skillsPlaceholder')}
        value={draft.skillsText}
        hint={skillsRule}
        error={invalidFields.includes('skills') ? skillsRule : undefined}
        className="min-h-[72px]"
        onChangeText={(skillsText) => updateDraft({ skillsText })}
      />
      <HostingConditions />
    </>
  );
}
