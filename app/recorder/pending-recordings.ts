import { z } from 'zod';

import { TAKE_KINDS } from '@/lib/requirements/requirements';
import type { FileStore } from '@/services/core/file-store';

/** Holds finished recordings until they are takes. Start-up's clean-up does not touch it. */
const PENDING_DIRECTORY = 'recordings';
const VIDEO_PATH_PATTERN = /^recordings\/([^/]+)\/([^/]+)\/video\.mp4$/;

const detailsSchema = z.object({
  kind: z.enum(TAKE_KINDS).optional(),
  micPeakDb: z.number().optional(),
  cueTimes: z.array(z.object({ scriptLineId: z.string(), atMs: z.number() })).optional(),
});
export type RecordingDetails = z.infer<typeof detailsSchema>;

/** The path alone identifies the project, so a recording survives the loss of its details. */
export interface PendingRecording {
  projectId: string;
  recordingId: string;
}

const getDirectory = ({ projectId, recordingId }: PendingRecording) =>
  `${PENDING_DIRECTORY}/${projectId}/${recordingId}`;
const getDetailsPath = (recording: PendingRecording) => `${getDirectory(recording)}/details.json`;
export const getPendingVideoPath = (recording: PendingRecording) => `${getDirectory(recording)}/video.mp4`;

export function writePendingDetails(files: FileStore, recording: PendingRecording, details: RecordingDetails) {
  return files.writeBytes(getDetailsPath(recording), new TextEncoder().encode(JSON.stringify(details)));
}

/** Returns no details when the file is missing or damaged. */
export async function readPendingDetails(files: FileStore, recording: PendingRecording): Promise<RecordingDetails> {
  try {
    const bytes = await files.readBytes(files.getUri(getDetailsPath(recording)));
    return detailsSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return {};
  }
}

export async function listPendingRecordings(files: FileStore): Promise<PendingRecording[]> {
  return (await files.list(PENDING_DIRECTORY)).flatMap(({ path }) => {
    const [, projectId, recordingId] = VIDEO_PATH_PATTERN.exec(path) ?? [];
    return projectId && recordingId ? { projectId, recordingId } : [];
  });
}

export const removePendingRecording = (files: FileStore, recording: PendingRecording) =>
  files.remove(getDirectory(recording));
