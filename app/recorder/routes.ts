import type { TakeKind } from '@/lib/requirements/requirements';
import type { Framing } from '@/shared/framing';

export type RecorderRoutes = {
  Recorder: { projectId: string; kind?: TakeKind; framing?: Framing };
};
