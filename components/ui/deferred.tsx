import type { ReactNode } from 'react';

import { useIsAfterFirstFrame } from '@/hooks/use-is-after-first-frame';

/** Mounts a costly part of a screen just after the screen's first frame. */
export function Deferred({ children }: { children: ReactNode }) {
  return useIsAfterFirstFrame() && children;
}
