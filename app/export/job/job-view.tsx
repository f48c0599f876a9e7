import { usePreventRemove } from '@react-navigation/native';
import { View } from 'react-native';

import { ProgressRing } from '@/app/export/progress-ring';
import { useRootNavigation } from '@/app/navigation/stack';
import { Button, Header, Icon, RowGroup, Screen, Text } from '@/components/ui';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { isVideo } from '@/lib/check/submissions';
import { getJobFraction } from '@/lib/export-job/job-progress';

import { JobFileRow } from './job-file-row';
import type { JobState } from './use-export-job';

const RING_SIZE = 132;
const RING_COLORS = { running: 'accent', finished: 'success', stopped: 'warning' } as const;

function JobSummary({ state: { status, error, files, finishedFiles } }: { state: JobState }) {
  const { t, locale, formatError } = useI18n();
  const fraction = getJobFraction(files);
  const stopMessages = [error ? formatError(error) : '', finishedFiles.length > 0 ? t('exporting.job.keptFiles') : ''];
  const { title, message } = {
    running: { title: t('exporting.job.running'), message: t('exporting.job.keepOpen') },
    finished: {
      title: t('exporting.job.finished', { count: finishedFiles.length }),
      message: t('exporting.job.finishedMessage'),
    },
    stopped: { title: t('exporting.job.stopped'), message: stopMessages.join(' ').trim() },
  }[status];
  return (
    <View className="items-center gap-4 px-3 py-5">
      <ProgressRing size={RING_SIZE} fraction={fraction} color={RING_COLORS[status]}>
        {status === 'running' ? (
          <Text variant="title" isTabular maxFontSizeMultiplier={1.3}>
            {Math.min(fraction, 0.99).toLocaleString(locale, { style: 'percent' })}
          </Text>
        ) : (
          <Icon name={status === 'finished' ? 'checkmark' : 'alert'} size={56} color={RING_COLORS[status]} />
        )}
      </ProgressRing>
      <View role={error ? 'alert' : undefined} aria-live="polite" className="gap-1">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
    </View>
  );
}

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
