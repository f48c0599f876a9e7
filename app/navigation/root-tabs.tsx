import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AllExportsTab } from '@/app/export';
import { ProjectsTab } from '@/app/projects';
import { ShareTab } from '@/app/rooms';
import { SettingsTab } from '@/app/settings';
import { useI18n } from '@/hooks/use-i18n';

import type { RootTabRoutes } from './routes';
import { createTabOptions, TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<RootTabRoutes>();

export function RootTabs() {
  const { t } = useI18n();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="Projects"
        component={ProjectsTab}
        options={createTabOptions(t('common.tab.projects'), 'albums-outline', 'albums')}
      />
      <Tabs.Screen
        name="AllExports"
        component={AllExportsTab}
        options={createTabOptions(t('common.tab.exports'), 'film-outline', 'film')}
      />
      <Tabs.Screen
        name="Share"
        component={ShareTab}
        options={createTabOptions(t('common.tab.share'), 'paper-plane-outline', 'paper-plane')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsTab}
        options={createTabOptions(t('common.tab.settings'), 'settings-outline', 'settings')}
      />
    </Tabs.Navigator>
  );
}
