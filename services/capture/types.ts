import type { ComponentType, Ref } from 'react';

import type { RecordingLimits } from '@/lib/recorder/recording-limits';
import type { SmallFrame } from '@/lib/subject/frame';

export interface Camera {
  /** Returns the current picture, upright, not mirrored, reduced to COACH_LONG_SIDE. It needs the mode `picture`. */
  sampleFrame(): Promise<SmallFrame>;
  /**
   * Resolves to the video's URI after `stopRecording`, at one of `limits`, or when the system takes the camera.
   * It needs the mode `video`.
   */
  record(limits: RecordingLimits): Promise<string>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref: Ref<Camera>;
  facing: 'front' | 'back';
  /** Android cannot take pictures in `video`, and iOS holds the microphone in it. */
  mode: 'picture' | 'video';
  /** From 0 to 1, of the camera's range. */
  zoom: number;
  isFocusLocked: boolean;
  onReady(): void;
  onError(error: Error): void;
}

export type CapturePermission = 'camera' | 'microphone';

export interface Capture {
  supportsFocusLock: boolean;
  /** Returns the first permission that is missing, or null. With `shouldPrompt`, the system asks the user first. */
  findMissingPermission(options: { shouldPrompt: boolean }): Promise<CapturePermission | null>;
  /** Moves a finished recording to `path` in the file store, without needing space for a copy. */
  moveRecording(uri: string, path: string): Promise<void>;
  playCountdownTone(tone: 'tick' | 'final'): void;
}

export interface CaptureServices {
  capture: Capture;
  /** Fills its parent. The front camera's preview is mirrored; its recordings are not. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
