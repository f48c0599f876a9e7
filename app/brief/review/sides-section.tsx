import { ListRow, RowGroup, Section, SwitchRow } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

const MAX_LISTED_SPEAKER_COUNT = 6;

interface SidesSectionProps {
  lines: readonly { speaker: string }[];
  hasSavedScript: boolean;
  replacesScript: boolean;
  onReplacesScriptChange(replacesScript: boolean): void;
}

export function SidesSection({ lines, hasSavedScript, replacesScript, onReplacesScriptChange }: SidesSectionProps) {
  const { t, formatFacts } = useI18n();
  if (lines.length === 0) return null;
  const speakers = [...new Set(lines.map(({ speaker }) => speaker))].slice(0, MAX_LISTED_SPEAKER_COUNT);
  return (
    <Section title={t('brief.review.sides')}>
      <RowGroup>
        <ListRow
          icon="chatbubbles-outline"
          title={t('brief.review.lineCount', { count: lines.length })}
          subtitle={formatFacts(speakers)}
        />
        {hasSavedScript && (
          <SwitchRow title={t('brief.review.replaceScript')} value={replacesScript} onChange={onReplacesScriptChange} />
        )}
      </RowGroup>
    </Section>
  );
}
