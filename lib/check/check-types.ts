import type { ChecklistKind, ChecklistTopic, TakeKind } from '@/lib/requirements/requirements';
import type { Ratio } from '@/shared/ratio';

export type CheckStatus = 'pass' | 'warn' | 'fail';

/** What the check reads of an exported file. */
export interface CheckedExport {
  requiredFileId: string | null;
  ratio: Ratio | 'cover';
  fileName: string;
  sizeBytes: number;
  durationMs: number;
  subtitlePath: string | null;
  hasBurntInSubtitles: boolean;
  hasSlate: boolean;
  isRoomCopy: boolean;
}

/** `id` is null for the one scene that a project without required files needs. */
export interface CheckedFile {
  id: string | null;
  kind: TakeKind;
  label: string;
}

/** A required file and the videos that would be sent for it. */
export interface Submission<Export extends CheckedExport = CheckedExport> {
  file: CheckedFile;
  videos: Export[];
}

export interface CheckedItem {
  id: string;
  label: string;
  kind: ChecklistKind;
  topic: ChecklistTopic | null;
  done: boolean;
}

export type FileLine = { status: CheckStatus; file: CheckedFile } & (
  | { kind: 'duration'; durationMs: number | null }
  | { kind: 'size'; sizeBytes: number | null }
  | { kind: 'ratio'; exportedRatios: Ratio[] }
  | { kind: 'subtitles'; subtitles: 'burntIn' | 'file' | 'none' }
);

export type CheckLine =
  | FileLine
  | { kind: 'deadline'; status: CheckStatus }
  /** `isMeasured` means that the files themselves meet the item, so it needs no tick. */
  | { kind: 'item'; status: CheckStatus; item: CheckedItem; isMeasured: boolean };
