import { useRef } from 'react';

interface SliderCallbacks {
  onChange?(value: number): void;
  onChangeEnd?(value: number): void;
}

/** Returns a Slider's event props. A screen reader's step has no start or end event, so it ends the change at once. */
export function useSliderEvents({ onChange, onChangeEnd }: SliderCallbacks) {
  const isSlidingRef = useRef(false);
  return {
    onSlidingStart() {
      isSlidingRef.current = true;
    },
    onValueChange(value: number) {
      onChange?.(value);
      if (!isSlidingRef.current) onChangeEnd?.(value);
    },
    onSlidingComplete(value: number) {
      isSlidingRef.current = false;
      onChangeEnd?.(value);
    },
  };
}
