import { View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';
import type { TextRange } from '@/lib/brief/types';
import { expandToLine, getExcerptRange, splitIntoSegments } from '@/lib/review/excerpt';

const EXCERPT_LENGTH = 220;

interface SourceCardProps {
  text: string;
  sourceRanges: TextRange[];
  selectedRanges: TextRange[];
  timeZoneNote: string | null;
  onEdit(): void;
}

/** Shows the brief around the selected suggestion, with that line highlighted and the other sources underlined. */
export function SourceCard({ text, sourceRanges, selectedRanges, timeZoneNote, onEdit }: SourceCardProps) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const selected = selectedRanges.map((range) => expandToLine(text, range));
  const excerpt = getExcerptRange(text, selected[0] ?? { start: 0, end: 0 }, EXCERPT_LENGTH);
  const segments = splitIntoSegments(text, excerpt, { sources: sourceRanges, selected });
  return (
    <Card className="gap-0 pt-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="secondary" weight="semibold" color="textMuted" className="shrink py-2">
          {t('brief.review.source')}
        </Text>
        <Button
          label={t('brief.review.editText')}
          variant="plain"
          size="small"
          className="shrink px-0"
          onPress={onEdit}
        />
      </View>
      <Text className="leading-6">
        {excerpt.start > 0 && '… '}
        {segments.map(({ text: segmentText, emphasis }, index) => (
          <Text
            key={index}
            weight={emphasis === 'selected' ? 'semibold' : 'regular'}
            className={emphasis === 'selected' ? 'rounded bg-accent/35 leading-6' : 'leading-6'}
            style={emphasis === 'source' && { textDecorationLine: 'underline', textDecorationColor: colors.accent }}
          >
            {segmentText.replace(/\n\s*\n/g, '\n')}
          </Text>
        ))}
        {excerpt.end < text.length && ' …'}
      </Text>
      {timeZoneNote && (
        <View className="flex-row items-center gap-2 pt-3">
          <Icon name="globe-outline" size={16} color="textMuted" />
          <Text variant="secondary" color="textMuted" className="shrink">
            {timeZoneNote}
          </Text>
        </View>
      )}
    </Card>
  );
}

/** Quotes one line of the brief above a field's editor. */
export function SourceQuote({ line }: { line: string }) {
  const { t } = useI18n();
  return (
    <View className="gap-0.5 rounded-card bg-accent/15 px-3.5 py-3">
      <Text variant="secondary" weight="semibold" color="accentText">
        {t('brief.review.source')}
      </Text>
      <Text numberOfLines={5}>{line}</Text>
    </View>
  );
}
