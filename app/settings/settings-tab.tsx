import Constants from 'expo-constants';
import { View } from 'react-native';

import { AccountRows } from '@/app/account';
import { useRootNavigation } from '@/app/navigation/stack';
import { DefaultVoiceRow } from '@/app/rehearsal';
import { Deferred, LargeHeader, ListRow, RowGroup, Screen, Section, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { LanguageRow } from './language-row';
import { PerformerCard } from './performer-card';
import { ThemePicker } from './theme-picker';

export function SettingsTab() {
  const { t } = useI18n();
  const { navigate } = useRootNavigation();
  return (
    <Screen header={<LargeHeader title={t('common.tab.settings')} />}>
      <PerformerCard />
      <AccountRows />
      <Section title={t('settings.section.appearance')}>
        <RowGroup>
          <ThemePicker />
          <LanguageRow />
        </RowGroup>
      </Section>
      <Deferred>
        <Section title={t('settings.section.phone')}>
          <RowGroup>
            <DefaultVoiceRow />
            <ListRow
              icon="chatbox-ellipses-outline"
              title={t('settings.models.title')}
              subtitle={t('settings.models.subtitle')}
              onPress={() => navigate('LanguageModels')}
            />
            <ListRow
              icon="pie-chart-outline"
              title={t('settings.storage.title')}
              onPress={() => navigate('LocalStorage')}
            />
            <ListRow
              icon="lock-open-outline"
              title={t('projects.restoreBackup')}
              onPress={() => navigate('BackupImport')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.section.about')}>
          <RowGroup>
            <ListRow
              icon="shield-checkmark-outline"
              title={t('settings.privacy.title')}
              onPress={() => navigate('Privacy')}
            />
            <ListRow
              icon="code-slash-outline"
              title={t('settings.licenses.title')}
              onPress={() => navigate('Licenses')}
            />
          </RowGroup>
        </Section>
        <View className="gap-1 px-4 py-3">
          <Text variant="secondary" weight="semibold" color="textMuted" className="text-center">
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
          <Text variant="secondary" color="textMuted" className="text-center">
            {t('settings.disclaimer')}
          </Text>
        </View>
      </Deferred>
    </Screen>
  );
}
