import type { ReactNode } from 'react';

import { Header } from '@/components/ui';
import { useProject } from '@/hooks/use-project';

/** The header of each Project Home tab. */
export function ProjectHeader({ projectId, trailing }: { projectId: string; trailing?: ReactNode }) {
  return <Header title={useProject(projectId)?.title ?? ''} trailing={trailing} />;
}
