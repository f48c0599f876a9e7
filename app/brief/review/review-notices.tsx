import { View } from 'react-native';

import { FIELD_ICONS, formatFieldValue } from '@/app/brief/fields/field-format';
import { Button, Notice, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import type { Review } from './use-review';

/** Offers each value in which a new text differs from the saved project. The saved one stays unless the user accepts. */
export function ConflictNotices({ review }: { review: Review }) {
  const i18n = useI18n();
  const { t } = i18n;
  return review.conflicts.map((field) => (
    <Notice
      key={field}
      tone="warning"
      icon={FIELD_ICONS[field]}
      title={t(`brief.field.${field}`)}
      message={t('brief.review.conflict', {
        saved: formatFieldValue(field, review.saved, i18n),
        suggested: formatFieldValue(field, review.suggested, i18n),
      })}
      action={{ label: t('brief.review.useNew'), onPress: () => review.acceptSuggestion(field) }}
    />
  ));
}

export function DeadlineChoice({ review }: { review: Review }) {
  const { t, formatDeadline } = useI18n();
  if (!review.deadlineReadings) return null;
  return (
    <View className="gap-2">
      <Text role="alert" variant="secondary" weight="semibold" color="warning">
        {t('brief.deadline.ambiguous')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {review.deadlineReadings.map((deadline) => (
          <Button
            key={deadline.date}
            label={formatDeadline(deadline)}
            variant="accent"
            size="small"
            className="grow"
            onPress={() => review.editFields({ deadline })}
          />
        ))}
      </View>
    </View>
  );
}
