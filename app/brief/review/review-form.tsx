import { useState } from 'react';

import { ChecklistEditor } from '@/app/brief/fields/checklist-editor';
import { formatTimeZoneNote } from '@/app/brief/fields/field-format';
import { AddFieldSheet, FieldGrid } from '@/app/brief/fields/field-grid';
import { FieldSheet } from '@/app/brief/fields/field-sheet';
import type { BriefRoutes } from '@/app/brief/routes';
import { Button, Header, Notice, Screen, Section, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { expandToLine } from '@/lib/review/excerpt';
import { DELIVERY_FIELDS, TAPE_FIELDS, type ReviewField } from '@/lib/review/review-values';

import { DestinationSection } from './destination-section';
import { ConflictCard, DeadlineChoice } from './review-notices';
import { SidesSection } from './sides-section';
import { SourceCard, SourceQuote } from './source-card';
import { TextCorrectionSheet } from './text-correction-sheet';
import type { BriefParser, ParsedText } from './use-brief-parser';
import { useConfirmReview } from './use-confirm-review';
import { useReview } from './use-review';

interface ReviewFormProps {
  params: BriefRoutes['BriefReview'];
  parser: BriefParser;
  parsedText: ParsedText;
}

export function ReviewForm({ params, parser, parsedText }: ReviewFormProps) {
  const { brief } = params;
  const [projectId, setProjectId] = useState(params.projectId);
  const i18n = useI18n();
  const { t, formatDeadline } = i18n;
  const review = useReview(parsedText, projectId);
  const { confirm, isSaving, scriptChoice } = useConfirmReview(review, brief.sourceType, projectId);
  const { text, values, sourceRanges, deadlineReadings, suggestionCount } = review;
  const [chosenKey, setChosenKey] = useState<string>();
  const [editedField, setEditedField] = useState<ReviewField | null>(null);
  const [openSheet, setOpenSheet] = useState<'addField' | 'text' | null>(null);
  const selectedKey = chosenKey ?? [...sourceRanges.keys()][0];
  const selectedRanges = (selectedKey && sourceRanges.get(selectedKey)) || [];

  function getSourceLine(key: string): string | undefined {
    const range = sourceRanges.get(key)?.[0];
    const line = range && expandToLine(text, range);
    return line && text.slice(line.start, line.end);
  }

  function editField(field: ReviewField) {
    setChosenKey(field);
    setEditedField(field);
  }

  const gridProps = { values, selectedField: selectedKey, onPress: editField };
  const sourceLine = editedField && getSourceLine(editedField);
  const [first, second] = deadlineReadings?.map(formatDeadline) ?? [];
  const footer = deadlineReadings ? (
    <DeadlineChoice readings={deadlineReadings} onChoose={(deadline) => review.editFields({ deadline })} />
  ) : (
    <Button label={t('brief.review.confirm')} disabled={parser.isParsing} isLoading={isSaving} onPress={confirm} />
  );
  return (
    <Screen header={<Header title={t('brief.review.title')} leading="close" />} footer={footer}>
      <Text variant="secondary" color="textMuted">
        {suggestionCount > 0 ? t('brief.review.found', { count: suggestionCount }) : t('brief.review.foundNone')}
      </Text>
      {brief.skippedPageCount > 0 && (
        <Notice tone="warning" message={t('brief.review.skippedPages', { count: brief.skippedPageCount })} />
      )}
      {review.conflicts.map((field) => (
        <ConflictCard key={field} review={review} field={field} />
      ))}
      <FieldGrid
        {...gridProps}
        fields={TAPE_FIELDS}
        deadlineText={first && second && t('brief.deadline.either', { first, second })}
        onAdd={() => setOpenSheet('addField')}
      />
      <SourceCard
        text={text}
        sourceRanges={[...sourceRanges.values()].flat()}
        selectedRanges={selectedRanges}
        timeZoneNote={formatTimeZoneNote(values.deadline, i18n, review.timeZoneName)}
        onEdit={() => setOpenSheet('text')}
      />
      <Section title={t('brief.checklist.title')}>
        <ChecklistEditor
          entries={values.checklist}
          getSourceLine={getSourceLine}
          onSelect={setChosenKey}
          onSave={(entry) => review.editChecklist(entry.id, entry)}
          onRemove={(entry) => review.editChecklist(entry.id, null)}
        />
      </Section>
      <Section title={t('brief.tab.delivery')}>
        <FieldGrid {...gridProps} fields={DELIVERY_FIELDS} />
      </Section>
      <SidesSection lines={review.scriptLines} {...scriptChoice} />
      {params.projectId === undefined && <DestinationSection projectId={projectId} onChange={setProjectId} />}

      {editedField && (
        <FieldSheet
          field={editedField}
          values={values}
          source={sourceLine ? <SourceQuote line={sourceLine} /> : null}
          onSave={(changes) => {
            review.editFields(changes);
            setEditedField(null);
          }}
          onClose={() => setEditedField(null)}
        />
      )}
      {openSheet === 'addField' && (
        <AddFieldSheet values={values} onChoose={editField} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'text' && (
        <TextCorrectionSheet
          text={text}
          initialOffset={selectedRanges[0]?.start ?? 0}
          isSaving={parser.isParsing}
          onSave={(correctedText) => parser.parseText(correctedText, { onSuccess: () => setOpenSheet(null) })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
