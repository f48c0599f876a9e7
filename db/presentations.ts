import { desc, eq } from 'drizzle-orm';

import type { Fields } from '@/lib/presentation/fields';

import type { Database } from './database';
import { presentationPhotos, presentations, type Presentation, type PresentationPhoto } from './schema';

export type PresentationWithPhotos = Presentation & { photos: PresentationPhoto[] };

export function listPhotos(database: Database, presentationId: string): PresentationPhoto[] {
  return database
    .select()
    .from(presentationPhotos)
    .where(eq(presentationPhotos.presentationId, presentationId))
    .orderBy(presentationPhotos.order)
    .all();
}

export function findPresentation(database: Database, id: string): PresentationWithPhotos | null {
  const row = database.select().from(presentations).where(eq(presentations.id, id)).get();
  return row ? { ...row, photos: listPhotos(database, id) } : null;
}

/** Returns the presentation that was edited last, in any project. */
export function findLatestPresentation(database: Database): Presentation | null {
  return database.select().from(presentations).orderBy(desc(presentations.updatedAt)).limit(1).get() ?? null;
}

export function listPresentations(database: Database, projectId: string): PresentationWithPhotos[] {
  return database
    .select()
    .from(presentations)
    .where(eq(presentations.projectId, projectId))
    .orderBy(desc(presentations.updatedAt))
    .all()
    .map((row) => ({ ...row, photos: listPhotos(database, row.id) }));
}

export function insertPresentation(database: Database, values: typeof presentations.$inferInsert): Presentation {
  return database.insert(presentations).values(values).returning().get();
}

export type PresentationChanges = Partial<Pick<Presentation, 'template' | 'fields' | 'palette' | 'paper' | 'units'>>;

export function updatePresentation(database: Database, id: string, changes: PresentationChanges): void {
  database
    .update(presentations)
    .set({ ...changes, updatedAt: new Date() })
    .where(eq(presentations.id, id))
    .run();
}

export function updateFieldsOfAllPresentations(database: Database, changes: Partial<Fields>): void {
  database.transaction((transaction) => {
    for (const { id, fields } of transaction.select().from(presentations).all()) {
      transaction
        .update(presentations)
        .set({ fields: { ...fields, ...changes } })
        .where(eq(presentations.id, id))
        .run();
    }
  });
}

export function deletePresentation(database: Database, id: string): void {
  database.delete(presentations).where(eq(presentations.id, id)).run();
}

export function appendPhoto(database: Database, values: Omit<typeof presentationPhotos.$inferInsert, 'order'>): void {
  const order = (listPhotos(database, values.presentationId).at(-1)?.order ?? -1) + 1;
  database
    .insert(presentationPhotos)
    .values({ ...values, order })
    .run();
}

export function setFocalPoint(
  database: Database,
  photoId: string,
  point: Pick<PresentationPhoto, 'focalX' | 'focalY'>,
): void {
  database.update(presentationPhotos).set(point).where(eq(presentationPhotos.id, photoId)).run();
}

export function setPhotoOrder(database: Database, photos: readonly PresentationPhoto[]): void {
  database.transaction((transaction) => {
    photos.forEach(({ id }, order) =>
      transaction.update(presentationPhotos).set({ order }).where(eq(presentationPhotos.id, id)).run(),
    );
  });
}

export function deletePhoto(database: Database, photoId: string): void {
  database.delete(presentationPhotos).where(eq(presentationPhotos.id, photoId)).run();
}
