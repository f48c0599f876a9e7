import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const MIN_REGULAR_HEIGHT = 700;

/** Classifies the window by how much text it holds, so that large text counts as a smaller window. */
export function useWindowClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isShort: height / fontScale < MIN_REGULAR_HEIGHT };
}
