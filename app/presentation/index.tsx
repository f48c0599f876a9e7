import { Stack, TASK_SCREEN_OPTIONS } from '@/app/navigation/stack';

import { BuilderScreen } from './builder/builder-screen';
import { PdfPreviewScreen } from './builder/pdf-preview-screen';
import { PerformerDetailsScreen, PresentationDetailsScreen } from './form/details-screens';
import { PhotosScreen } from './photos/photos-screen';

export { ApplyPaletteButton } from './apply-palette-button';
export { ChecklistAttachmentButton } from './attachments/attachment-button';
export { ProjectAttachments } from './attachments/attachment-list';
export { prepareAttachments } from './attachments/attachment-storage';
export { adoptPerformerDetails } from './performer-details';
export { PresentationTab } from './presentation-tab';

export const presentationScreens = (
  <>
    <Stack.Screen name="PresentationBuilder" component={BuilderScreen} />
    <Stack.Screen name="PresentationDetails" component={PresentationDetailsScreen} />
    <Stack.Screen name="PresentationPhotos" component={PhotosScreen} />
    <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="PerformerDetails" component={PerformerDetailsScreen} />
  </>
);
