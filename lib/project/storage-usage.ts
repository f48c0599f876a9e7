import { groupBy } from '@/lib/collections';
import { sum } from '@/lib/math';

interface StoredFile {
  /** projects/PROJECT_ID/CATEGORY/… */
  path: string;
  sizeBytes: number;
}

export const STORAGE_CATEGORIES = ['takes', 'exports', 'other'] as const;

const getProjectId = ({ path }: StoredFile) => path.split('/')[1];
const getCategory = ({ path }: StoredFile) => STORAGE_CATEGORIES.find((name) => name === path.split('/')[2]) ?? 'other';
export const sumSizeBytes = (files: { sizeBytes: number }[] = []) => sum(files.map((file) => file.sizeBytes));

/** Adds up `files` by category, and by project with the largest first. Projects without files are left out. */
export function summarizeStorage<Project extends { id: string }>(files: StoredFile[], projects: Project[]) {
  const filesByCategory = groupBy(files, getCategory);
  const filesByProjectId = groupBy(files, getProjectId);
  return {
    totalBytes: sumSizeBytes(files),
    categories: STORAGE_CATEGORIES.map((name) => ({ name, sizeBytes: sumSizeBytes(filesByCategory.get(name)) })),
    projects: projects
      .map((project) => ({ ...project, sizeBytes: sumSizeBytes(filesByProjectId.get(project.id)) }))
      .filter((project) => project.sizeBytes > 0)
      .sort((first, second) => second.sizeBytes - first.sizeBytes),
  };
}
