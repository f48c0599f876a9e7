import { useState } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { Button, Sheet, SliderField, Text } from '@/components/ui';
import { SCREEN_MARGIN } from '@/constants/design-tokens';
import { setFocalPoint } from '@/db/presentations';
import type { PresentationPhoto } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { clamp } from '@/lib/math';

import { CroppedPhoto } from './cropped-photo';

const MIN_PHOTO_HEIGHT = 160;
const MAX_PHOTO_HEIGHT = 300;
/** The part of the window's height that the text, the sliders and Save need. */
const CONTROLS_HEIGHT = 470;
const SAMPLE_WIDTH = 96;
const SAMPLE_HEIGHTS = [56, 150];
const MARKER_RADIUS = 20;
const AXES = [
  ['focalX', 'horizontal'],
  ['focalY', 'vertical'],
] as const;

export function FocalPointSheet({ photo, onClose }: { photo: PresentationPhoto; onClose(): void }) {
  const { t, formatPercent } = useI18n();
  const [point, setPoint] = useState({ focalX: photo.focalX, focalY: photo.focalY });
  const save = useLocalMutation(({ database }) => setFocalPoint(database, photo.id, point), { onSuccess: onClose });
  const window = useWindowDimensions();
  const maxHeight = clamp(window.height - CONTROLS_HEIGHT, MIN_PHOTO_HEIGHT, MAX_PHOTO_HEIGHT);
  const sampleScale = maxHeight / MAX_PHOTO_HEIGHT;
  const maxWidth = window.width - 3 * SCREEN_MARGIN - SAMPLE_WIDTH * sampleScale;
  const scale = Math.min(maxWidth / photo.width, maxHeight / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;

  function movePoint({ nativeEvent }: GestureResponderEvent) {
    setPoint({
      focalX: clamp(nativeEvent.locationX / width, 0, 1),
      focalY: clamp(nativeEvent.locationY / height, 0, 1),
    });
  }

  return (
    <Sheet title={t('presentation.photos.focalPoint')} onClose={onClose}>
      <Text color="textMuted">{t('presentation.photos.focalHint')}</Text>
      <View aria-hidden className="flex-row items-center justify-center gap-4" style={{ direction: 'ltr' }}>
        <View
          testID="focal-point-area"
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={movePoint}
          onResponderMove={movePoint}
        >
          <View style={{ pointerEvents: 'none' }}>
            <CroppedPhoto photo={photo} width={width} height={height} className="rounded-xl" />
            <View
              className="absolute h-10 w-10 rounded-full border-[3px] border-onScrim bg-accent/40"
              style={{
                transform: [
                  { translateX: point.focalX * width - MARKER_RADIUS },
                  { translateY: point.focalY * height - MARKER_RADIUS },
                ],
              }}
            />
          </View>
        </View>
        <View className="gap-2">
          {SAMPLE_HEIGHTS.map((sampleHeight) => (
            <CroppedPhoto
              key={sampleHeight}
              photo={{ ...photo, ...point }}
              width={SAMPLE_WIDTH * sampleScale}
              height={sampleHeight * sampleScale}
              className="rounded-xl"
            />
          ))}
        </View>
      </View>
      {AXES.map(([axis, name]) => (
        <View key={axis} style={{ direction: 'ltr' }}>
          <SliderField
            label={t(`presentation.photos.${name}`)}
            value={point[axis]}
            formattedValue={formatPercent(point[axis])}
            min={0}
            max={1}
            step={0.01}
            onChange={(value) => setPoint((current) => ({ ...current, [axis]: value }))}
          />
        </View>
      ))}
      <Button label={t('common.action.save')} onPress={() => save.mutate()} />
    </Sheet>
  );
}
