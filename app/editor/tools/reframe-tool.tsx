import { View } from 'react-native';

import type { Editor } from '@/app/editor/use-editor';
import { IconButton, SegmentedControl, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { cropSchema, type Crop } from '@/lib/draft/draft';
import { applyCrop, changeCropMode, moveCrop } from '@/lib/editor/crop-edits';

const PAN_STEP = 0.05;
const ZOOM_STEP = 1.1;

/** The alternative to dragging and pinching the picture. */
const NUDGES = [
  { icon: 'caret-back', labelKey: 'editor.reframe.left', movement: { deltaX: -PAN_STEP } },
  { icon: 'caret-forward', labelKey: 'editor.reframe.right', movement: { deltaX: PAN_STEP } },
  { icon: 'caret-up', labelKey: 'common.action.moveUp', movement: { deltaY: -PAN_STEP } },
  { icon: 'caret-down', labelKey: 'common.action.moveDown', movement: { deltaY: PAN_STEP } },
  { icon: 'remove', labelKey: 'editor.reframe.zoomOut', movement: { scale: 1 / ZOOM_STEP } },
  { icon: 'add', labelKey: 'editor.reframe.zoomIn', movement: { scale: ZOOM_STEP } },
] as const;

export function ReframeTool({ editor }: { editor: Editor }) {
  const { t } = useI18n();
  const { ratio, source, playheadMs, applyEdit } = editor;
  const crop = editor.content.crop[ratio];
  const getContext = () => ({ source, ratio, atMs: playheadMs.get() });
  const setCrop = (newCrop: Crop) => applyEdit((content) => applyCrop(content, ratio, newCrop));

  return (
    <>
      <SegmentedControl
        label={t('editor.tool.reframe')}
        options={cropSchema.shape.mode.options.map((value) => ({ value, label: t(`editor.reframe.mode.${value}`) }))}
        value={crop.mode}
        onChange={(mode) => setCrop(changeCropMode(crop, mode, getContext()))}
      />
      {crop.mode === 'manual' ? (
        <View className="flex-row justify-between" style={{ direction: 'ltr' }}>
          {NUDGES.map(({ icon, labelKey, movement }) => (
            <IconButton
              key={icon}
              icon={icon}
              variant="secondary"
              label={t(labelKey)}
              onPress={() => setCrop(moveCrop(crop, getContext(), movement))}
            />
          ))}
        </View>
      ) : (
        <Text variant="secondary" color="textMuted" className="py-3 text-center">
          {t('editor.reframe.hint')}
        </Text>
      )}
    </>
  );
}
