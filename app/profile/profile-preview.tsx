import { useState } from 'react';
import { View } from 'react-native';

import { Badge, Text, ThemeScope } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { getDraftText } from '@/lib/profile/draft';
import { groupIntoRows, type PhotoSize } from '@/shared/photo-gallery';

import { PORTRAIT_RATIO, PORTRAIT_SIZE, ProfilePhoto } from './profile-photo';
import type { DraftEditor } from './use-profile-draft';

/** The draft, laid out as the public page is on a phone. */
export function ProfilePreview({ editor: { draft, getPhotoUri } }: { editor: DraftEditor }) {
  const { t } = useI18n();
  const { name, bio, skills } = getDraftText(draft);
  const [sizesById, setSizesById] = useState<Record<string, PhotoSize>>({});
  const [cover, ...galleryPhotos] = draft.photos.map((photo) => {
    const { width, height } = sizesById[photo.id] ?? PORTRAIT_SIZE;
    return { id: photo.id, uri: getPhotoUri(photo), width, height, aspectRatio: width / height };
  });
  const saveSize = (id: string, size: PhotoSize) => setSizesById((sizes) => ({ ...sizes, [id]: size }));
  return (
    <>
      <ThemeScope colorScheme="dark">
        <View className="overflow-hidden rounded-sheet bg-featured">
          {cover && (
            <ProfilePhoto
              uri={cover.uri}
              aspectRatio={Math.max(cover.aspectRatio, PORTRAIT_RATIO)}
              onLoad={({ source }) => saveSize(cover.id, source)}
            />
          )}
          <View className="items-start gap-4 px-5 py-6">
            <Text
              role="heading"
              variant="display"
              color={name ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
              className="max-w-full"
            >
              {name || t('profile.name')}
            </Text>
            <View className="h-[3px] w-12 bg-accent" />
            {!!bio && <Text className="max-w-full">{bio}</Text>}
            {skills.length > 0 && (
              <View className="max-w-full flex-row flex-wrap gap-2">
                {skills.map((skill) => (
                  <Badge key={skill} tone="accent" label={skill} />
                ))}
              </View>
            )}
          </View>
        </View>
      </ThemeScope>
      <View className="gap-2">
        {groupIntoRows(galleryPhotos).map((row, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {row.map(({ id, uri, aspectRatio }) => (
              // Widths in proportion to the ratios give a row one height. A single flex factor below 1 would not fill it.
              <View key={id} style={{ flex: row.length > 1 ? aspectRatio : 1 }}>
                <ProfilePhoto
                  uri={uri}
                  aspectRatio={aspectRatio}
                  className="rounded-xl"
                  onLoad={({ source }) => saveSize(id, source)}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}
