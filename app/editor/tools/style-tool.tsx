import { Image } from 'expo-image';
import { View } from 'react-native';

import { useCaptionImage } from '@/app/editor/preview/use-caption-image';
import type { Editor } from '@/app/editor/use-editor';
import { OptionTile } from '@/components/option-tile';
import { Icon, IconButton } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { CAPTION_PRESETS, type CaptionStyle } from '@/lib/draft/draft';
import { applyCaptionPosition, applyCaptionStyle } from '@/lib/editor/caption-edits';

const POSITION_STEP = 0.1;
const SIZES = [
  { name: 'small', scale: 0.8, iconSize: 15 },
  { name: 'medium', scale: 1, iconSize: 20 },
  { name: 'large', scale: 1.25, iconSize: 26 },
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
    <OptionTile label={text} isSelected={isSelected} className="h-12 bg-textMuted/25 px-1" onPress={onPress}>
      <Image accessibilityLabel="" source={image?.uri} contentFit="contain" style={{ height: 26 }} />
    </OptionTile>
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
      <View className="flex-row gap-2">
        <View role="radiogroup" aria-label={t('editor.style.size')} className="flex-1 flex-row gap-2">
          {SIZES.map((size) => (
            <OptionTile
              key={size.name}
              label={t(`editor.style.${size.name}`)}
              isSelected={size.scale === scale}
              className="h-11 items-center bg-surfaceMuted"
              onPress={() => changeStyle({ scale: size.scale })}
            >
              <Icon name="text" size={size.iconSize} />
            </OptionTile>
          ))}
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
