import { useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useRootNavigation } from '@/app/navigation/stack';
import { ProjectHeader } from '@/components/project-header';
import { Deferred, IconButton, ListRow, RowGroup, Screen, Section } from '@/components/ui';
import type { PresentationWithPhotos } from '@/db/presentations';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import type { Template } from '@/lib/presentation/options';

import { PresentationRow } from './presentation-row';
import { removePresentation } from './presentation-storage';
import { TemplateGallery } from './template-gallery';
import { usePresentationCreator, usePresentations } from './use-presentations';

export function PresentationTab({ projectId }: { projectId: string }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const presentations = usePresentations(projectId);
  const createPresentation = usePresentationCreator(projectId);
  const removal = useLocalMutation(removePresentation);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function selectTemplate(template: Template) {
    createPresentation(template);
    // The new presentation is listed at the top, where the user expects it on return.
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function confirmDeletion(presentation: PresentationWithPhotos) {
    const isConfirmed = await requestConfirmation({
      title: t('presentation.deleteTitle'),
      message: t('presentation.deleteMessage'),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(presentation);
  }

  return (
    <Screen scrollRef={scrollRef} header={<ProjectHeader projectId={projectId} />}>
      {presentations.length > 0 && (
        <Section title={t('presentation.yours')}>
          <RowGroup>
            {presentations.map((presentation) => (
              <PresentationRow
                key={presentation.id}
                presentation={presentation}
                action={
                  <IconButton
                    icon="trash-outline"
                    color="textMuted"
                    label={t('presentation.removeRow', { name: t(`presentation.template.${presentation.template}`) })}
                    onPress={() => confirmDeletion(presentation)}
                  />
                }
                onPress={() => navigation.navigate('PresentationBuilder', { presentationId: presentation.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title={t('dna.title')}
          subtitle={t('presentation.dnaHint')}
          onPress={() => navigation.navigate('CastingDna', { projectId })}
        />
      </RowGroup>
      <Deferred>
        <Section title={t('presentation.gallery')}>
          <TemplateGallery onSelect={selectTemplate} />
        </Section>
      </Deferred>
    </Screen>
  );
}
