import type { Framing } from '@/shared/framing';
import { ASPECT_RATIOS, type Ratio } from '@/shared/ratio';

export type Orientation = 'portrait' | 'landscape';

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Positions in fractions of the camera's picture. */
export interface Guide {
  /** The part of the picture that the ratio keeps. */
  crop: Rectangle;
  subject: Rectangle;
  eyeLineY: number;
}

/** `top`, `height` and `eyeLineY` are fractions of the picture's height; `aspectRatio` is the subject's shape. */
type Shape = Record<'top' | 'height' | 'aspectRatio' | 'eyeLineY', number>;

const LANDSCAPE_SHAPES: Record<Framing, Shape> = {
  closeUp: { top: 0.03, height: 0.94, aspectRatio: 0.8, eyeLineY: 0.42 },
  mediumCloseUp: { top: 0.07, height: 0.86, aspectRatio: 0.75, eyeLineY: 0.36 },
  medium: { top: 0.06, height: 0.9, aspectRatio: 0.6, eyeLineY: 0.24 },
  threeQuarter: { top: 0.05, height: 0.92, aspectRatio: 0.45, eyeLineY: 0.17 },
  fullBody: { top: 0.05, height: 0.9, aspectRatio: 0.36, eyeLineY: 0.13 },
};

/** Each lies inside the 4:5 crop, and clear of the controls that social apps draw over 9:16. */
const PORTRAIT_SHAPES: Record<Framing, Shape> = {
  closeUp: { top: 0.21, height: 0.5, aspectRatio: 0.78, eyeLineY: 0.43 },
  mediumCloseUp: { top: 0.25, height: 0.45, aspectRatio: 0.72, eyeLineY: 0.42 },
  medium: { top: 0.21, height: 0.5, aspectRatio: 0.6, eyeLineY: 0.32 },
  threeQuarter: { top: 0.2, height: 0.52, aspectRatio: 0.46, eyeLineY: 0.27 },
  fullBody: { top: 0.19, height: 0.54, aspectRatio: 0.36, eyeLineY: 0.238 },
};

const CAMERA_RATIOS: Record<Orientation, Ratio> = { portrait: '9:16', landscape: '16:9' };

const getRatioOrientation = (ratio: Ratio): Orientation => (ASPECT_RATIOS[ratio] > 1 ? 'landscape' : 'portrait');

/** Returns the first of `requestedRatios` that suits `orientation`. When none does, the phone should be turned. */
export function selectRatio(requestedRatios: readonly Ratio[], orientation: Orientation) {
  const ratio = requestedRatios.find((requested) => getRatioOrientation(requested) === orientation);
  return { ratio: ratio ?? CAMERA_RATIOS[orientation], shouldTurnPhone: !ratio && requestedRatios.length > 0 };
}

export function computeGuide(framing: Framing, ratio: Ratio, orientation: Orientation): Guide {
  const cameraAspectRatio = ASPECT_RATIOS[CAMERA_RATIOS[orientation]];
  const cropWidth = Math.min(1, ASPECT_RATIOS[ratio] / cameraAspectRatio);
  const cropHeight = Math.min(1, cameraAspectRatio / ASPECT_RATIOS[ratio]);
  const crop = { left: (1 - cropWidth) / 2, top: (1 - cropHeight) / 2, width: cropWidth, height: cropHeight };
  const { top, height, aspectRatio, eyeLineY } = (orientation === 'portrait' ? PORTRAIT_SHAPES : LANDSCAPE_SHAPES)[
    framing
  ];
  const width = (height * aspectRatio) / cameraAspectRatio;
  return { crop, subject: { left: (1 - width) / 2, top, width, height }, eyeLineY };
}

/** Returns where the camera's picture lies in `window`. It shows its full height, so the headroom on screen is true. */
export function computePreviewBounds(window: { width: number; height: number }, orientation: Orientation): Rectangle {
  const width = window.height * ASPECT_RATIOS[CAMERA_RATIOS[orientation]];
  return { left: (window.width - width) / 2, top: 0, width, height: window.height };
}
