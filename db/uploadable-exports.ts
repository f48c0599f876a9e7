import { desc, eq, ne } from 'drizzle-orm';

import { ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';
import type { Ratio } from '@/shared/ratio';
import { SECOND_MS } from '@/shared/units';

import type { Database } from './database';
import { exportedFiles, projects, requiredFiles } from './schema';

/** Returns every exported video, newest first, with the label under which a room's recipients would see it. */
export function listUploadableExports(database: Database) {
  return database
    .select({ file: exportedFiles, project: projects, requiredLabel: requiredFiles.label })
    .from(exportedFiles)
    .innerJoin(projects, eq(projects.id, exportedFiles.projectId))
    .leftJoin(requiredFiles, eq(requiredFiles.id, exportedFiles.requiredFileId))
    .where(ne(exportedFiles.ratio, 'cover'))
    .orderBy(desc(exportedFiles.createdAt))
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
