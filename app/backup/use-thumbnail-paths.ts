import { useTakes } from '@/app/takes';

/** Returns the thumbnails of the project's takes: the preferred ones, then the newest. */
export function useThumbnailPaths(projectId: string): string[] {
  return [...useTakes(projectId)]
    .sort((first, second) => Number(second.preferred) - Number(first.preferred))
    .flatMap((take) => take.thumbnailPath ?? []);
}
