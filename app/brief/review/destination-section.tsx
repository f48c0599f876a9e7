import { useState } from 'react';

import { ListRow, RadioRow, RowGroup, Sheet } from '@/components/ui';
import { listProjects } from '@/db/projects';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';

const MAX_PROJECT_COUNT = 20;

interface DestinationSectionProps {
  /** Undefined stands for a new project. */
  projectId: string | undefined;
  onChange(projectId: string | undefined): void;
}

/** Lets sides or an update that arrive from another app join one of the recent projects. */
export function DestinationSection({ projectId, onChange }: DestinationSectionProps) {
  const { t } = useI18n();
  const [isChoosing, setIsChoosing] = useState(false);
  const recentProjects = useLocalQuery(['recentProjects'], (database) =>
    listProjects(database)
      .filter(({ archivedAt }) => archivedAt === null)
      .sort((first, second) => second.updatedAt.getTime() - first.updatedAt.getTime())
      .slice(0, MAX_PROJECT_COUNT),
  );
  if (recentProjects.length === 0) return null;

  const options = [{ id: undefined, title: t('projects.newProject') }, ...recentProjects];
  return (
    <>
      <RowGroup>
        <ListRow
          icon="albums-outline"
          title={t('brief.review.saveTo')}
          subtitle={options.find(({ id }) => id === projectId)?.title}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {isChoosing && (
        <Sheet title={t('brief.review.saveTo')} onClose={() => setIsChoosing(false)}>
          <RowGroup>
            {options.map(({ id, title }) => (
              <RadioRow
                key={id ?? 'new'}
                title={title}
                isSelected={id === projectId}
                onPress={() => {
                  onChange(id);
                  setIsChoosing(false);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
