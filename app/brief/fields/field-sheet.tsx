import { useState, type ReactNode } from 'react';

import { Button, Sheet } from '@/components/ui';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useI18n } from '@/hooks/use-i18n';
import { EMPTY_VALUES, hasValue, pickField, type ReviewField } from '@/lib/review/review-values';

import { FramingEditor, RatioEditor, RequiredFilesEditor, SubtitlesEditor } from './choice-editors';
import { DeadlineEditor } from './deadline-editor';
import type { EditorProps } from './editor-props';
import { DurationEditor, SizeEditor, TextEditor } from './typed-editors';

function FieldEditor({ field, ...props }: EditorProps & { field: ReviewField }) {
  switch (field) {
    case 'deadline':
      return <DeadlineEditor {...props} />;
    case 'framing':
      return <FramingEditor {...props} />;
    case 'ratios':
      return <RatioEditor {...props} />;
    case 'subtitlesRequired':
      return <SubtitlesEditor {...props} />;
    case 'requiredFiles':
      return <RequiredFilesEditor {...props} />;
    case 'maxFileMB':
      return <SizeEditor {...props} />;
    case 'maxDurationSec':
    case 'minDurationSec':
      return <DurationEditor field={field} {...props} />;
    default:
      return <TextEditor field={field} {...props} />;
  }
}

interface FieldSheetProps extends Omit<EditorProps, 'onInput'> {
  field: ReviewField;
  /** The line of the brief that the value came from. */
  source?: ReactNode;
  onClose(): void;
}

/** Edits or removes one field. The caller closes the sheet once the change is applied. */
export function FieldSheet({ field, values, source, onSave, onClose }: FieldSheetProps) {
  const { t } = useI18n();
  const [hasInput, setHasInput] = useState(false);
  const isRemovable = field !== 'title' && hasValue(values, field);

  async function handleClose() {
    if (!hasInput || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet title={t(`brief.field.${field}`)} isDismissible={!hasInput} onClose={handleClose}>
      {source}
      <FieldEditor field={field} values={values} onSave={onSave} onInput={() => setHasInput(true)} />
      {isRemovable && (
        <Button
          label={t('common.action.remove')}
          variant="danger"
          onPress={() => onSave(pickField(EMPTY_VALUES, field))}
        />
      )}
    </Sheet>
  );
}
