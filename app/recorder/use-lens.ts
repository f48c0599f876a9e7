import { useState } from 'react';

import { clamp } from '@/lib/math';

import { updateRecorderSettings, useRecorderSettings } from './use-recorder-settings';

/** The upper half of a camera's range is digital zoom too coarse for a take. */
const MAX_ZOOM = 0.5;

/** Holds the camera's direction, zoom and focus lock. */
export function useLens() {
  const facing = useRecorderSettings((settings) => settings.facing);
  const [zoom, setZoom] = useState(0);
  const [isFocusLocked, setIsFocusLocked] = useState(false);
  return {
    facing,
    zoom,
    isFocusLocked,
    canZoomIn: zoom < MAX_ZOOM,
    canZoomOut: zoom > 0,
    changeZoom: (change: number) => setZoom((current) => clamp(current + change, 0, MAX_ZOOM)),
    toggleFocusLock: () => setIsFocusLocked(!isFocusLocked),
    switchCamera() {
      updateRecorderSettings({ facing: facing === 'front' ? 'back' : 'front' });
      setZoom(0);
      setIsFocusLocked(false);
    },
  };
}

export type Lens = ReturnType<typeof useLens>;
