import { Gesture } from 'react-native-gesture-handler';

/** A drag must be this far sideways to start, so a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 4;
const SCROLL_THRESHOLD = 16;

export const createHorizontalPan = () =>
  Gesture.Pan().activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD]);

/** Returns a gesture that calls the worklet `onMove` with the finger's x, for a tap or a drag, then the worklet `onEnd`. */
export function createScrubGesture(onMove: (x: number) => void, onEnd?: () => void) {
  const pan = createHorizontalPan()
    .onUpdate(({ x }) => {
      'worklet';
      onMove(x);
    })
    .onEnd(() => {
      'worklet';
      onEnd?.();
    });
  const tap = Gesture.Tap().onEnd(({ x }, isSuccessful) => {
    'worklet';
    if (!isSuccessful) return;
    onMove(x);
    onEnd?.();
  });
  return Gesture.Race(pan, tap);
}
