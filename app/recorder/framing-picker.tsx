import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { OptionTile } from '@/components/option-tile';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';
import { FRAMINGS, type Framing } from '@/shared/framing';

import { FIGURE_HEIGHT, FIGURE_PATH, FIGURE_WIDTH } from './figure-path';

/** How much of the figure each framing shows, in the figure's units from its top. */
const VISIBLE_HEIGHTS: Record<Framing, number> = {
  closeUp: 20,
  mediumCloseUp: 29,
  medium: 47,
  threeQuarter: 74,
  fullBody: FIGURE_HEIGHT,
};

/** Offers each framing as a picture of the figure cropped to it. */
export function FramingPicker({ value, onChange }: { value: Framing; onChange(framing: Framing): void }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('recorder.options.framing')} className="flex-row gap-2">
      {FRAMINGS.map((framing) => {
        const isSelected = framing === value;
        const height = VISIBLE_HEIGHTS[framing];
        // The view box is narrower than any tile, so that its height sets the scale.
        const width = height / 2;
        return (
          <OptionTile
            key={framing}
            label={t(`common.framing.${framing}`)}
            isSelected={isSelected}
            className={isSelected ? 'h-20 bg-accent/15' : 'h-20 bg-surfaceMuted'}
            onPress={() => onChange(framing)}
          >
            <Svg aria-hidden width="100%" height="100%" viewBox={`${(FIGURE_WIDTH - width) / 2} 0 ${width} ${height}`}>
              <Path d={FIGURE_PATH} fill={isSelected ? colors.accent : colors.textMuted} />
            </Svg>
          </OptionTile>
        );
      })}
    </View>
  );
}
