import type { Requirements, TakeKind } from '@/lib/requirements/requirements';

import { findMainClip, type Clip, type DraftClip } from './clips';

export interface SetupFile {
  /** Null for the one scene that a project without required files needs. */
  id: string | null;
  kind: TakeKind;
  label: string;
  customName: string | null;
  clips: Clip[];
}

/** What a project has to export. */
export interface ExportSetup {
  projectId: string;
  title: string;
  role: string;
  requirements: Requirements;
  files: SetupFile[];
  /** Every usable draft of the project. */
  drafts: Clip[];
  /** The drafts that a file would use if they were not corrupt. */
  corruptDrafts: DraftClip[];
}

/** Returns the clips of `files`, each once. */
export const listClips = (files: readonly SetupFile[]): Clip[] => [
  ...new Map(files.flatMap((file) => file.clips).map((clip) => [clip.id, clip])).values(),
];

export const findPreviewClip = (files: readonly SetupFile[]) => findMainClip(listClips(files));
