import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { CameraPreviewProps } from '@/services/capture/types';
import type { CoreServices } from '@/services/core/types';
import { drawScene } from '@/dev/synthetic-scene';

export function createTestCaptureServices({ files }: CoreServices) {
  let finishRecording = (_uri: string) => {};
  const camera = {
    sampleFrame: jest.fn(async () => drawScene()),
    record: jest.fn(() => new Promise<string>((resolve) => (finishRecording = resolve))),
    /** A test also calls it to end the recording as the system would. */
    stopRecording: jest.fn(() => finishRecording('file:///cache/recording.mp4')),
  };

  function CameraPreview({ ref, onReady }: CameraPreviewProps) {
    const handleReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => camera, []);
    useEffect(() => handleReady(), []);
    return null;
  }

  return {
    camera,
    CameraPreview,
    capture: {
      supportsFocusLock: true,
      findMissingPermission: jest.fn().mockResolvedValue(null),
      moveRecording: jest.fn((_uri: string, path: string) => files.writeBytes(path, new Uint8Array(1000))),
      playCountdownTone: jest.fn(),
    },
  };
}
