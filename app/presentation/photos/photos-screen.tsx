import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { addPhotos, removePhoto } from '@/app/presentation/presentation-storage';
import { TemplatePicture } from '@/app/presentation/template-picture';
import { usePresentation } from '@/app/presentation/use-presentations';
import { Button, EmptyState, Header, IconButton, Screen, Skeleton } from '@/components/ui';
import { SCREEN_MARGIN } from '@/constants/design-tokens';
import { setPhotoOrder } from '@/db/presentations';
import type { PresentationPhoto } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { moveItem } from '@/lib/collections';
import { MAX_PHOTO_COUNTS } from '@/lib/presentation/options';

import { FocalPointSheet } from './focal-point-sheet';
import { PhotoCard } from './photo-card';

const CARD_GAP = 12;

export function PhotosScreen({ route, navigation }: ScreenProps<'PresentationPhotos'>) {
  const { t, formatNumber } = useI18n();
  const presentation = usePresentation(route.params.presentationId);
  const [openPhoto, setOpenPhoto] = useState<PresentationPhoto | null>(null);
  const windowWidth = useWindowDimensions().width;
  const photoAddition = useLocalMutation(addPhotos);
  const removal = useLocalMutation(removePhoto);
  const reordering = useLocalMutation(({ database }, photos: PresentationPhoto[]) => setPhotoOrder(database, photos));
  if (!presentation) return null;
  const { photos } = presentation;
  const maxPhotoCount = MAX_PHOTO_COUNTS[presentation.template];
  const hasPhotos = photos.length > 0;
  const cardWidth = Math.floor((windowWidth - 2 * SCREEN_MARGIN - CARD_GAP) / 2);
  const addButtonProps = { label: t('presentation.photos.add'), onPress: () => photoAddition.mutate(presentation) };
  const count = t('presentation.photos.count', {
    chosen: formatNumber(Math.min(photos.length, maxPhotoCount)),
    max: formatNumber(maxPhotoCount),
  });

  const addButton = hasPhotos && photos.length < maxPhotoCount && (
    <IconButton
      icon="add"
      variant="secondary"
      disabled={photoAddition.isPending}
      className="me-2"
      {...addButtonProps}
    />
  );
  const footer = hasPhotos ? (
    <Button label={t('common.action.done')} onPress={() => navigation.goBack()} />
  ) : (
    <Button icon="add" isLoading={photoAddition.isPending} {...addButtonProps} />
  );
  return (
    <Screen
      header={<Header title={t('presentation.photos.title')} status={count} trailing={addButton} />}
      footer={footer}
    >
      {hasPhotos || photoAddition.isPending ? (
        <View className="flex-row flex-wrap" style={{ gap: CARD_GAP }}>
          {photos.map((photo, index) => (
            <PhotoCard
              key={photo.id}
              photo={photo}
              index={index}
              width={cardWidth}
              isLast={index === photos.length - 1}
              isUnused={index >= maxPhotoCount}
              onPress={() => setOpenPhoto(photo)}
              onMove={(toIndex) => reordering.mutate(moveItem(photos, index, toIndex))}
              onRemove={() => removal.mutate(photo)}
            />
          ))}
          {photoAddition.isPending && (
            <View accessible role="progressbar" aria-label={t('common.loading')} style={{ width: cardWidth }}>
              <Skeleton className="aspect-[2/3] rounded-card" />
            </View>
          )}
        </View>
      ) : (
        <EmptyState
          illustration={
            <View className="w-40 -rotate-3 rounded border border-border">
              <TemplatePicture template={presentation.template} />
            </View>
          }
          title={t('presentation.photos.emptyTitle')}
          message={t('presentation.photos.emptyMessage')}
        />
      )}
      {openPhoto && <FocalPointSheet photo={openPhoto} onClose={() => setOpenPhoto(null)} />}
    </Screen>
  );
}
