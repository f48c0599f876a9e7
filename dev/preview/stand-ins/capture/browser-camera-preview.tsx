import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { createBlobUri } from '@/dev/preview/stand-ins/core/browser-blobs';
import type { RecordingLimits } from '@/lib/recorder/recording-limits';
import { COACH_LONG_SIDE, getSampleSize, type SmallFrame } from '@/lib/subject/frame';
import type { CameraPreviewProps } from '@/services/capture/types';
import { SECOND_MS } from '@/shared/units';

const MIME_TYPE = 'video/mp4;codecs=avc1,opus';
const CHUNK_INTERVAL_MS = 500;
const MAX_ZOOM_SCALE = 4;

function openStream(facing: CameraPreviewProps['facing'], isLandscape: boolean): Promise<MediaStream> {
  const size = isLandscape ? { width: 1280, height: 720 } : { width: 720, aspectRatio: { exact: 9 / 16 } };
  return navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
    video: { ...size, facingMode: facing === 'front' ? 'user' : 'environment' },
  });
}

const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function sampleVideo(video: HTMLVideoElement): SmallFrame {
  const { width, height } = getSampleSize({ width: video.videoWidth, height: video.videoHeight }, COACH_LONG_SIDE);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(video, 0, 0, width, height);
  return { width, height, pixels: context.getImageData(0, 0, width, height).data };
}

function runRecorder(recorder: MediaRecorder, { maxDurationSec, maxSizeBytes }: RecordingLimits): Promise<string> {
  const startedAtMs = Date.now();
  const chunks: Blob[] = [];
  return new Promise((resolve, reject) => {
    recorder.ondataavailable = ({ data }) => {
      chunks.push(data);
      const isTooLong = Date.now() - startedAtMs >= maxDurationSec * SECOND_MS;
      if (isTooLong || new Blob(chunks).size >= maxSizeBytes) recorder.stop();
    };
    recorder.onstop = () => resolve(createBlobUri(new Blob(chunks, { type: 'video/mp4' })));
    recorder.onerror = ({ error }) => reject(error);
    recorder.start(CHUNK_INTERVAL_MS);
  });
}

/** Shows and records the computer's camera. Zoom enlarges only the preview. */
export function BrowserCameraPreview({ ref, facing, zoom, onReady, onError }: CameraPreviewProps) {
  const window = useWindowDimensions();
  const isLandscape = window.width > window.height;
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const opening = openStream(facing, isLandscape);
    opening.then((stream) => {
      if (videoRef.current) videoRef.current.srcObject = stream;
    }, handleError);
    return () => void opening.then(closeStream, () => {});
  }, [facing, isLandscape]);

  useImperativeHandle(ref, () => {
    function getVideo(): HTMLVideoElement {
      if (!videoRef.current?.videoWidth) throw new Error('The camera has no picture yet');
      return videoRef.current;
    }
    return {
      sampleFrame: async () => sampleVideo(getVideo()),
      async record(limits) {
        recorderRef.current = new MediaRecorder(getVideo().srcObject as MediaStream, { mimeType: MIME_TYPE });
        return runRecorder(recorderRef.current, limits);
      },
      stopRecording: () => recorderRef.current?.stop(),
    };
  }, []);

  const scale = MAX_ZOOM_SCALE ** zoom;
  const transform = `scale(${facing === 'front' ? -scale : scale}, ${scale})`;
  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform }}
      onPlaying={onReady}
    />
  );
}
