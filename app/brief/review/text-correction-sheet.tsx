import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Sheet, Text, TextField } from '@/components/ui';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useI18n } from '@/hooks/use-i18n';
import { findPartIndex, splitIntoParts } from '@/lib/review/text-parts';
import { BRIEF_LIMITS } from '@/shared/input-limits';

/** A native text field lays out all of its text on each keystroke, so a long brief is edited one part at a time. */
const MAX_PART_LENGTH = 4000;

interface TextCorrectionSheetProps {
  text: string;
  /** The sheet opens at the part that holds this character. */
  initialOffset: number;
  isSaving: boolean;
  onSave(text: string): void;
  onClose(): void;
}

export function TextCorrectionSheet({ text, initialOffset, isSaving, onSave, onClose }: TextCorrectionSheetProps) {
  const { t } = useI18n();
  const [initialParts] = useState(() => splitIntoParts(text, MAX_PART_LENGTH));
  const [parts, setParts] = useState(initialParts);
  const [partIndex, setPartIndex] = useState(() => findPartIndex(parts, initialOffset));
  const [error, setError] = useState<string>();
  const isChanged = parts !== initialParts;

  function handleSave() {
    const correctedText = parts.join('');
    const max = BRIEF_LIMITS.maxCharacterCount;
    if (correctedText.trim() === '') setError(t('brief.error.emptyText'));
    else if (correctedText.length > max) setError(t('brief.error.tooLong', { max }));
    else onSave(correctedText);
  }

  async function handleClose() {
    if (!isChanged || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet title={t('brief.review.editText')} isDismissible={!isChanged} onClose={handleClose}>
      <TextField
        key={partIndex}
        label={t('brief.tab.originalText')}
        isLabelHidden
        multiline
        autoCorrect={false}
        defaultValue={parts[partIndex]}
        error={error}
        className="h-64"
        onChangeText={(part) => setParts(parts.map((other, index) => (index === partIndex ? part : other)))}
      />
      {parts.length > 1 && (
        <View className="flex-row items-center justify-between gap-2">
          <IconButton
            icon="chevron-back"
            variant="secondary"
            label={t('brief.review.part', { part: Math.max(partIndex, 1), total: parts.length })}
            disabled={partIndex === 0}
            onPress={() => setPartIndex(partIndex - 1)}
          />
          <Text color="textMuted" isTabular maxFontSizeMultiplier={1.5} className="shrink text-center">
            {t('brief.review.part', { part: partIndex + 1, total: parts.length })}
          </Text>
          <IconButton
            icon="chevron-forward"
            variant="secondary"
            label={t('brief.review.part', { part: Math.min(partIndex + 2, parts.length), total: parts.length })}
            disabled={partIndex === parts.length - 1}
            onPress={() => setPartIndex(partIndex + 1)}
          />
        </View>
      )}
      <Button label={t('common.action.done')} isLoading={isSaving} onPress={handleSave} />
    </Sheet>
  );
}
