import type { Ratio } from '@/shared/ratio';

import type { CheckedExport, CheckedFile, Submission } from './check-types';

export const DEFAULT_REQUIRED_FILE = { id: null, kind: 'scene', label: '', customName: null } as const;

export const isVideo = (exportedFile: Pick<CheckedExport, 'ratio'>) => exportedFile.ratio !== 'cover';

/** Groups the videos among `exports` by required file. One without a file counts for the first scene, if that has none. */
export function groupByRequiredFile<Export extends CheckedExport>(
  requiredFiles: readonly CheckedFile[],
  exports: readonly Export[],
): Submission<Export>[] {
  const files = requiredFiles.length > 0 ? requiredFiles : [DEFAULT_REQUIRED_FILE];
  const firstScene = files.find((file) => file.kind === 'scene') ?? files[0];
  const listVideos = (fileId: string | null) =>
    exports.filter((video) => isVideo(video) && video.requiredFileId === fileId);
  return files.map((file) => {
    const videos = listVideos(file.id);
    return { file, videos: videos.length === 0 && file === firstScene ? listVideos(null) : videos };
  });
}

/**
 * Returns what to send for each required file: its newest video in each ratio, and only in `briefRatios` if it has any.
 * A room copy counts only where its ratio has no other video. `exports` is sorted newest first.
 */
export function selectSubmissions<Export extends CheckedExport>(
  requiredFiles: readonly CheckedFile[],
  exports: readonly Export[],
  briefRatios: readonly Ratio[],
): Submission<Export>[] {
  return groupByRequiredFile(requiredFiles, exports).map(({ file, videos }) => {
    const ranked = [...videos.filter((video) => !video.isRoomCopy), ...videos.filter((video) => video.isRoomCopy)];
    const newestVideos = ranked.filter((video) => ranked.find(({ ratio }) => ratio === video.ratio) === video);
    const requestedVideos = newestVideos.filter((video) => briefRatios.some((ratio) => ratio === video.ratio));
    return { file, videos: requestedVideos.length > 0 ? requestedVideos : newestVideos };
  });
}
