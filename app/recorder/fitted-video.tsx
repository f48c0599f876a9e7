import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

interface FittedVideoProps {
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
}

/** Shows a video as large as the free space allows. The system's controls replace its Play button once it starts. */
export function FittedVideo({ uri, aspectRatio }: FittedVideoProps) {
  const { t } = useI18n();
  const player = useVideoPlayer(uri);
  const [hasStarted, setHasStarted] = useState(false);
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const width = Math.min(space.width, space.height * aspectRatio);

  function startPlayback() {
    setHasStarted(true);
    player.play();
  }

  return (
    <View className="flex-1 items-center justify-center" onLayout={(event) => setSpace(event.nativeEvent.layout)}>
      <View className="absolute overflow-hidden rounded-sheet bg-scrim">
        <VideoView
          player={player}
          surfaceType="textureView"
          nativeControls={hasStarted}
          playsInline
          style={{ width, height: width / aspectRatio }}
        />
        {!hasStarted && (
          <View className="absolute inset-x-0 bottom-3 items-center">
            <IconButton
              icon="play"
              variant="overlay"
              size="large"
              label={t('common.action.play')}
              onPress={startPlayback}
            />
          </View>
        )}
      </View>
    </View>
  );
}
