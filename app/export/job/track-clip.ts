import { findDraft, saveDraft } from '@/db/drafts';
import type { Clip } from '@/lib/export-job/clips';
import { applyTracking } from '@/lib/export-job/draft-edits';
import { toVideoSource } from '@/lib/export/plan-source';
import { trackSubject } from '@/services/media/track-subject';
import type { Services } from '@/services/services';
import type { Ratio } from '@/shared/ratio';

export type TrackingServices = Pick<Services, 'database' | 'files' | 'mediaEngine'>;

/** Returns `clip` with a crop that follows the subject in each of `ratios` that needs one, and saves it to the draft. */
export async function trackClip(
  { database, files, mediaEngine }: TrackingServices,
  clip: Clip,
  ratios: readonly Ratio[],
  options: { signal: AbortSignal; onProgress?(fraction: number): void },
): Promise<Clip> {
  const getSavedContent = () => findDraft(database, clip.id)?.content;
  // An earlier file or attempt of the same job may have tracked this clip.
  const draft = applyTracking(clip.content, getSavedContent() ?? clip.content);
  const source = toVideoSource(clip.take, files.getUri(clip.take.filePath));
  const content = await trackSubject(mediaEngine, { source, draft }, ratios, options);
  // The user may have edited the draft meanwhile, so only the keyframes are merged into it.
  const savedContent = getSavedContent();
  if (savedContent && content !== draft) saveDraft(database, clip.id, applyTracking(savedContent, content));
  return { ...clip, content };
}
