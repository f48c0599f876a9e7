import { useWindowDimensions, View } from 'react-native';

import { Icon, mergeClassNames, Text, Touchable } from '@/components/ui';
import { SCREEN_MARGIN } from '@/constants/design-tokens';
import { useI18n } from '@/hooks/use-i18n';
import type { Clip } from '@/lib/export-job/clips';
import { getCoverTimeMs } from '@/lib/export-job/export-job';
import { RATIOS, type Ratio } from '@/shared/ratio';

import { ClipPreview } from './clip-preview';
import type { ExportForm } from './use-export-form';

const TILES = {
  '16:9': { widthShare: 0.46, use: 'landscape' },
  '9:16': { widthShare: 0.23, use: 'reels' },
  '4:5': { widthShare: 0.31, use: 'feed' },
} as const;
const TILE_GAP = 8;
/** The border and padding on both sides of a preview. */
const TILE_FRAME_WIDTH = 8;
const MAX_ROW_WIDTH = 520;

export function RatioPicker({ form, clip }: { form: ExportForm; clip: Clip }) {
  const { options, setup, changeOptions } = form;
  const { t } = useI18n();
  const rowWidth = Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_ROW_WIDTH);
  const previewsWidth = rowWidth - 2 * TILE_GAP - RATIOS.length * TILE_FRAME_WIDTH;
  const previewsHeight = (previewsWidth * TILES['9:16'].widthShare * 16) / 9 + TILE_FRAME_WIDTH;
  const atMs = getCoverTimeMs(clip.content, options.coverAtMs);
  const toggleRatio = (toggled: Ratio) =>
    changeOptions({ ratios: RATIOS.filter((ratio) => options.ratios.includes(ratio) !== (ratio === toggled)) });

  return (
    <View className="flex-row justify-center" style={{ gap: TILE_GAP }}>
      {RATIOS.map((ratio) => {
        const isSelected = options.ratios.includes(ratio);
        const isInBrief = setup.requirements.ratios.includes(ratio);
        const use = isInBrief ? t('exporting.inBrief') : t(`exporting.ratioUse.${TILES[ratio].use}`);
        const width = previewsWidth * TILES[ratio].widthShare;
        return (
          <View key={ratio} style={{ width: width + TILE_FRAME_WIDTH }}>
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              label={`${ratio}, ${use}`}
              onPress={() => toggleRatio(ratio)}
            >
              <View className="justify-end" style={{ height: previewsHeight }}>
                <View
                  className={mergeClassNames(
                    'rounded-card border-2 p-0.5',
                    isSelected ? 'border-accent' : 'border-border',
                  )}
                >
                  <View className={mergeClassNames('overflow-hidden rounded-xl', !isSelected && 'opacity-60')}>
                    <ClipPreview
                      clip={clip}
                      ratio={ratio}
                      atMs={atMs}
                      width={width}
                      showsCaption={options.burnsInSubtitles}
                    />
                  </View>
                  <View
                    className={mergeClassNames(
                      'absolute bottom-1.5 end-1.5 h-[22px] w-[22px] items-center justify-center rounded-full',
                      isSelected ? 'bg-accent' : 'border-2 border-onScrim bg-scrim/20',
                    )}
                  >
                    {isSelected && <Icon name="checkmark" size={15} color="onAccent" />}
                  </View>
                </View>
              </View>
              <Text weight="semibold" isTabular maxFontSizeMultiplier={1.5} className="pt-1.5 text-center">
                {ratio}
              </Text>
              <Text
                variant="secondary"
                color={isInBrief ? 'accentText' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {use}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
