import type { Take } from '@/db/schema';
import { getMissingTakeKinds } from '@/db/missing-takes';
import { listTakes, setTakePreferred } from '@/db/takes';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import type { TakeKind } from '@/lib/requirements/requirements';

import { addTake, createTakeLabel, deleteTake, type NewTake } from './take-storage';

export const useTakes = (projectId: string) =>
  useLocalQuery(['takes', projectId], (database) => listTakes(database, projectId));

/** Returns a function that stores a video as a take. Its caller reports a rejection. */
export function useAddTake(): (newTake: NewTake) => Promise<Take> {
  const { t } = useI18n();
  return useLocalMutation((services, newTake: NewTake) => addTake(services, t, newTake), { showsErrorInline: true })
    .mutateAsync;
}

/** Returns a function that deletes a take with its files. Its caller reports a rejection. */
export function useDeleteTake(): (take: Take) => Promise<void> {
  return useLocalMutation(deleteTake, { showsErrorInline: true }).mutateAsync;
}

export function usePreferredToggle(): (take: Take) => void {
  return useLocalMutation(({ database }, take: Take) => setTakePreferred(database, take, !take.preferred)).mutate;
}

export function useNextTakeLabel(projectId: string, kind: TakeKind): string {
  return createTakeLabel(useTakes(projectId), kind, useI18n().t);
}

export const useMissingTakeKinds = (projectId: string) =>
  useLocalQuery(['missingTakeKinds', projectId], (database) => getMissingTakeKinds(database, projectId));
