import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { EdgeShade } from './edge-shade';
import type { Shot } from './use-shot';

const ZOOM_PER_PINCH_SCALE = 0.25;

interface ViewfinderProps {
  shot: Shot;
  onZoom(change: number): void;
  onTap(): void;
  /** The camera's preview and what is drawn in its coordinates. */
  children: ReactNode;
}

/** Places the camera's picture in the window, and takes the pinch and the tap on it. */
export function Viewfinder({ shot, onZoom, onTap, children }: ViewfinderProps) {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onZoom((scaleChange - 1) * ZOOM_PER_PINCH_SCALE));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onTap());
  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <View collapsable={false} className="flex-1 overflow-hidden bg-background">
        <View style={{ position: 'absolute', overflow: 'hidden', ...shot.previewBounds }}>{children}</View>
        <EdgeShade orientation={shot.orientation} />
      </View>
    </GestureDetector>
  );
}
