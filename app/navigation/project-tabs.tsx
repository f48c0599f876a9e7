import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BriefTab } from '@/app/brief';
import { ProjectExportsTab } from '@/app/export';
import { PresentationTab } from '@/app/presentation';
import { RehearsalTab } from '@/app/rehearsal';
import { TakesTab } from '@/app/takes';
import { useI18n } from '@/hooks/use-i18n';

import type { ProjectTabRoutes, ScreenProps } from './routes';
import { createTabOptions, TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<ProjectTabRoutes>();

/** Project Home. Going back leaves the project from any tab. */
export function ProjectTabs({ route }: ScreenProps<'Project'>) {
  const { t } = useI18n();
  const { projectId } = route.params;
  return (
    <Tabs.Navigator key={projectId} backBehavior="none" tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="Brief"
        options={createTabOptions(t('common.tab.brief'), 'document-text-outline', 'document-text')}
      >
        {() => <BriefTab projectId={projectId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="Rehearse"
        options={createTabOptions(t('common.tab.rehearse'), 'chatbubbles-outline', 'chatbubbles')}
      >
        {() => <RehearsalTab projectId={projectId} />}
      </Tabs.Screen>
      <Tabs.Screen name="Takes" options={createTabOptions(t('common.tab.takes'), 'videocam-outline', 'videocam')}>
        {() => <TakesTab projectId={projectId} />}
      </Tabs.Screen>
      <Tabs.Screen name="Exports" options={createTabOptions(t('common.tab.exports'), 'film-outline', 'film')}>
        {() => <ProjectExportsTab projectId={projectId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="Presentation"
        options={createTabOptions(t('common.tab.presentation'), 'id-card-outline', 'id-card')}
      >
        {() => <PresentationTab projectId={projectId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
