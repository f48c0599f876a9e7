import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { Thumbnail } from '@/components/thumbnail';
import { CARD_CLASS_NAME, Icon, mergeClassNames, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { ProjectSummary } from '@/lib/project/project-list';

interface ProjectStorageRowProps {
  project: ProjectSummary & { sizeBytes: number };
  totalBytes: number;
}

/** A project with its share of the space that all projects use. */
export function ProjectStorageRow({ project, totalBytes }: ProjectStorageRowProps) {
  const { t, formatSize, formatFacts } = useI18n();
  const navigation = useRootNavigation();
  const { id: projectId, title, status, sizeBytes, thumbnailPath } = project;
  const details = [formatSize(sizeBytes), ...(status === 'archived' ? [t('projects.status.archived')] : [])];
  return (
    <Touchable
      label={[title, ...details].join(', ')}
      className={mergeClassNames(CARD_CLASS_NAME, 'flex-row items-center gap-3 p-2.5 pe-3.5')}
      onPress={() => navigation.navigate('Project', { projectId, screen: 'Takes' })}
    >
      <Thumbnail path={thumbnailPath} fallbackIcon="albums-outline" className="h-14 w-14" />
      <View className="flex-1 items-start">
        <Text weight="semibold" numberOfLines={2} className="max-w-full">
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" isTabular className="max-w-full">
          {formatFacts(details)}
        </Text>
        <View className="mt-1.5 w-full rounded-full bg-surfaceMuted">
          <View
            className="h-1 min-w-1 rounded-full bg-primary"
            style={{ width: `${(sizeBytes / totalBytes) * 100}%` }}
          />
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}
