import { useWindowDimensions, View } from 'react-native';

import { ActionSheet, Icon, mergeClassNames, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { hasValue, REVIEW_FIELDS, type ReviewField, type ReviewValues } from '@/lib/review/review-values';

import { FIELD_ICONS, formatFieldValue } from './field-format';

/** The points of a half-width tile that hold no text, and the width of an average character at normal text size. */
const HALF_TILE_INSET = 76;
const CHARACTER_WIDTH = 7.5;
const TILE_CLASS_NAME = 'min-h-[56px] grow flex-row items-center gap-2.5 rounded-card border px-3 py-2';

interface FieldGridProps {
  fields: readonly ReviewField[];
  values: ReviewValues;
  selectedField?: string;
  /** Replaces the deadline's text, to show both readings of an ambiguous date. */
  deadlineText?: string;
  onPress(field: ReviewField): void;
  /** Adds a tile that offers the fields without a value. */
  onAdd?(): void;
}

/** Shows each of `fields` that has a value as an editable chip. */
export function FieldGrid({ fields, values, selectedField, deadlineText, onPress, onAdd }: FieldGridProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { width, fontScale } = useWindowDimensions();
  const maxHalfWidthLength = (width / 2 - HALF_TILE_INSET) / (CHARACTER_WIDTH * fontScale);
  const getWidthClassName = (...texts: string[]) =>
    texts.some((text) => text.length > maxHalfWidthLength) ? 'basis-full' : 'basis-[45%]';
  const tiles = fields
    .filter((field) => hasValue(values, field))
    .map((field) => ({ field, text: (field === 'deadline' && deadlineText) || formatFieldValue(field, values, i18n) }));
  const canAdd = onAdd && REVIEW_FIELDS.some((field) => !hasValue(values, field));
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ field, text }) => (
        <Touchable
          key={field}
          label={`${t(`brief.field.${field}`)}, ${text}`}
          className={mergeClassNames(
            TILE_CLASS_NAME,
            getWidthClassName(t(`brief.field.${field}`), text),
            field === selectedField ? 'border-accent bg-accent/15' : 'border-border bg-surface',
          )}
          onPress={() => onPress(field)}
        >
          <Icon name={FIELD_ICONS[field]} />
          <View className="flex-1 items-start">
            <Text variant="secondary" color="textMuted" className="max-w-full">
              {t(`brief.field.${field}`)}
            </Text>
            <Text weight="semibold" numberOfLines={field === 'deadline' ? undefined : 3} className="max-w-full">
              {text}
            </Text>
          </View>
        </Touchable>
      ))}
      {canAdd && (
        <Touchable
          label={t('brief.edit.addDetail')}
          className={mergeClassNames(
            TILE_CLASS_NAME,
            'min-h-11 border-dashed border-textMuted/40',
            getWidthClassName(t('brief.edit.addDetail')),
          )}
          onPress={onAdd}
        >
          <Icon name="add" color="accentText" />
          <Text weight="semibold" color="accentText" className="shrink">
            {t('brief.edit.addDetail')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface AddFieldSheetProps {
  values: ReviewValues;
  onChoose(field: ReviewField): void;
  onClose(): void;
}

export function AddFieldSheet({ values, onChoose, onClose }: AddFieldSheetProps) {
  const { t } = useI18n();
  const actions = REVIEW_FIELDS.filter((field) => !hasValue(values, field)).map((field) => ({
    title: t(`brief.field.${field}`),
    icon: FIELD_ICONS[field],
    onPress: () => onChoose(field),
  }));
  return <ActionSheet title={t('brief.edit.addDetail')} actions={actions} onClose={onClose} />;
}
