import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import { ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';
import type { Ratio } from '@/shared/ratio';
import { SECOND_MS } from '@/shared/units';

import type { Database } from './database';
import { exportedFiles, projects, requiredFiles } from './schema';

export type UploadableFilter = { exportIds: string[] } | { maxCount: number };

/** Returns exported videos, newest first, with the label under which a room's recipients would see each. */
export function listUploadableExports(database: Database, filter: UploadableFilter) {
  const hasIds = 'exportIds' in filter;
  return database
    .select({ file: exportedFiles, project: projects, requiredLabel: requiredFiles.label })
    .from(exportedFiles)
    .innerJoin(projects, eq(projects.id, exportedFiles.projectId))
    .leftJoin(requiredFiles, eq(requiredFiles.id, exportedFiles.requiredFileId))
    .where(and(ne(exportedFiles.ratio, 'cover'), hasIds ? inArray(exportedFiles.id, filter.exportIds) : undefined))
    .orderBy(desc(exportedFiles.createdAt))
    .limit(hasIds ? filter.exportIds.length : filter.maxCount)
    .all()
    .map(({ file, project, requiredLabel }) => ({
      ...file,
      ratio: file.ratio as Ratio,
      label: (requiredLabel || project.title).slice(0, ROOM_VIDEO_LIMITS.maxLabelLength),
      durationSec: file.durationMs / SECOND_MS,
      projectTitle: project.title,
      role: project.role,
    }));
}

export type UploadableExport = ReturnType<typeof listUploadableExports>[number];
