import lookbookThumbnail from './media/lookbook.jpg';
import lookbookVideo from './media/lookbook.mp4';
import firstSceneThumbnail from './media/scene-1.jpg';
import firstSceneVideo from './media/scene-1.mp4';
import secondSceneThumbnail from './media/scene-2.jpg';
import secondSceneVideo from './media/scene-2.mp4';
import slateThumbnail from './media/slate.jpg';
import slateVideo from './media/slate.mp4';
import verticalThumbnail from './media/vertical.jpg';
import verticalVideo from './media/vertical.mp4';

const LANDSCAPE = { width: 1280, height: 720 };
const PORTRAIT = { width: 720, height: 1280 };

/** Animated drawings with synthesised speech, in H.264 and AAC. */
export const SAMPLE_CLIPS = {
  firstScene: { video: firstSceneVideo, thumbnail: firstSceneThumbnail, durationSec: 8, ...LANDSCAPE },
  secondScene: { video: secondSceneVideo, thumbnail: secondSceneThumbnail, durationSec: 8, ...LANDSCAPE },
  slate: { video: slateVideo, thumbnail: slateThumbnail, durationSec: 4, ...LANDSCAPE },
  vertical: { video: verticalVideo, thumbnail: verticalThumbnail, durationSec: 6, ...PORTRAIT },
  lookbook: { video: lookbookVideo, thumbnail: lookbookThumbnail, durationSec: 6, ...LANDSCAPE },
};

export type SampleClipName = keyof typeof SAMPLE_CLIPS;
