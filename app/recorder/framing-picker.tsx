import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { OptionTile } from '@/components/option-tile';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';
import { FIGURE_PATH, getFigureViewBox } from '@/lib/framing-figure';
import { FRAMINGS, type Framing } from '@/shared/framing';

/** Offers each framing as a picture of the figure cropped to it. */
export function FramingPicker({ value, onChange }: { value: Framing; onChange(framing: Framing): void }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('recorder.options.framing')} className="flex-row gap-2">
      {FRAMINGS.map((framing) => {
        const isSelected = framing === value;
        return (
          <OptionTile
            key={framing}
            label={t(`common.framing.${framing}`)}
            isSelected={isSelected}
            className={isSelected ? 'h-20 bg-accent/15' : 'h-20 bg-surfaceMuted'}
            onPress={() => onChange(framing)}
          >
            <Svg aria-hidden width="100%" height="100%" viewBox={getFigureViewBox(framing)}>
              <Path d={FIGURE_PATH} fill={isSelected ? colors.accent : colors.textMuted} />
            </Svg>
          </OptionTile>
        );
      })}
    </View>
  );
}
