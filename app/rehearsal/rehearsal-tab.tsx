import { useRootNavigation } from '@/app/navigation/stack';
import { ProjectHeader } from '@/components/project-header';
import { Button, Deferred, EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { RehearsalView } from './rehearsal-view';
import { SidesIllustration } from './sides-illustration';
import { useReader } from './use-reader';
import { useScriptLines } from './use-script';

export function RehearsalTab({ projectId }: { projectId: string }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const reader = useReader(projectId);
  const isEmpty = reader.lines.length === 0;
  const areAllLinesSkipped = useScriptLines(projectId).length > 0 && isEmpty;
  const editAction = {
    label: t('rehearsal.editor.title'),
    onPress: () => navigation.navigate('ScriptEditor', { projectId }),
  };
  const importAction = {
    label: t('brief.tab.addText'),
    onPress: () => navigation.navigate('BriefImport', { projectId }),
  };
  const recordButton = (
    <Button
      size="small"
      label={t('rehearsal.record')}
      className="me-2"
      onPress={() => navigation.navigate('Recorder', { projectId })}
    />
  );
  return (
    <Screen header={<ProjectHeader projectId={projectId} trailing={recordButton} />} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          illustration={<SidesIllustration />}
          title={t('rehearsal.empty.title')}
          message={t('rehearsal.empty.message')}
          action={{
            label: t('rehearsal.paste.title'),
            onPress: () => navigation.navigate('PasteSides', { projectId }),
          }}
          secondaryAction={areAllLinesSkipped ? editAction : importAction}
        />
      ) : (
        <Deferred>
          <RehearsalView projectId={projectId} reader={reader} />
        </Deferred>
      )}
    </Screen>
  );
}
