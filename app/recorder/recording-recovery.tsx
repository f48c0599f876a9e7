import { useEffect, useEffectEvent } from 'react';

import { findProject } from '@/db/projects';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';

import { listPendingRecordings, removePendingRecording, type PendingRecording } from './pending-recordings';
import { useSaveRecording } from './use-save-recording';

/** At start-up, turns each finished recording that has no row into a take. */
export function RecordingRecovery() {
  const { t, formatError } = useI18n();
  const { database, files } = useServices();
  const saveRecording = useSaveRecording();

  async function recoverRecording(recording: PendingRecording): Promise<void> {
    if (!findProject(database, recording.projectId)) return removePendingRecording(files, recording);
    try {
      const { label } = await saveRecording(recording);
      showToast({ message: t('recorder.recovery.recovered', { label }), tone: 'success' });
    } catch (error) {
      const shouldDiscard = await requestConfirmation({
        title: t('recorder.recovery.failedTitle'),
        message: formatError(error),
        confirmLabel: t('common.action.discard'),
        cancelLabel: t('recorder.recovery.later'),
        isDestructive: true,
      });
      if (shouldDiscard) await removePendingRecording(files, recording);
    }
  }

  const recoverRecordings = useEffectEvent(async () => {
    for (const recording of await listPendingRecordings(files)) await recoverRecording(recording);
  });

  useEffect(() => {
    recoverRecordings().catch(console.warn);
  }, []);

  return null;
}
