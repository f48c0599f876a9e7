import { View } from 'react-native';

import { formatFieldValue } from '@/app/brief/fields/field-format';
import { Button, Card, Icon, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import type { Deadline } from '@/lib/requirements/requirements';
import type { ReviewField } from '@/lib/review/review-values';

import type { Review } from './use-review';

/** Offers a value in which a new text differs from the saved project. The saved one stays unless the user accepts. */
export function ConflictCard({ review, field }: { review: Review; field: ReviewField }) {
  const i18n = useI18n();
  const { t } = i18n;
  const saved = formatFieldValue(field, review.saved, i18n);
  const suggested = formatFieldValue(field, review.suggested, i18n);
  return (
    <Card className="gap-2 border-warning p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon name="alert-circle" size={18} color="warning" />
        <Text role="heading" variant="secondary" weight="semibold" color="warning" className="shrink">
          {t(`brief.field.${field}`)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('brief.review.conflict', { saved, suggested })}
        className="flex-row flex-wrap items-center gap-x-2"
      >
        <Text color="textMuted" className="max-w-full">
          {saved}
        </Text>
        <View className="max-w-full flex-row items-center gap-2">
          <Icon name="arrow-forward" size={16} color="textMuted" />
          <Text variant="headline" className="shrink">
            {suggested}
          </Text>
        </View>
      </View>
      <Button
        label={t('brief.review.useNew')}
        variant="accent"
        size="small"
        onPress={() => review.acceptSuggestion(field)}
      />
    </Card>
  );
}

interface DeadlineChoiceProps {
  readings: readonly Deadline[];
  onChoose(deadline: Deadline): void;
}

export function DeadlineChoice({ readings, onChoose }: DeadlineChoiceProps) {
  const { t, formatDeadline } = useI18n();
  const question = t('brief.deadline.ambiguous');
  useAnnouncement(question);
  return (
    <View className="gap-2">
      <Text role="alert" variant="secondary" weight="semibold" color="warning" maxFontSizeMultiplier={1.5}>
        {question}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {readings.map((deadline) => (
          <Button
            key={deadline.date}
            label={formatDeadline(deadline)}
            variant="accent"
            size="small"
            className="max-w-full grow"
            onPress={() => onChoose(deadline)}
          />
        ))}
      </View>
    </View>
  );
}
