import { PRESENTATION_PALETTES } from '@/constants/presentation-palettes';
import type { Database } from '@/db/database';
import {
  appendPhoto,
  deletePhoto,
  deletePresentation,
  findLatestPresentation,
  insertPresentation,
  type PresentationWithPhotos,
} from '@/db/presentations';
import type { Presentation, PresentationPhoto } from '@/db/schema';
import { createId } from '@/lib/id';
import { createExampleContent } from '@/lib/presentation/example';
import { EMPTY_FIELDS } from '@/lib/presentation/fields';
import { omitEmptyFields, pickPerformerFields } from '@/lib/presentation/forms';
import {
  DEFAULT_PALETTE_NAMES,
  getRegionalDefaults,
  MAX_PHOTO_COUNTS,
  type Template,
} from '@/lib/presentation/options';
import { compressPhoto } from '@/lib/presentation/photo-compression';
import { renderDocument, type DocumentContent, type DocumentLocale } from '@/lib/presentation/render-document';
import { getProjectPath } from '@/lib/project/paths';
import type { Services } from '@/services/services';
import type { Palette } from '@/shared/palette';

import { getPerformerDetails, withPerformerName } from './performer-details';

interface NewPresentation {
  projectId: string;
  template: Template;
  regionCode: string;
  palette?: Palette;
}

/** Starts from the text, paper and units of the presentation that was edited last, so nothing is typed twice. */
export function createPresentation(
  database: Database,
  { projectId, template, regionCode, palette }: NewPresentation,
): Presentation {
  const latest = findLatestPresentation(database);
  const { paper, units } = latest ?? getRegionalDefaults(regionCode);
  return insertPresentation(database, {
    projectId,
    template,
    paper,
    units,
    palette: palette ?? PRESENTATION_PALETTES[DEFAULT_PALETTE_NAMES[template]],
    fields: { ...(latest?.fields ?? EMPTY_FIELDS), ...omitEmptyFields(pickPerformerFields(getPerformerDetails())) },
  });
}

export async function removePresentation(
  { database, files }: Services,
  { id, photos }: PresentationWithPhotos,
): Promise<void> {
  deletePresentation(database, id);
  for (const { path } of photos) await files.remove(path);
}

/** Adds the photos that the user picks. One that cannot be read does not stop the others, and is reported at the end. */
export async function addPhotos(services: Services, presentation: PresentationWithPhotos): Promise<void> {
  const { database, files, photos, pickers } = services;
  const maxCount = MAX_PHOTO_COUNTS[presentation.template] - presentation.photos.length;
  const errors: unknown[] = [];
  for (const pickedFile of await pickers.pickFromGallery({ mediaType: 'images', maxCount })) {
    const path = getProjectPath(presentation.projectId, 'photos', `${createId()}.jpg`);
    try {
      const { width, height } = await compressPhoto(async (encoding) => {
        const jpeg = await photos.convertToJpeg(pickedFile, encoding);
        await files.importFile(jpeg.uri, path).finally(() => pickers.discard(jpeg));
        return { ...jpeg, sizeBytes: await files.getSizeBytes(files.getUri(path)) };
      });
      appendPhoto(database, { presentationId: presentation.id, path, width, height });
    } catch (error) {
      errors.push(error);
    } finally {
      pickers.discard(pickedFile);
    }
  }
  if (errors.length > 0) throw errors[0];
}

export async function removePhoto({ database, files }: Services, photo: PresentationPhoto): Promise<void> {
  deletePhoto(database, photo.id);
  await files.remove(photo.path);
}

async function printContent({ printer }: Services, content: DocumentContent, locale: DocumentLocale, path: string) {
  const { pageCount, ...job } = renderDocument(content, locale);
  await printer.printToFile(job, path);
  return { pageCount };
}

/** Stores the PDF of `presentation` at `path`. */
export async function printPresentation(
  services: Services,
  presentation: PresentationWithPhotos,
  locale: DocumentLocale,
  path: string,
): Promise<{ pageCount: number }> {
  const photos = await Promise.all(
    presentation.photos.map(async (photo) => ({
      ...photo,
      dataUri: `data:image/jpeg;base64,${await services.printer.readBase64(photo.path)}`,
    })),
  );
  const fields = withPerformerName(presentation.fields);
  return printContent(services, { ...presentation, fields, photos }, locale, path);
}

/** Stores a PDF of `presentation` with placeholders at `path`. It is only shown, never saved or shared. */
export function printExample(
  services: Services,
  presentation: Presentation,
  locale: DocumentLocale,
  path: string,
): Promise<{ pageCount: number }> {
  const fields = withPerformerName(presentation.fields);
  return printContent(services, createExampleContent({ ...presentation, fields }, locale.t), locale, path);
}
