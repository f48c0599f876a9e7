import { useState } from 'react';
import { View } from 'react-native';

import { FrameStepper } from '@/components/trim-timeline';
import { Badge, Button, Sheet, TextField } from '@/components/ui';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useI18n } from '@/hooks/use-i18n';
import type { SubtitleCue } from '@/lib/draft/draft';
import { MIN_EDITED_DURATION_MS, type TimeRange } from '@/lib/subtitles/cue-edits';
import { getCueWarning } from '@/lib/subtitles/cue-limits';

const TIME_STEP_MS = 100;
const MAX_TEXT_LENGTH = 300;

interface CueSheetProps {
  title: string;
  initialCue: SubtitleCue;
  bounds: TimeRange;
  onSubmit(cue: SubtitleCue): void;
  onClose(): void;
}

/** Edits the text and the times of one cue. The steppers are the alternative to dragging it. */
export function CueSheet({ title, initialCue, bounds, onSubmit, onClose }: CueSheetProps) {
  const { t } = useI18n();
  const [cue, setCue] = useState(initialCue);
  const text = cue.text.trim();
  const warning = text !== '' && getCueWarning({ ...cue, text });
  const isUnchanged =
    cue.text === initialCue.text && cue.startMs === initialCue.startMs && cue.endMs === initialCue.endMs;

  const getStepperProps = (label: string) => ({
    label,
    frameDurationMs: TIME_STEP_MS,
    stepLabels: { earlier: t('editor.cue.earlier', { label }), later: t('editor.cue.later', { label }) },
  });

  async function closeSheet() {
    if (isUnchanged || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet title={title} isDismissible={isUnchanged} onClose={closeSheet}>
      <TextField
        autoFocus
        multiline
        label={t('editor.cue.text')}
        defaultValue={initialCue.text}
        maxLength={Math.max(MAX_TEXT_LENGTH, initialCue.text.length)}
        onChangeText={(newText) => setCue({ ...cue, text: newText })}
      />
      <View className="flex-row flex-wrap gap-2" style={{ direction: 'ltr' }}>
        <FrameStepper
          {...getStepperProps(t('exporting.trim.start'))}
          valueMs={cue.startMs}
          minMs={bounds.startMs}
          maxMs={Math.max(cue.startMs, cue.endMs - MIN_EDITED_DURATION_MS)}
          onChange={(startMs) => setCue({ ...cue, startMs })}
        />
        <FrameStepper
          {...getStepperProps(t('exporting.trim.end'))}
          valueMs={cue.endMs}
          minMs={Math.min(cue.endMs, cue.startMs + MIN_EDITED_DURATION_MS)}
          maxMs={bounds.endMs}
          onChange={(endMs) => setCue({ ...cue, endMs })}
        />
      </View>
      {warning && (
        <Badge tone="warning" icon="warning" label={t(`editor.cue.warning.${warning}`)} className="self-start" />
      )}
      <Button label={t('common.action.save')} disabled={text === ''} onPress={() => onSubmit({ ...cue, text })} />
    </Sheet>
  );
}
