import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Editor } from '@/app/editor/use-editor';
import type { Crop } from '@/lib/draft/draft';
import { applyCrop, moveCrop, type CropMovement } from '@/lib/editor/crop-edits';
import { getCropRect, getPictureRect, type Size } from '@/lib/export/crop';

/** Returns the pan and pinch gesture, and the style that moves the picture until the new crop is in the draft. */
export function useCropGesture(
  { content, ratio, source, playheadMs, applyEdit }: Editor,
  frame: Size,
  isEnabled: boolean,
) {
  const crop = content.crop[ratio];
  const draggedCrop = useSharedValue<Crop | null>(null);
  const activeGestureCount = useSharedValue(0);
  useEffect(() => draggedCrop.set(null), [draggedCrop, crop]);

  const commitCrop = (newCrop: Crop) => applyEdit((current) => applyCrop(current, ratio, newCrop));
  function movePicture(movement: CropMovement) {
    'worklet';
    draggedCrop.set(moveCrop(draggedCrop.get() ?? crop, { source, ratio, atMs: playheadMs.get() }, movement));
  }
  function startGesture() {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  }
  /** A pan and a pinch that overlap make one edit. */
  function endGesture() {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const newCrop = draggedCrop.get();
    if (newCrop && activeGestureCount.get() === 0) scheduleOnRN(commitCrop, newCrop);
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(2)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      movePicture({ deltaX: changeX / frame.width, deltaY: changeY / frame.height });
    })
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onStart(startGesture)
    .onChange(({ scaleChange }) => {
      'worklet';
      movePicture({ scale: scaleChange });
    })
    .onEnd(endGesture);

  const pictureStyle = useAnimatedStyle(() => {
    const from = getPictureRect(getCropRect(crop, source, ratio, playheadMs.get()), frame);
    const to = getPictureRect(getCropRect(draggedCrop.get() ?? crop, source, ratio, playheadMs.get()), frame);
    return {
      transform: [
        { translateX: to.x + to.width / 2 - (from.x + from.width / 2) },
        { translateY: to.y + to.height / 2 - (from.y + from.height / 2) },
        { scale: to.width / from.width },
      ],
    };
  });

  return { gesture: Gesture.Simultaneous(pan, pinch), pictureStyle };
}
