import { useAddTake } from '@/app/takes';
import type { Take } from '@/db/schema';
import { useServices } from '@/hooks/use-services';

import {
  getPendingVideoPath,
  readPendingDetails,
  removePendingRecording,
  type PendingRecording,
} from './pending-recordings';

/** Returns a function that turns a pending recording into a take. After a rejection the recording is still pending. */
export function useSaveRecording(): (recording: PendingRecording) => Promise<Take> {
  const { files } = useServices();
  const addTake = useAddTake();
  return async (recording) => {
    const details = await readPendingDetails(files, recording);
    const sourceUri = files.getUri(getPendingVideoPath(recording));
    const take = await addTake({ projectId: recording.projectId, sourceUri, ...details });
    await removePendingRecording(files, recording);
    return take;
  };
}
