import { View } from 'react-native';

import { Card, Header, Icon, Screen, Section, Text, ThemeScope, type IconName } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

const LOCAL_TOPICS = [
  { name: 'projects', icon: 'phone-portrait-outline' },
  { name: 'processing', icon: 'hardware-chip-outline' },
  { name: 'backups', icon: 'cloud-offline-outline' },
] as const;
const SENT_TOPICS = [
  { name: 'account', icon: 'person-circle-outline' },
  { name: 'hosting', icon: 'paper-plane-outline' },
  { name: 'dna', icon: 'color-palette-outline' },
  { name: 'mlKit', icon: 'scan-outline' },
] as const;

type TopicName = (typeof LOCAL_TOPICS | typeof SENT_TOPICS)[number]['name'];

function Topic({ name, icon }: { name: TopicName; icon: IconName }) {
  const { t } = useI18n();
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={22} color="accentText" />
      <View className="flex-1 items-start gap-0.5">
        <Text weight="semibold" className="max-w-full">
          {t(`settings.privacy.${name}.title`)}
        </Text>
        <Text variant="secondary" color="textMuted" className="max-w-full">
          {t(`settings.privacy.${name}.text`)}
        </Text>
      </View>
    </View>
  );
}

export function PrivacyScreen() {
  const { t } = useI18n();
  return (
    <Screen header={<Header title={t('settings.privacy.title')} />}>
      <ThemeScope colorScheme="dark" className="gap-4 rounded-sheet bg-featured p-4 py-5">
        <View className="self-center rounded-full bg-accent/10 p-2.5">
          <View className="rounded-full bg-accent p-3.5">
            <Icon name="shield-checkmark" size={28} color="onAccent" />
          </View>
        </View>
        <Text role="heading" variant="title" className="text-center">
          {t('settings.privacy.stays')}
        </Text>
        {LOCAL_TOPICS.map((topic) => (
          <Topic key={topic.name} {...topic} />
        ))}
      </ThemeScope>
      <Section title={t('settings.privacy.sent')}>
        <Card className="gap-4">
          {SENT_TOPICS.map((topic) => (
            <Topic key={topic.name} {...topic} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
