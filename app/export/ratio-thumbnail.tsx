import { View } from 'react-native';

import { Thumbnail } from '@/components/thumbnail';

const BOX_WIDTH = 68;
const BOX_HEIGHT = 64;

/** A thumbnail in the file's own shape, centred in a box of a fixed size so that rows line up. */
export function RatioThumbnail({ path, aspectRatio }: { path: string | null; aspectRatio: number }) {
  const width = Math.min(BOX_WIDTH, BOX_HEIGHT * aspectRatio);
  return (
    <View className="items-center justify-center" style={{ width: BOX_WIDTH, height: BOX_HEIGHT }}>
      <Thumbnail path={path} className="rounded-lg" style={{ width, height: width / aspectRatio }} />
    </View>
  );
}
