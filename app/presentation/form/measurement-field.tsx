import { useState } from 'react';
import { View } from 'react-native';

import { Text, TextField } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { fromAmounts, parseDecimal, toAmounts, type Unit } from '@/lib/presentation/measurements';

interface MeasurementFieldProps {
  label: string;
  /** One input is shown for each. */
  units: Unit[];
  initialValue: number | null;
  onChange(value: number | null): void;
}

const parseAmount = (text: string) => (text.trim() === '' ? 0 : parseDecimal(text));

export function MeasurementField({ label, units, initialValue, onChange }: MeasurementFieldProps) {
  const { t, formatNumber } = useI18n();
  const [texts, setTexts] = useState(() =>
    initialValue ? toAmounts(initialValue, units).map(formatNumber) : units.map(() => ''),
  );

  function changeText(index: number, text: string) {
    const nextTexts = texts.map((other, otherIndex) => (otherIndex === index ? text : other));
    setTexts(nextTexts);
    const amounts = nextTexts.map(parseAmount);
    if (amounts.every((amount) => amount !== null)) onChange(fromAmounts(amounts, units) || null);
  }

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="secondary" weight="semibold" color="textMuted" className="self-start">
        {label}
      </Text>
      <View className="flex-row gap-3">
        {units.map((unit, index) => {
          const unitName = t(`presentation.unit.${unit}`);
          const text = texts[index] ?? '';
          return (
            <View key={unit} className="flex-1">
              <TextField
                isLabelHidden
                label={`${label} (${unitName})`}
                inputMode="decimal"
                maxLength={5}
                value={text}
                error={parseAmount(text) === null ? t('presentation.invalidNumber') : undefined}
                trailing={
                  <Text aria-hidden color="textMuted">
                    {unitName}
                  </Text>
                }
                onChangeText={(nextText) => changeText(index, nextText)}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}
