import { useState } from 'react';
import { View } from 'react-native';

import { Button, SegmentedControl, Sheet } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { RATIOS, type Ratio } from '@/shared/ratio';

const RATIO_OPTIONS = RATIOS.map((ratio) => ({ value: ratio, label: ratio }));

interface RatioPickerProps {
  value: Ratio;
  onChange(ratio: Ratio): void;
}

export function RatioPicker(props: RatioPickerProps) {
  const { t } = useI18n();
  return (
    <View className="w-60 self-center">
      <SegmentedControl label={t('editor.ratio')} options={RATIO_OPTIONS} {...props} />
    </View>
  );
}

/** Replaces RatioPicker in a short window, where the preview needs that row's height. */
export function RatioButton({ value, onChange }: RatioPickerProps) {
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRatio(ratio: Ratio) {
    onChange(ratio);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        icon="chevron-expand"
        label={value}
        accessibilityLabel={`${t('editor.ratio')}: ${value}`}
        className="gap-0.5 pe-3 ps-2"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('editor.ratio')} onClose={() => setIsSheetOpen(false)}>
          <SegmentedControl label={t('editor.ratio')} options={RATIO_OPTIONS} value={value} onChange={selectRatio} />
        </Sheet>
      )}
    </>
  );
}
