import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { projects, type Project } from './schema';

type NewProject = typeof projects.$inferInsert;

export function insertProject(database: Database, project: NewProject): Project {
  return database.insert(projects).values(project).returning().get();
}

export function findProject(database: Database, projectId: string): Project | null {
  return database.select().from(projects).where(eq(projects.id, projectId)).get() ?? null;
}

export function updateProject(database: Database, projectId: string, changes: Partial<Omit<NewProject, 'id'>>): void {
  database.update(projects).set(changes).where(eq(projects.id, projectId)).run();
}

/** Deletes the project's row and, through cascades, every row that belongs to it. */
export function deleteProjectRows(database: Database, projectId: string): void {
  database.delete(projects).where(eq(projects.id, projectId)).run();
}

export function listProjects(database: Database): Project[] {
  return database.select().from(projects).all();
}
