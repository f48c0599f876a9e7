import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { RatioFanIllustration } from '@/components/performer-illustration';
import { EmptyState, Icon, IconButton, LargeHeader, Screen, Text, TextField } from '@/components/ui';
import { listProjectSummaries } from '@/db/project-summaries';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { useNow } from '@/hooks/use-now';

import { NewProjectSheet, type NewProjectStep } from './new-project-sheet';
import { ProjectList } from './project-list';

function NoProjects({ onStartBlank }: { onStartBlank(): void }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  return (
    <Screen header={<LargeHeader title={t('common.tab.projects')} />}>
      <EmptyState
        illustration={<RatioFanIllustration />}
        title={t('projects.empty.title')}
        message={t('projects.empty.message')}
        action={{ label: t('projects.importBrief'), onPress: () => navigation.navigate('BriefImport', {}) }}
        secondaryAction={{ label: t('projects.startBlank'), onPress: onStartBlank }}
      />
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="lock-closed-outline" size={14} color="textMuted" />
        <Text variant="secondary" color="textMuted" className="shrink">
          {t('projects.empty.privacy')}
        </Text>
      </View>
    </Screen>
  );
}

export function ProjectsTab() {
  const { t } = useI18n();
  const now = useNow();
  const projects = useLocalQuery(['projectSummaries', now], (database) => listProjectSummaries(database, now), {
    isActive: useIsFocused(),
  });
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [newProjectStep, setNewProjectStep] = useState<NewProjectStep | null>(null);
  const closeSearch = useCallback(() => setSearchText(null), []);

  const titleBar = (
    <LargeHeader
      title={t('common.tab.projects')}
      trailing={
        <>
          <IconButton icon="search" label={t('projects.search')} onPress={() => setSearchText('')} />
          <IconButton
            icon="add"
            variant="primary"
            label={t('projects.newProject')}
            onPress={() => setNewProjectStep('source')}
          />
        </>
      }
    />
  );
  const searchBar = (
    <View className="px-4 pb-1">
      <TextField
        autoFocus
        isLabelHidden
        icon="search"
        label={t('projects.search')}
        placeholder={t('projects.search')}
        returnKeyType="search"
        onChangeText={setSearchText}
        trailing={<IconButton icon="close" label={t('common.action.close')} className="-me-2" onPress={closeSearch} />}
      />
    </View>
  );

  return (
    <>
      {projects.length === 0 ? (
        <NoProjects onStartBlank={() => setNewProjectStep('title')} />
      ) : (
        <Screen isScrollable={false} header={searchText === null ? titleBar : searchBar}>
          <ProjectList projects={projects} searchText={searchText ?? ''} now={now} onClearSearch={closeSearch} />
        </Screen>
      )}
      {newProjectStep && <NewProjectSheet step={newProjectStep} onStepChange={setNewProjectStep} />}
    </>
  );
}
