import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/use-services';

interface VideoFrameProps {
  uri: string;
  atMs: number;
  /** Shown until the first frame arrives, and if none can be read. */
  placeholderUri?: string;
}

/** A small picture of the video at `atMs` that fills its parent. The former frame stays while the next one loads. */
export function VideoFrame({ uri, atMs, placeholderUri }: VideoFrameProps) {
  const { thumbnails } = useServices();
  const { data: frameUri } = useQuery({
    queryKey: ['videoFrame', uri, atMs],
    queryFn: () => thumbnails.create(uri, atMs),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return (
    <Image
      accessibilityLabel=""
      source={frameUri ?? placeholderUri}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
