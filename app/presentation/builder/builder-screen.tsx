import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useRootNavigation } from '@/app/navigation/stack';
import { withPerformerName } from '@/app/presentation/performer-details';
import { addPhotos, printPresentation } from '@/app/presentation/presentation-storage';
import { usePresentation } from '@/app/presentation/use-presentations';
import { Button, Chip, ChipRow, Header, ListRow, RowGroup, Screen } from '@/components/ui';
import { updatePresentation, type PresentationChanges, type PresentationWithPhotos } from '@/db/presentations';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { createFileName } from '@/lib/presentation/file-names';
import { getSubjectName } from '@/lib/presentation/forms';
import { findPaletteName, getPageSize, MAX_PHOTO_COUNTS, TEMPLATES } from '@/lib/presentation/options';

import { PagePreview } from './page-preview';
import { SavePdfButton, SharePdfButton } from './pdf-buttons';
import { PresentationStyleSheet } from './style-sheet';
import { createTemporaryPdfPath, usePdf } from './use-pdf';

function Builder({ presentation }: { presentation: PresentationWithPhotos }) {
  const i18n = useI18n();
  const { t, formatNumber, formatFacts } = i18n;
  const navigation = useRootNavigation();
  const pdf = usePdf(presentation);
  const [isStyling, setIsStyling] = useState(false);
  const { id: presentationId, template, photos } = presentation;
  // The template that the screen opens with comes first, so its chip is in view.
  const [templates] = useState(() => [template, ...TEMPLATES.filter((other) => other !== template)]);
  const update = useLocalMutation(({ database }, changes: PresentationChanges) =>
    updatePresentation(database, presentationId, changes),
  );
  const photoAddition = useLocalMutation(addPhotos);

  const title = t(`presentation.template.${template}`);
  const subjectName = getSubjectName(template, withPerformerName(presentation.fields));
  const fileDetails = { name: createFileName(subjectName, title, '.pdf'), mimeType: 'application/pdf' };
  const hasPhotos = photos.length > 0;
  const file = hasPhotos && pdf.data && !pdf.isPlaceholderData ? { ...fileDetails, path: pdf.data.path } : undefined;
  // Without photos, `pdf` is the example, so the real document is printed on request.
  const previewRequest = useLocalMutation(
    async (services) => {
      const path = createTemporaryPdfPath();
      await printPresentation(services, presentation, i18n, path);
      return { ...fileDetails, path };
    },
    { onSuccess: (printedFile) => navigation.navigate('PdfPreview', { file: printedFile }) },
  );

  const maxPhotoCount = MAX_PHOTO_COUNTS[template];
  const paletteName = findPaletteName(presentation.palette);
  const styleFacts = [
    paletteName ? t(`presentation.palette.${paletteName}`) : t('dna.title'),
    getPageSize(template, presentation.paper).name,
    t(`presentation.style.${presentation.units}`),
  ];

  function pickPhotos() {
    if (!photoAddition.isPending) photoAddition.mutate(presentation);
  }

  const headerButton = hasPhotos ? (
    <SharePdfButton file={file} />
  ) : (
    <Button
      variant="plain"
      size="small"
      label={t('presentation.preview')}
      isLoading={previewRequest.isPending}
      className="shrink px-2"
      onPress={() => previewRequest.mutate()}
    />
  );
  const footer = hasPhotos ? (
    <SavePdfButton file={file} />
  ) : (
    <Button icon="add" label={t('presentation.photos.add')} isLoading={photoAddition.isPending} onPress={pickPhotos} />
  );
  return (
    <Screen header={<Header title={title} trailing={headerButton} />} footer={footer}>
      <ChipRow>
        {templates.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`presentation.template.${option}`)}
            isSelected={option === template}
            onPress={() => update.mutate({ template: option })}
          />
        ))}
      </ChipRow>
      <PagePreview
        presentation={presentation}
        pdf={pdf}
        label={hasPhotos ? t('presentation.preview') : `${t('presentation.example')}, ${t('presentation.photos.add')}`}
        onPress={hasPhotos ? () => file && navigation.navigate('PdfPreview', { file }) : pickPhotos}
      />
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('presentation.details')}
          subtitle={subjectName || t('presentation.detailsHint')}
          onPress={() => navigation.navigate('PresentationDetails', { presentationId })}
        />
        <ListRow
          icon="images-outline"
          title={t('presentation.photos.title')}
          subtitle={t('presentation.photos.count', {
            chosen: formatNumber(Math.min(photos.length, maxPhotoCount)),
            max: formatNumber(maxPhotoCount),
          })}
          onPress={() => navigation.navigate('PresentationPhotos', { presentationId })}
        />
        <ListRow
          icon="color-palette-outline"
          title={t('presentation.style.title')}
          subtitle={formatFacts(styleFacts)}
          onPress={() => setIsStyling(true)}
        />
      </RowGroup>
      {isStyling && (
        <PresentationStyleSheet
          presentation={presentation}
          onChange={update.mutate}
          onClose={() => setIsStyling(false)}
        />
      )}
    </Screen>
  );
}

export function BuilderScreen({ route }: ScreenProps<'PresentationBuilder'>) {
  const presentation = usePresentation(route.params.presentationId);
  return presentation && <Builder presentation={presentation} />;
}
