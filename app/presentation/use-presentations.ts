import { useLocales } from 'expo-localization';

import { useRootNavigation } from '@/app/navigation/stack';
import { findPresentation, listPresentations } from '@/db/presentations';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import type { Template } from '@/lib/presentation/options';
import type { Palette } from '@/shared/palette';

import { createPresentation } from './presentation-storage';

export const usePresentations = (projectId: string) =>
  useLocalQuery(['presentations', projectId], (database) => listPresentations(database, projectId));

/** Returns null once the presentation has been deleted. */
export const usePresentation = (presentationId: string) =>
  useLocalQuery(['presentation', presentationId], (database) => findPresentation(database, presentationId));

export const useRegionCode = () => useLocales()[0].regionCode ?? '';

/** Returns a function that creates a presentation from a template and opens it. */
export function usePresentationCreator(projectId: string, palette?: Palette): (template: Template) => void {
  const navigation = useRootNavigation();
  const regionCode = useRegionCode();
  const creation = useLocalMutation(
    ({ database }, template: Template) => createPresentation(database, { projectId, template, regionCode, palette }),
    { onSuccess: ({ id }) => navigation.navigate('PresentationBuilder', { presentationId: id }) },
  );
  return (template) => {
    if (!creation.isPending) creation.mutate(template);
  };
}
