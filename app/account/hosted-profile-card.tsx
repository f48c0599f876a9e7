import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { PerformerIllustration } from '@/components/performer-illustration';
import { CARD_CLASS_NAME, Icon, ListRow, Touchable } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';

const PLACEHOLDER_PALETTES = ['sand', 'blue', 'sage'] as const;

/** Opens the hosted profile. It shows the profile's first photos, or drawings while it has none. */
export function HostedProfileCard() {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const query = useApiQuery('getProfile', {});
  const photos = query.data?.profile?.photos.slice(0, PLACEHOLDER_PALETTES.length) ?? [];
  const title = t('account.hostedProfile');
  const subtitle = t('account.hostedProfileHint');
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      className={`${CARD_CLASS_NAME} overflow-hidden`}
      onPress={() => navigation.navigate('HostedProfile')}
    >
      <View aria-hidden className="h-32 flex-row gap-0.5 bg-surfaceMuted">
        {photos.map(({ id, url }) => (
          <View key={id} className="flex-1">
            {/* No disk cache, so that no copy outlasts the account. */}
            <Image
              accessibilityLabel=""
              source={url}
              cachePolicy="memory"
              contentPosition={{ top: '25%', left: '50%' }}
              style={StyleSheet.absoluteFill}
            />
          </View>
        ))}
        {!query.isLoading &&
          photos.length === 0 &&
          PLACEHOLDER_PALETTES.map((palette) => (
            <PerformerIllustration key={palette} palette={palette} className="flex-1 rounded-none" />
          ))}
      </View>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
      />
    </Touchable>
  );
}
