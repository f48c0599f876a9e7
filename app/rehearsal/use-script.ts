import { getRehearsalSettings, updateRehearsalSettings } from '@/db/rehearsals';
import { listScriptLines } from '@/db/script-lines';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import type { RehearsalSettings } from '@/lib/rehearsal/settings';

export const useScriptLines = (projectId: string) =>
  useLocalQuery(['rehearsal-lines', projectId], (database) => listScriptLines(database, projectId));

export const useRehearsalSettings = (projectId: string) =>
  useLocalQuery(['rehearsal-settings', projectId], (database) => getRehearsalSettings(database, projectId));

export const useSettingsUpdate = (projectId: string) =>
  useLocalMutation(({ database }, changes: Partial<RehearsalSettings>) =>
    updateRehearsalSettings(database, projectId, changes),
  ).mutate;
