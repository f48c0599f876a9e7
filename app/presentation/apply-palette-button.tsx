import { useState } from 'react';

import { useRootNavigation } from '@/app/navigation/stack';
import { Button, RowGroup, Sheet } from '@/components/ui';
import { updatePresentation } from '@/db/presentations';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { showToast } from '@/hooks/use-toast';
import type { Palette } from '@/shared/palette';

import { PresentationRow } from './presentation-row';
import { TemplateGallery } from './template-gallery';
import { usePresentationCreator, usePresentations } from './use-presentations';

export function ApplyPaletteButton({ projectId, palette }: { projectId: string; palette: Palette }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const presentations = usePresentations(projectId);
  const createPresentation = usePresentationCreator(projectId, palette);
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = () => setIsChoosing(false);
  const application = useLocalMutation(
    ({ database }, presentationId: string) => {
      updatePresentation(database, presentationId, { palette });
      return presentationId;
    },
    {
      onSuccess(presentationId) {
        closeSheet();
        const onPress = () => navigation.navigate('PresentationBuilder', { presentationId });
        showToast({ message: t('presentation.style.applied'), action: { label: t('presentation.preview'), onPress } });
      },
    },
  );
  const onlyPresentation = presentations.length === 1 ? presentations[0] : undefined;

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="color-palette-outline"
        label={t('presentation.style.apply')}
        onPress={() => (onlyPresentation ? application.mutate(onlyPresentation.id) : setIsChoosing(true))}
      />
      {isChoosing && presentations.length === 0 && (
        <Sheet title={t('presentation.gallery')} onClose={closeSheet}>
          <TemplateGallery
            onSelect={(template) => {
              closeSheet();
              createPresentation(template);
            }}
          />
        </Sheet>
      )}
      {isChoosing && presentations.length > 0 && (
        <Sheet title={t('presentation.yours')} onClose={closeSheet}>
          <RowGroup>
            {presentations.map((presentation) => (
              <PresentationRow
                key={presentation.id}
                presentation={presentation}
                onPress={() => application.mutate(presentation.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
