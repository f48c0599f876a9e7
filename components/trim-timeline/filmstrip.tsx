import { View } from 'react-native';

import { VideoFrame } from './video-frame';

export const FILMSTRIP_HEIGHT = 52;
const FRAME_COUNT = 7;

interface FilmstripProps {
  uri: string;
  startMs: number;
  endMs: number;
}

/** Evenly spaced frames from `startMs` to `endMs`. */
export function Filmstrip({ uri, startMs, endMs }: FilmstripProps) {
  const getTimeMs = (index: number) => Math.round(startMs + ((index + 0.5) * (endMs - startMs)) / FRAME_COUNT);
  return (
    <View aria-hidden className="flex-row gap-px overflow-hidden rounded-[10px]" style={{ height: FILMSTRIP_HEIGHT }}>
      {Array.from({ length: FRAME_COUNT }, (_, index) => (
        <View key={index} className="flex-1 bg-surfaceMuted">
          <VideoFrame uri={uri} atMs={getTimeMs(index)} />
        </View>
      ))}
    </View>
  );
}
