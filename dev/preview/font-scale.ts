import { Dimensions } from 'react-native';

/** Returns a function that sets the window's `fontScale`, which is always 1 in a browser. Call it before rendering. */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentScale = 1;
  // As the first listener, this one amends the dimensions that all the others receive.
  Dimensions.addEventListener('change', (dimensions) => (dimensions.window.fontScale = currentScale));
  return (fontScale) => {
    currentScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
