import { Asset } from 'expo-asset';

import { insertDraft } from '@/db/drafts';
import { takes, type Take } from '@/db/schema';
import { getProjectPath } from '@/lib/project/paths';
import type { CoreServices } from '@/services/core/types';

import { SAMPLE_CLIPS } from './sample-clips';
import type { SampleProject } from './sample-projects';

async function getAssetUri(assetReference: number): Promise<string> {
  const asset = await Asset.fromModule(assetReference).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Stores the sample clip as a take with an unedited draft. */
export async function insertSampleTake(
  { database, files }: CoreServices,
  projectId: string,
  { clip, label, kind, preferred }: SampleProject['takes'][number],
): Promise<Take> {
  const { video, thumbnail, ...measurements } = SAMPLE_CLIPS[clip];
  const filePath = getProjectPath(projectId, 'takes', `${clip}.mp4`);
  const thumbnailPath = getProjectPath(projectId, 'takes', `${clip}.jpg`);
  await files.importFile(await getAssetUri(video), filePath);
  await files.importFile(await getAssetUri(thumbnail), thumbnailPath);
  const sizeBytes = await files.getSizeBytes(files.getUri(filePath));
  const values = { projectId, label, kind, preferred, filePath, thumbnailPath, sizeBytes, ...measurements };
  const take = database.insert(takes).values(values).returning().get();
  insertDraft(database, take);
  return take;
}
