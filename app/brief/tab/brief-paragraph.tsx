import { View } from 'react-native';

import { FIELD_ICONS, formatFieldValue } from '@/app/brief/fields/field-format';
import { Badge, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { TextSegment } from '@/lib/review/excerpt';
import { hasValue, TAPE_FIELDS, type ReviewValues } from '@/lib/review/review-values';

interface BriefParagraphProps {
  segments: TextSegment[];
  /** The fields and checklist entries that this paragraph states. */
  sourceKeys: string[];
  values: ReviewValues;
}

/** A paragraph with its requirements highlighted, above the values that the project holds for them. */
export function BriefParagraph({ segments, sourceKeys, values }: BriefParagraphProps) {
  const i18n = useI18n();
  const fields = TAPE_FIELDS.filter((field) => sourceKeys.includes(field) && hasValue(values, field));
  return (
    <View className="gap-2.5 border-x border-border bg-surface px-4 pt-4">
      <Text selectable className="leading-6">
        {segments.map(({ text, emphasis }, index) =>
          emphasis === 'none' ? (
            text
          ) : (
            <Text key={index} weight="semibold" className="rounded bg-accent/30 leading-6">
              {text}
            </Text>
          ),
        )}
      </Text>
      {fields.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 border-s-2 border-accent ps-2.5">
          {fields.map((field) => {
            const value = formatFieldValue(field, values, i18n);
            const label = `${i18n.t(`brief.field.${field}`)}, ${value}`;
            return (
              <View key={field} accessible role="img" aria-label={label} className="max-w-full">
                <Badge icon={FIELD_ICONS[field]} label={value} />
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}
