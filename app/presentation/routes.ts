import type { OutgoingFile } from '@/services/sharing/types';

export type PresentationRoutes = {
  PresentationBuilder: { presentationId: string };
  PresentationDetails: { presentationId: string };
  PresentationPhotos: { presentationId: string };
  PdfPreview: { file: OutgoingFile };
  PerformerDetails: undefined;
};
