import { View } from 'react-native';

import { HostingChecklist } from '@/app/account';
import { Icon, Section, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { RoomIllustration } from './room-illustration';

/** Explains rooms, and what hosting needs, to a user who cannot host yet. */
export function ShareIntro() {
  const { t } = useI18n();
  return (
    <View className="gap-3">
      <View className="items-center gap-2 px-3">
        <RoomIllustration />
        <Text role="heading" variant="title" className="pt-1 text-center">
          {t('rooms.intro.title')}
        </Text>
        <Text color="textMuted" className="text-center">
          {t('rooms.intro.message')}
        </Text>
      </View>
      <Section title={t('account.hosting.title')}>
        <HostingChecklist />
      </Section>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="lock-closed-outline" size={14} color="textMuted" />
        <Text variant="secondary" color="textMuted" className="shrink">
          {t('rooms.intro.privacy')}
        </Text>
      </View>
    </View>
  );
}
