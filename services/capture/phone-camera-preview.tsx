import { CameraView, type PictureRef } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode as decodeJpeg } from 'jpeg-js';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { COACH_LONG_SIDE, getSampleSize, type SmallFrame } from '@/lib/subject/frame';

import type { CameraPreviewProps } from './types';

/** The smallest size on both platforms that has the video's 16:9 field of view. */
const PICTURE_SIZE = '1280x720';
const VIDEO_BITRATE = 8_000_000;
/** Android reads `maxFileSize` as a 32-bit integer. */
const MAX_FILE_SIZE_BYTES = 2 ** 31 - 1;

/** Android multiplies `zoom` by the camera's maximum, often 8 or 10, and ignores a product below 1. */
const ANDROID_ZOOM_OFFSET = 0.1;

const toSystemZoom = (zoom: number) => (Platform.OS === 'android' && zoom > 0 ? zoom + ANDROID_ZOOM_OFFSET : zoom);

/** The manipulator offers no raw pixels, so the reduced picture passes through a small JPEG file. */
async function reducePicture(picture: PictureRef): Promise<SmallFrame> {
  const context = ImageManipulator.manipulate(picture);
  try {
    const size = getSampleSize(picture, COACH_LONG_SIDE);
    // Android resizes bilinearly, which aliases in one large step.
    for (const scale of [8, 4, 2, 1]) context.resize({ width: size.width * scale, height: size.height * scale });
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 }).finally(() => image.release());
    const file = new File(uri);
    const bytes = await file.bytes().finally(() => file.delete());
    const { width, height, data } = decodeJpeg(bytes, { useTArray: true });
    return { width, height, pixels: data };
  } finally {
    context.release();
    picture.release();
  }
}

export function PhoneCameraPreview({ ref, facing, mode, zoom, isFocusLocked, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => {
    function getView(): CameraView {
      if (!viewRef.current) throw new Error('The camera view is not mounted');
      return viewRef.current;
    }
    return {
      sampleFrame: async () =>
        reducePicture(await getView().takePictureAsync({ pictureRef: true, shutterSound: false })),
      async record({ maxDurationSec, maxSizeBytes }) {
        const video = await getView().recordAsync({
          // Not every WebView decodes HEVC, which is the default on iOS.
          codec: 'avc1',
          maxDuration: maxDurationSec,
          maxFileSize: Math.min(maxSizeBytes, MAX_FILE_SIZE_BYTES),
        });
        if (!video) throw new Error('recordAsync returned no video');
        return video.uri;
      },
      stopRecording: () => viewRef.current?.stopRecording(),
    };
  }, []);

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      mode={mode}
      // iOS otherwise keeps the microphone after a return to `picture`, and the microphone check needs it.
      mute={mode === 'picture'}
      zoom={toSystemZoom(zoom)}
      // `on` focuses once and then locks; `off` focuses continuously.
      autofocus={isFocusLocked ? 'on' : 'off'}
      pictureSize={PICTURE_SIZE}
      // Android ranks the aspect ratio, 4:3 by default, above `pictureSize`.
      ratio="16:9"
      videoQuality="1080p"
      videoBitrate={VIDEO_BITRATE}
      // Stabilisation crops the picture, so the take would be tighter than the guide showed.
      videoStabilizationMode="off"
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
