import { VideoView, type VideoPlayer } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

interface FittedVideoProps {
  player: VideoPlayer;
  /** Width divided by height. */
  aspectRatio: number;
  hasControls: boolean;
}

/** Shows a video as large as the free space allows, with rounded corners and no bars. */
export function FittedVideo({ player, aspectRatio, hasControls }: FittedVideoProps) {
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const width = Math.min(space.width, space.height * aspectRatio);
  return (
    <View className="flex-1 items-center justify-center" onLayout={(event) => setSpace(event.nativeEvent.layout)}>
      <View className="absolute overflow-hidden rounded-sheet bg-scrim">
        <VideoView
          player={player}
          surfaceType="textureView"
          nativeControls={hasControls}
          playsInline
          style={{ width, height: width / aspectRatio }}
        />
      </View>
    </View>
  );
}
