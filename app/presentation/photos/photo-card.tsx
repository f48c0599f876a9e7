import { View } from 'react-native';

import { Badge, CARD_CLASS_NAME, Icon, IconButton, Touchable } from '@/components/ui';
import type { PresentationPhoto } from '@/db/schema';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';

import { CroppedPhoto } from './cropped-photo';

const PHOTO_ASPECT_RATIO = 4 / 5;
const BORDER_WIDTH = 1;

interface PhotoCardProps {
  photo: PresentationPhoto;
  index: number;
  width: number;
  isLast: boolean;
  /** True beyond the number of photos that the template shows. */
  isUnused: boolean;
  onPress(): void;
  onMove(toIndex: number): void;
  onRemove(): void;
}

export function PhotoCard({ photo, index, width, isLast, isUnused, onPress, onMove, onRemove }: PhotoCardProps) {
  const { t, formatNumber } = useI18n();
  const isMain = index === 0;
  const title = isMain
    ? t('presentation.photos.main')
    : t('presentation.photos.numbered', { number: formatNumber(index + 1) });
  const photoWidth = width - 2 * BORDER_WIDTH;

  async function confirmRemoval() {
    const confirmation = {
      title,
      message: t('presentation.photos.removeMessage'),
      confirmLabel: t('common.action.remove'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) onRemove();
  }

  return (
    <View className={`${CARD_CLASS_NAME} overflow-hidden`} style={{ width }}>
      <Touchable
        label={`${title}, ${t(isUnused ? 'presentation.photos.unused' : 'presentation.photos.focalPoint')}`}
        onPress={onPress}
      >
        <CroppedPhoto
          photo={photo}
          width={photoWidth}
          height={photoWidth / PHOTO_ASPECT_RATIO}
          className={isUnused ? 'opacity-40' : undefined}
        />
        <View className="absolute inset-0 items-start justify-between p-2">
          <View className="self-end rounded-full bg-scrim/50 p-1.5">
            <Icon name="crop-outline" size={16} color="onScrim" />
          </View>
          <Badge
            label={isUnused ? t('presentation.photos.unused') : title}
            tone={isMain ? 'accent' : 'neutral'}
            className="rounded-xl bg-surface"
          />
        </View>
      </Touchable>
      <View className="flex-row">
        <IconButton
          icon="chevron-back"
          label={t('common.action.moveUp')}
          disabled={isMain}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('common.action.moveDown')}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <View className="grow" />
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('presentation.removeRow', { name: title })}
          onPress={confirmRemoval}
        />
      </View>
    </View>
  );
}
