import { printPresentation } from '@/app/presentation/presentation-storage';
import {
  deleteAttachment,
  insertAttachment,
  listAttachments,
  setAttachmentSize,
  type LabelledAttachment,
} from '@/db/attachments';
import { findPresentation, type PresentationWithPhotos } from '@/db/presentations';
import type { Attachment, ChecklistItem } from '@/db/schema';
import { useSettings } from '@/hooks/use-settings';
import { createId } from '@/lib/id';
import { createFileName } from '@/lib/presentation/file-names';
import type { DocumentLocale } from '@/lib/presentation/render-document';
import { getProjectPath } from '@/lib/project/paths';
import { UserError } from '@/lib/user-error';
import type { PickedFile } from '@/services/core/types';
import type { Services } from '@/services/services';
import type { OutgoingFile } from '@/services/sharing/types';
import { MEGABYTE } from '@/shared/units';

const FORMATS = {
  photo: { extension: '.jpg', mimeType: 'image/jpeg' },
  pdf: { extension: '.pdf', mimeType: 'application/pdf' },
};
const PHOTO_ENCODING = { maxSide: 3000, quality: 0.88 };
const MAX_PDF_MEGABYTES = 25;
/** PDF readers accept the signature anywhere in this many leading bytes. */
const PDF_HEADER_BYTES = 1024;

async function storeAttachment(
  { database, files }: Services,
  item: ChecklistItem,
  source: { kind: Attachment['kind']; presentationId?: string },
  writeFile: (path: string) => Promise<unknown>,
): Promise<void> {
  const { projectId } = item;
  const path = getProjectPath(projectId, 'attachments', createId() + FORMATS[source.kind].extension);
  await writeFile(path);
  const sizeBytes = await files.getSizeBytes(files.getUri(path));
  insertAttachment(database, { ...source, projectId, checklistItemId: item.id, path, sizeBytes });
}

export async function attachPhoto(services: Services, item: ChecklistItem): Promise<void> {
  const { files, photos, pickers } = services;
  const [photo] = await pickers.pickFromGallery({ mediaType: 'images', maxCount: 1 });
  if (!photo) return;
  const jpeg = await photos.convertToJpeg(photo, PHOTO_ENCODING).finally(() => pickers.discard(photo));
  await storeAttachment(services, item, { kind: 'photo' }, (path) => files.importFile(jpeg.uri, path)).finally(() =>
    pickers.discard(jpeg),
  );
}

function isAcceptablePdf({ files }: Services, { uri }: PickedFile): Promise<boolean> {
  return files.withReader(uri, async (reader) => {
    const header = String.fromCharCode(...(await reader.read(0, PDF_HEADER_BYTES)));
    return header.includes('%PDF-') && reader.sizeBytes <= MAX_PDF_MEGABYTES * MEGABYTE;
  });
}

export async function attachPdf(services: Services, item: ChecklistItem): Promise<void> {
  const { files, pickers } = services;
  const [pdf] = await pickers.pickDocuments({ mimeTypes: [FORMATS.pdf.mimeType] });
  if (!pdf) return;
  try {
    if (!(await isAcceptablePdf(services, pdf))) {
      throw new UserError('presentation.attachment.invalidPdf', { name: pdf.name, maxMegabytes: MAX_PDF_MEGABYTES });
    }
    await storeAttachment(services, item, { kind: 'pdf' }, (path) => files.importFile(pdf.uri, path));
  } finally {
    pickers.discard(pdf);
  }
}

export function attachPresentation(
  services: Services,
  item: ChecklistItem,
  presentation: PresentationWithPhotos,
  locale: DocumentLocale,
): Promise<void> {
  return storeAttachment(services, item, { kind: 'pdf', presentationId: presentation.id }, (path) =>
    printPresentation(services, presentation, locale, path),
  );
}

export async function removeAttachment({ database, files }: Services, attachment: Attachment): Promise<void> {
  deleteAttachment(database, attachment);
  await files.remove(attachment.path);
}

export function toOutgoingAttachment({ kind, label, path }: LabelledAttachment): OutgoingFile {
  const { extension, mimeType } = FORMATS[kind];
  return { path, mimeType, name: createFileName(useSettings.getState().performerName, label, extension) };
}

/** Returns the attachments of the projects, after printing each attached presentation as it is now. Names may repeat. */
export async function prepareAttachments(
  services: Services,
  projectIds: Iterable<string>,
  locale: DocumentLocale,
): Promise<OutgoingFile[]> {
  const { database, files } = services;
  const attachments = [...projectIds].flatMap((projectId) => listAttachments(database, projectId));
  for (const { id, path, presentationId } of attachments) {
    const presentation = presentationId && findPresentation(database, presentationId);
    if (!presentation) continue;
    await printPresentation(services, presentation, locale, path);
    setAttachmentSize(database, id, await files.getSizeBytes(files.getUri(path)));
  }
  return attachments.map(toOutgoingAttachment);
}
