import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ActionSheet, Icon, Section, Text, Touchable, type SheetAction } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';
import { movePhoto, type DraftPhoto } from '@/lib/profile/draft';
import { PROFILE_LIMITS } from '@/shared/cloud-limits';

import { ProfilePhoto } from './profile-photo';
import type { DraftEditor } from './use-profile-draft';

function AddPhotosTile({ editor: { addPhotos, isAddingPhotos } }: { editor: DraftEditor }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    // It fills the rest of the row, and takes a row of its own where its label needs more than one column.
    <View className="min-w-[120px] grow basis-1/3 p-1">
      <Touchable
        label={t('profile.photos.add')}
        aria-busy={isAddingPhotos}
        disabled={isAddingPhotos}
        className="min-h-28 grow items-center justify-center gap-2 rounded-xl border border-dashed border-accent bg-accent/10 p-2"
        onPress={addPhotos}
      >
        {isAddingPhotos ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Icon name="images-outline" size={26} color="accentText" />
        )}
        <Text
          variant="secondary"
          weight="semibold"
          color="accentText"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {t('profile.photos.add')}
        </Text>
      </Touchable>
    </View>
  );
}

export function PhotoGrid({ editor }: { editor: DraftEditor }) {
  const { t } = useI18n();
  const { photos } = editor.draft;
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedPhoto = photos[selectedIndex];
  const getLabel = (index: number) => t('profile.photos.label', { number: index + 1, total: photos.length });

  function listActions(photo: DraftPhoto, index: number): SheetAction[] {
    const moves = [
      { title: t('profile.photos.makeCover'), icon: 'star-outline', toIndex: 0 },
      { title: t('profile.photos.moveEarlier'), icon: 'arrow-back', toIndex: index - 1 },
      { title: t('profile.photos.moveLater'), icon: 'arrow-forward', toIndex: index + 1 },
    ] as const;
    const moveActions = moves
      .filter(({ toIndex }) => toIndex !== index && toIndex in photos)
      .map(({ title, icon, toIndex }) => ({
        title,
        icon,
        onPress: () => editor.updateDraft({ photos: movePhoto(photos, index, toIndex) }),
      }));
    const removePhoto = () => editor.removePhoto(photo);
    return [
      ...moveActions,
      { title: t('common.action.remove'), icon: 'trash-outline', isDestructive: true, onPress: removePhoto },
    ];
  }

  return (
    <Section title={t('profile.photos.title', { number: photos.length, total: PROFILE_LIMITS.maxPhotoCount })}>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.id} className="w-1/3 p-1">
            <Touchable
              label={getLabel(index)}
              accessibilityHint={index === 0 ? t('profile.photos.cover') : undefined}
              onPress={() => setSelectedIndex(index)}
            >
              <ProfilePhoto uri={editor.getPhotoUri(photo)} className="rounded-xl">
                {index === 0 && (
                  <View className="absolute inset-x-0 bottom-0 bg-scrim/60 px-1 py-1">
                    <Text
                      variant="caption"
                      weight="semibold"
                      color="onScrim"
                      maxFontSizeMultiplier={1.4}
                      className="text-center"
                    >
                      {t('profile.photos.cover')}
                    </Text>
                  </View>
                )}
              </ProfilePhoto>
            </Touchable>
          </View>
        ))}
        {photos.length < PROFILE_LIMITS.maxPhotoCount && <AddPhotosTile editor={editor} />}
      </View>
      {photos.length > 0 && (
        <Text variant="secondary" color="textMuted" className="self-start">
          {t('profile.photos.hint')}
        </Text>
      )}
      {selectedPhoto && (
        <ActionSheet
          title={getLabel(selectedIndex)}
          actions={listActions(selectedPhoto, selectedIndex)}
          onClose={() => setSelectedIndex(-1)}
        />
      )}
    </Section>
  );
}
