import { usePreventRemove } from '@react-navigation/native';

import { useRootNavigation } from '@/app/navigation/stack';
import { Button, Header, RowGroup, Screen } from '@/components/ui';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { isVideo } from '@/lib/check/submissions';

import { JobFileRow } from './job-file-row';
import { JobSummary } from './job-summary';
import type { JobState } from './use-export-job';

interface JobViewProps {
  state: JobState;
  /** The room that the export is made for, if any. */
  roomId?: string;
  onCancel(): void;
  onRetry(): void;
  onDismiss(): void;
}

function JobActions({ state, roomId, onCancel, onRetry, onDismiss }: JobViewProps) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const { projectId } = state.job;
  if (state.status === 'running') {
    return <Button variant="secondary" label={t('common.action.cancel')} onPress={onCancel} />;
  }
  if (state.status === 'stopped') {
    return (
      <>
        <Button label={t('common.action.retry')} onPress={onRetry} />
        <Button variant="secondary" label={t('exporting.job.changeSettings')} onPress={onDismiss} />
      </>
    );
  }
  const exportIds = state.finishedFiles.filter(isVideo).map((file) => file.id);
  return (
    <>
      {roomId ? (
        <Button
          label={t('exporting.check.addToRoom')}
          onPress={() => navigation.popTo('ChooseVideos', { roomId, exportIds })}
        />
      ) : (
        <Button label={t('exporting.check.open')} onPress={() => navigation.popTo('RequirementCheck', { projectId })} />
      )}
      <Button
        variant="secondary"
        label={t('exporting.job.viewExports')}
        onPress={() => navigation.popTo('Project', { projectId, screen: 'Exports' })}
      />
    </>
  );
}

/** The Export screen from the start of a job: its progress, then its result. */
export function JobView(props: JobViewProps) {
  const { status, files, finishedFiles } = props.state;
  const { t } = useI18n();
  const navigation = useRootNavigation();

  usePreventRemove(status === 'running', async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('exporting.job.leaveTitle'),
      message: t('exporting.job.keptFiles'),
      confirmLabel: t('exporting.job.stop'),
      cancelLabel: t('common.action.continue'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Screen header={<Header title={t('exporting.title')} />} footer={<JobActions {...props} />}>
      <JobSummary state={props.state} />
      <RowGroup>
        {files.map((file) => (
          <JobFileRow
            key={file.fileName}
            file={file}
            finishedFile={finishedFiles.find(({ fileName }) => fileName === file.fileName)}
            isRunning={status === 'running'}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
