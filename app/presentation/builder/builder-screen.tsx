import { useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { useRootNavigation } from '@/app/navigation/stack';
import { withPerformerName } from '@/app/presentation/performer-details';
import { addPhotos } from '@/app/presentation/presentation-storage';
import { usePresentation } from '@/app/presentation/use-presentations';
import { Button, Chip, ChipRow, Header, IconButton, ListRow, RowGroup, Screen } from '@/components/ui';
import { updatePresentation, type PresentationChanges, type PresentationWithPhotos } from '@/db/presentations';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { showToast } from '@/hooks/use-toast';
import { createFileName } from '@/lib/presentation/file-names';
import { getSubjectName } from '@/lib/presentation/forms';
import { findPaletteName, getPageSize, MAX_PHOTO_COUNTS, TEMPLATES } from '@/lib/presentation/options';
import type { OutgoingFile } from '@/services/sharing/types';

import { PagePreview } from './page-preview';
import { PresentationStyleSheet } from './style-sheet';
import { usePdf } from './use-pdf';

function Builder({ presentation }: { presentation: PresentationWithPhotos }) {
  const { t, formatNumber } = useI18n();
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
  const share = useLocalMutation(({ sharing }, file: OutgoingFile) => sharing.shareFiles([file]));
  const save = useLocalMutation(({ sharing }, file: OutgoingFile) => sharing.saveToDirectory([file]), {
    onSuccess: () => showToast({ message: t('presentation.saved') }),
  });

  const title = t(`presentation.template.${template}`);
  const subjectName = getSubjectName(template, withPerformerName(presentation.fields));
  const file = pdf.data && {
    path: pdf.data.path,
    name: createFileName(subjectName, title, '.pdf'),
    mimeType: 'application/pdf',
  };
  const maxPhotoCount = MAX_PHOTO_COUNTS[template];
  const paletteName = findPaletteName(presentation.palette);
  const styleSummary = [
    paletteName ? t(`presentation.palette.${paletteName}`) : t('dna.title'),
    getPageSize(template, presentation.paper).name,
    t(`presentation.style.${presentation.units}`),
  ].join(' · ');

  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('common.action.share')}
      disabled={!file || share.isPending}
      onPress={() => file && share.mutate(file)}
    />
  );
  const hasPhotos = photos.length > 0;
  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant={hasPhotos ? 'primary' : 'secondary'}
        label={t('presentation.savePdf')}
        disabled={!file}
        isLoading={save.isPending}
        className="grow"
        onPress={() => file && save.mutate(file)}
      />
      {!hasPhotos && (
        <Button
          icon="add"
          label={t('presentation.photos.add')}
          isLoading={photoAddition.isPending}
          className="grow"
          onPress={() => photoAddition.mutate(presentation)}
        />
      )}
    </View>
  );
  return (
    <Screen header={<Header title={title} trailing={shareButton} />} footer={footer}>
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
      <PagePreview presentation={presentation} pdf={pdf} />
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
          subtitle={styleSummary}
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
