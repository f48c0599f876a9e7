import { getTrimmedDurationMs, type DraftContent } from '@/lib/draft/draft';
import { sum } from '@/lib/math';
import type { TakeKind } from '@/lib/requirements/requirements';
import { SECOND_MS } from '@/shared/units';

export interface ClipTake {
  id: string;
  label: string;
  kind: TakeKind;
  filePath: string;
  thumbnailPath: string | null;
  sizeBytes: number;
  durationSec: number;
  width: number;
  height: number;
  preferred: boolean;
  createdAt: Date;
}

/** A draft of a take. `content` is null when the draft is corrupt. */
export interface DraftClip {
  id: string;
  take: ClipTake;
  content: DraftContent | null;
}

export type Clip = DraftClip & { content: DraftContent };

export const isUsableClip = (clip: DraftClip): clip is Clip => clip.content !== null;

export const getClipsDurationMs = (clips: readonly Clip[]) =>
  sum(clips.map((clip) => getTrimmedDurationMs(clip.content)));

export const getUntrimmedDurationMs = (clips: readonly Clip[]) =>
  sum(clips.map(({ take }) => take.durationSec * SECOND_MS));

/** Returns the clip that previews and the cover show: the first scene, else the first clip. */
export const findMainClip = (clips: readonly Clip[]) => clips.find((clip) => clip.take.kind === 'scene') ?? clips[0];

/** Returns `clips` with `newClip` in place of the first clip of its kind, or `newClip` alone if there is none. */
export function swapClip(clips: readonly Clip[], newClip: Clip): Clip[] {
  const replacedClip = clips.find(({ take }) => take.kind === newClip.take.kind);
  return replacedClip ? clips.map((clip) => (clip === replacedClip ? newClip : clip)) : [newClip];
}

interface AssignmentInput {
  files: readonly { kind: TakeKind; chosenDraftIds: string[] }[];
  /** The most recently saved first. */
  drafts: readonly DraftClip[];
  /** Whether the brief asks for a slate. */
  needsSlate: boolean;
  /** Whether it asks for the slate before the scene. */
  isSlateFirst?: boolean;
  /** The draft that the user opened the export from. */
  openedDraftId?: string;
}

const compareAge = (first: DraftClip, second: DraftClip) =>
  first.take.createdAt.getTime() - second.take.createdAt.getTime();

/** Returns the latest draft of each take: preferred takes first, then the newest. */
function rankDrafts(drafts: readonly DraftClip[]): DraftClip[] {
  return drafts
    .filter((draft) => drafts.find(({ take }) => take.id === draft.take.id) === draft)
    .sort((first, second) => Number(second.take.preferred) - Number(first.take.preferred) || compareAge(second, first));
}

/** Gives each file without a choice the best unused take of its kind. Files of one kind get theirs in recording order. */
function assignDefaults({ files, drafts, needsSlate, isSlateFirst }: AssignmentInput): DraftClip[][] {
  const chosenClips = files.map((file) =>
    file.chosenDraftIds.flatMap((id) => drafts.filter((draft) => draft.id === id)),
  );
  const chosenTakeIds = new Set(chosenClips.flat().map((clip) => clip.take.id));
  const candidates = rankDrafts(drafts).filter((draft) => !chosenTakeIds.has(draft.take.id));
  const listCandidates = (kind: TakeKind) => candidates.filter((draft) => draft.take.kind === kind);
  const joinsSlate = needsSlate && files.every((file) => file.kind !== 'slate');

  return files.map((file, fileIndex) => {
    if (chosenClips[fileIndex]?.length) return chosenClips[fileIndex];
    const openFiles = files.filter((other, index) => other.kind === file.kind && !chosenClips[index]?.length);
    const clip = listCandidates(file.kind).slice(0, openFiles.length).sort(compareAge)[openFiles.indexOf(file)];
    if (!clip) return files.length === 1 ? candidates.slice(0, 1) : [];
    const slates = joinsSlate && fileIndex === 0 ? listCandidates('slate').slice(0, 1) : [];
    return isSlateFirst ? [...slates, clip] : [clip, ...slates];
  });
}

/** Returns the clips of each file, in playing order. The opened draft replaces its take, or a take of its kind. */
export function assignClips(input: AssignmentInput): DraftClip[][] {
  const clipsByFile = assignDefaults(input);
  const openedDraft = input.drafts.find((draft) => draft.id === input.openedDraftId);
  if (!openedDraft) return clipsByFile;
  const clips = clipsByFile.flat();
  const replacedClip =
    clips.find(({ take }) => take.id === openedDraft.take.id) ??
    clips.find(({ take }) => take.kind === openedDraft.take.kind);
  if (!replacedClip) return [[openedDraft], ...clipsByFile.slice(1)];
  return clipsByFile.map((fileClips) => fileClips.map((clip) => (clip === replacedClip ? openedDraft : clip)));
}
