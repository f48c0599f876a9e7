import { createDraftContent, type DraftContent } from '@/lib/draft/draft';
import type { ExportClip, VideoSource } from '@/lib/export/plan';

/** Returns an unedited 1080p clip of 60 s and 100 MB, with the given changes. */
export function createClip(
  sourceChanges: Partial<VideoSource> = {},
  draftChanges: Partial<DraftContent> = {},
): ExportClip {
  const defaults = { uri: 'file:///take.mp4', width: 1920, height: 1080, durationMs: 60_000, sizeBytes: 100_000_000 };
  const source = { ...defaults, ...sourceChanges };
  return { source, draft: { ...createDraftContent(source.durationMs), ...draftChanges } };
}
