import { VideoView, type VideoViewProps } from 'expo-video';
import { useWindowDimensions, View } from 'react-native';

import { mergeClassNames } from '@/components/ui';
import { SCREEN_MARGIN } from '@/constants/design-tokens';

interface SizedVideoViewProps extends Pick<VideoViewProps, 'player' | 'nativeControls'> {
  /** Width divided by height. */
  aspectRatio: number;
  maxWindowHeightFraction: number;
  className?: string;
}

/** A video as wide as the screen's content. A tall one is pillarboxed, to leave space for what follows it. */
export function SizedVideoView({ aspectRatio, maxWindowHeightFraction, className, ...props }: SizedVideoViewProps) {
  const window = useWindowDimensions();
  const height = Math.min((window.width - 2 * SCREEN_MARGIN) / aspectRatio, window.height * maxWindowHeightFraction);
  return (
    <View className={mergeClassNames('overflow-hidden bg-scrim', className)}>
      <VideoView
        {...props}
        contentFit="contain"
        surfaceType="textureView"
        playsInline
        style={{ width: '100%', height }}
      />
    </View>
  );
}
