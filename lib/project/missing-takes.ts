import { TAKE_KINDS, type TakeKind } from '@/lib/requirements/requirements';

interface TakeNeeds {
  requiredFiles: readonly { kind: TakeKind }[];
  /** Whether the brief asks for a slate, as a file of its own or joined to the scene. */
  needsSlate: boolean;
  takes: readonly { kind: TakeKind }[];
}

const countKind = (items: readonly { kind: TakeKind }[], kind: TakeKind) =>
  items.filter((item) => item.kind === kind).length;

/** Returns each kind of which the project has fewer takes than its files need. */
export function listMissingTakeKinds({ requiredFiles, needsSlate, takes }: TakeNeeds): TakeKind[] {
  return TAKE_KINDS.filter((kind) => {
    const minimumCount = kind === 'slate' && needsSlate ? 1 : 0;
    return countKind(takes, kind) < Math.max(countKind(requiredFiles, kind), minimumCount);
  });
}
