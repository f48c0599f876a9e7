import { useState } from 'react';

import { RadioRow, RowGroup, Sheet, TextInputSheet } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { CUSTOM_MEGABYTES, parseCustomSize } from '@/lib/export-job/custom-size';
import { getTargetSizeBytes, type SizeTarget } from '@/lib/export-job/export-options';

import type { FormSheetProps } from './use-export-form';

export function FitSheet({ form: { setup, options, changeOptions }, onClose }: FormSheetProps) {
  const { t, formatSize } = useI18n();
  const [isTypingSize, setIsTypingSize] = useState(false);
  const { sizeTarget } = options;

  function selectTarget(target: SizeTarget) {
    changeOptions({ sizeTarget: target });
    onClose();
  }

  function submitSize(text: string) {
    const maxSizeBytes = parseCustomSize(text);
    if (maxSizeBytes) selectTarget({ kind: 'custom', maxSizeBytes });
  }

  if (isTypingSize) {
    return (
      <TextInputSheet
        title={t('exporting.fit.custom')}
        label={t('exporting.fit.customLabel')}
        keyboardType="decimal-pad"
        validate={(text) => (parseCustomSize(text) ? undefined : t('exporting.fit.customInvalid', CUSTOM_MEGABYTES))}
        onSubmit={submitSize}
        onClose={onClose}
      />
    );
  }

  const renderPreset = (kind: 'brief' | 'room' | 'best') => {
    const maxSizeBytes = getTargetSizeBytes({ kind }, setup.requirements);
    return (
      <RadioRow
        title={t(`exporting.fit.${kind}`)}
        subtitle={maxSizeBytes === null ? undefined : formatSize(maxSizeBytes)}
        icon={
          ({ brief: 'document-text-outline', room: 'lock-closed-outline', best: 'sparkles-outline' } as const)[kind]
        }
        isSelected={sizeTarget.kind === kind}
        onPress={() => selectTarget({ kind })}
      />
    );
  };

  return (
    <Sheet title={t('exporting.fit.title')} onClose={onClose}>
      <RowGroup>
        {setup.requirements.maxFileMB !== null && renderPreset('brief')}
        {renderPreset('room')}
        <RadioRow
          title={t('exporting.fit.custom')}
          subtitle={sizeTarget.kind === 'custom' ? formatSize(sizeTarget.maxSizeBytes) : undefined}
          icon="options-outline"
          isSelected={sizeTarget.kind === 'custom'}
          onPress={() => setIsTypingSize(true)}
        />
        {renderPreset('best')}
      </RowGroup>
    </Sheet>
  );
}
