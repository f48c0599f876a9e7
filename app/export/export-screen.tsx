import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { RatioFanIllustration } from '@/components/performer-illustration';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { JobView } from './job/job-view';
import { useExportJob } from './job/use-export-job';
import { SetupView } from './setup/setup-view';
import type { OpenSheet } from './setup/setup-sheets';
import { useExportForm } from './setup/use-export-form';

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { projectId, roomCopy, sheet, requiredFileId } = route.params;
  const { t } = useI18n();
  const form = useExportForm(route.params);
  const job = useExportJob();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(sheet ? { name: sheet, requiredFileId } : null);

  if (job.state) {
    return (
      <JobView
        state={job.state}
        roomId={roomCopy?.roomId}
        onCancel={job.cancel}
        onRetry={job.retry}
        onDismiss={job.dismiss}
      />
    );
  }

  if (form.setup.drafts.length === 0 && form.setup.corruptDrafts.length === 0) {
    const openTakes = () => navigation.popTo('Project', { projectId, screen: 'Takes' });
    return (
      <Screen header={<Header title={t('exporting.title')} />}>
        <EmptyState
          illustration={<RatioFanIllustration />}
          title={t('exporting.noTakes.title')}
          message={t('exporting.noTakes.message')}
          action={{ label: t('exporting.noTakes.action'), onPress: openTakes }}
        />
      </Screen>
    );
  }

  return (
    <SetupView
      form={form}
      openSheet={openSheet}
      onOpenSheetChange={setOpenSheet}
      onStart={() => job.start(form.createCurrentJob())}
    />
  );
}
