export type PresentationRoutes = {
  PresentationBuilder: { presentationId: string };
  PresentationDetails: { presentationId: string };
  PresentationPhotos: { presentationId: string };
  /** `path` is that of a stored PDF. */
  PdfPreview: { path: string };
  PerformerDetails: undefined;
};
