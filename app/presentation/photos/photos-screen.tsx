import { useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { addPhotos, removePhoto } from '@/app/presentation/presentation-storage';
import { usePresentation } from '@/app/presentation/use-presentations';
import { PerformerIllustration } from '@/components/performer-illustration';
import { Button, EmptyState, Header, IconButton, ListRow, RowGroup, Screen, SkeletonList } from '@/components/ui';
import { setPhotoOrder } from '@/db/presentations';
import type { PresentationPhoto } from '@/db/schema';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { moveItem } from '@/lib/collections';
import { MAX_PHOTO_COUNTS } from '@/lib/presentation/options';

import { CroppedPhoto } from './cropped-photo';
import { FocalPointSheet } from './focal-point-sheet';

export function PhotosScreen({ route, navigation }: ScreenProps<'PresentationPhotos'>) {
  const { t, formatNumber } = useI18n();
  const presentation = usePresentation(route.params.presentationId);
  const [openPhoto, setOpenPhoto] = useState<PresentationPhoto | null>(null);
  const addition = useLocalMutation(addPhotos);
  const removal = useLocalMutation(removePhoto);
  const reordering = useLocalMutation(({ database }, photos: PresentationPhoto[]) => setPhotoOrder(database, photos));
  if (!presentation) return null;
  const { photos } = presentation;
  const maxPhotoCount = MAX_PHOTO_COUNTS[presentation.template];

  const getTitle = (index: number) =>
    index === 0
      ? t('presentation.photos.main')
      : t('presentation.photos.numbered', { number: formatNumber(index + 1) });
  const movePhoto = (index: number, offset: number) => reordering.mutate(moveItem(photos, index, index + offset));

  async function confirmRemoval(photo: PresentationPhoto, title: string) {
    const confirmation = {
      title,
      message: t('presentation.photos.removeMessage'),
      confirmLabel: t('common.action.remove'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) removal.mutate(photo);
  }

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      {photos.length < maxPhotoCount && (
        <Button
          icon="add"
          variant={photos.length === 0 ? 'primary' : 'secondary'}
          label={t('presentation.photos.add')}
          isLoading={addition.isPending}
          className="grow"
          onPress={() => addition.mutate(presentation)}
        />
      )}
      {photos.length > 0 && (
        <Button label={t('common.action.done')} className="grow" onPress={() => navigation.goBack()} />
      )}
    </View>
  );

  return (
    <Screen header={<Header title={t('presentation.photos.title')} />} footer={footer}>
      {photos.length === 0 && !addition.isPending && (
        <EmptyState
          illustration={<PerformerIllustration className="h-36 w-64" />}
          title={t('presentation.photos.emptyTitle')}
          message={t('presentation.photos.emptyMessage')}
        />
      )}
      {photos.length > 0 && (
        <RowGroup>
          {photos.map((photo, index) => (
            <ListRow
              key={photo.id}
              title={getTitle(index)}
              subtitle={t(index < maxPhotoCount ? 'presentation.photos.focalPoint' : 'presentation.photos.unused')}
              leading={<CroppedPhoto photo={photo} width={72} height={90} />}
              action={
                <View className="flex-row items-center">
                  <View>
                    <IconButton
                      icon="chevron-up"
                      label={t('common.action.moveUp')}
                      disabled={index === 0}
                      onPress={() => movePhoto(index, -1)}
                    />
                    <IconButton
                      icon="chevron-down"
                      label={t('common.action.moveDown')}
                      disabled={index === photos.length - 1}
                      onPress={() => movePhoto(index, 1)}
                    />
                  </View>
                  <IconButton
                    icon="trash-outline"
                    color="textMuted"
                    label={t('presentation.removeRow', { name: getTitle(index) })}
                    onPress={() => confirmRemoval(photo, getTitle(index))}
                  />
                </View>
              }
              onPress={() => setOpenPhoto(photo)}
            />
          ))}
        </RowGroup>
      )}
      {addition.isPending && <SkeletonList rowCount={2} />}
      {openPhoto && <FocalPointSheet photo={openPhoto} onClose={() => setOpenPhoto(null)} />}
    </Screen>
  );
}
