import { Image } from 'expo-image';
import { View } from 'react-native';

import { useCaptionImage } from '@/app/editor/preview/use-caption-image';
import type { Editor } from '@/app/editor/use-editor';
import { IconButton, mergeClassNames, SegmentedControl, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { CAPTION_PRESETS, type CaptionStyle } from '@/lib/draft/draft';
import { applyCaptionPosition, applyCaptionStyle } from '@/lib/editor/caption-edits';

const POSITION_STEP = 0.1;
const SIZES = [
  { name: 'small', scale: 0.8 },
  { name: 'medium', scale: 1 },
  { name: 'large', scale: 1.25 },
] as const;

interface PresetTileProps {
  preset: CaptionStyle['preset'];
  isSelected: boolean;
  onPress(): void;
}

/** Shows the preset's name, drawn by the engine in that preset. */
function PresetTile({ preset, isSelected, onPress }: PresetTileProps) {
  const { t, language } = useI18n();
  const text = t(`editor.style.preset.${preset}`);
  const image = useCaptionImage({ text, lang: language, ratio: '16:9', style: { preset, scale: 1 } });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={text}
      className={mergeClassNames(
        'h-12 flex-1 justify-center rounded-xl border-2 bg-textMuted/25 px-1.5',
        isSelected ? 'border-accent' : 'border-transparent',
      )}
      onPress={onPress}
    >
      <Image accessibilityLabel="" source={image?.uri} contentFit="contain" style={{ height: 26 }} />
    </Touchable>
  );
}

export function StyleTool({ editor: { content, ratio, applyEdit } }: { editor: Editor }) {
  const { t } = useI18n();
  const { preset: selectedPreset, scale, positionY } = content.captionStyle;
  const changeStyle = (changes: Partial<CaptionStyle>) => applyEdit((current) => applyCaptionStyle(current, changes));
  const moveCaption = (step: number) =>
    applyEdit((current) => applyCaptionPosition(current, ratio, positionY[ratio] + step));

  return (
    <>
      <View role="radiogroup" aria-label={t('editor.tool.style')} className="flex-row gap-2">
        {CAPTION_PRESETS.map((preset) => (
          <PresetTile
            key={preset}
            preset={preset}
            isSelected={preset === selectedPreset}
            onPress={() => changeStyle({ preset })}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <View className="max-w-full grow">
          <SegmentedControl<number>
            label={t('editor.style.size')}
            options={SIZES.map((size) => ({ value: size.scale, label: t(`editor.style.${size.name}`) }))}
            value={scale}
            onChange={(newScale) => changeStyle({ scale: newScale })}
          />
        </View>
        <IconButton
          icon="caret-up"
          variant="secondary"
          label={t('common.action.moveUp')}
          disabled={positionY[ratio] <= 0}
          onPress={() => moveCaption(-POSITION_STEP)}
        />
        <IconButton
          icon="caret-down"
          variant="secondary"
          label={t('common.action.moveDown')}
          disabled={positionY[ratio] >= 1}
          onPress={() => moveCaption(POSITION_STEP)}
        />
      </View>
    </>
  );
}
