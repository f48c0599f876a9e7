import { useState } from 'react';
import { View } from 'react-native';

import { Badge, Text, ThemeScope } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { getDraftText } from '@/lib/profile/draft';

import { ProfilePhoto } from './profile-photo';
import type { DraftEditor } from './use-profile-draft';

/** A landscape photo takes a whole row, and so does a portrait without a neighbour. */
function GalleryPhoto({ uri }: { uri: string | undefined }) {
  const [isLandscape, setIsLandscape] = useState(false);
  return (
    <View className={isLandscape ? 'w-full p-1' : 'w-1/2 grow p-1'}>
      <ProfilePhoto
        uri={uri}
        className={isLandscape ? 'aspect-[8/5] rounded-xl' : 'rounded-xl'}
        onLoad={({ source }) => setIsLandscape(source.width > source.height)}
      />
    </View>
  );
}

/** The draft, laid out as the public page is on a phone. */
export function ProfilePreview({ editor: { draft, getPhotoUri } }: { editor: DraftEditor }) {
  const { t } = useI18n();
  const { name, bio, skills } = getDraftText(draft);
  const [cover, ...galleryPhotos] = draft.photos;
  return (
    <>
      <ThemeScope colorScheme="dark">
        <View className="overflow-hidden rounded-sheet bg-featured">
          {cover && <ProfilePhoto uri={getPhotoUri(cover)} />}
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
      <View className="-m-1 flex-row flex-wrap">
        {galleryPhotos.map((photo) => (
          <GalleryPhoto key={photo.id} uri={getPhotoUri(photo)} />
        ))}
      </View>
    </>
  );
}
