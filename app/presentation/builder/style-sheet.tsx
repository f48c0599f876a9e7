import { View } from 'react-native';

import { UnitsControl } from '@/app/presentation/units-control';
import { Button, mergeClassNames, Section, SegmentedControl, Sheet, Text, Touchable } from '@/components/ui';
import { PALETTE_NAMES, PRESENTATION_PALETTES, type PaletteName } from '@/constants/presentation-palettes';
import type { PresentationChanges } from '@/db/presentations';
import type { Presentation } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { findPaletteName, getPageSize, PAPERS } from '@/lib/presentation/options';

function PaletteOption({ name, isSelected, onPress }: { name: PaletteName; isSelected: boolean; onPress(): void }) {
  const label = useI18n().t(`presentation.palette.${name}`);
  return (
    <View className="w-1/3 p-1">
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={label}
        className={mergeClassNames(
          'grow gap-1 rounded-card border-2 bg-surface py-1.5',
          isSelected ? 'border-accent' : 'border-surface',
        )}
        onPress={onPress}
      >
        <View className="mx-1.5 h-11 flex-row overflow-hidden rounded-[10px] border border-border">
          {Object.entries(PRESENTATION_PALETTES[name]).map(([role, backgroundColor]) => (
            <View key={role} className="flex-1" style={{ backgroundColor }} />
          ))}
        </View>
        <Text
          variant="secondary"
          weight={isSelected ? 'bold' : 'medium'}
          className="text-center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

interface PresentationStyleSheetProps {
  presentation: Presentation;
  onChange(changes: PresentationChanges): void;
  onClose(): void;
}

export function PresentationStyleSheet({ presentation, onChange, onClose }: PresentationStyleSheetProps) {
  const { t } = useI18n();
  const selectedName = findPaletteName(presentation.palette);
  return (
    <Sheet title={t('presentation.style.title')} onClose={onClose}>
      <Section title={t('presentation.style.palette')}>
        <View role="radiogroup" aria-label={t('presentation.style.palette')} className="-m-1 flex-row flex-wrap">
          {PALETTE_NAMES.map((name) => (
            <PaletteOption
              key={name}
              name={name}
              isSelected={name === selectedName}
              onPress={() => onChange({ palette: PRESENTATION_PALETTES[name] })}
            />
          ))}
        </View>
      </Section>
      <Section title={t('presentation.style.paper')}>
        <SegmentedControl
          label={t('presentation.style.paper')}
          options={PAPERS.map((value) => ({ value, label: getPageSize(presentation.template, value).name }))}
          value={presentation.paper}
          onChange={(paper) => onChange({ paper })}
        />
      </Section>
      <Section title={t('presentation.style.units')}>
        <UnitsControl value={presentation.units} onChange={(units) => onChange({ units })} />
      </Section>
      <Button label={t('common.action.done')} onPress={onClose} />
    </Sheet>
  );
}
