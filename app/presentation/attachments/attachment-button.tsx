import { useState } from 'react';

import { PresentationRow } from '@/app/presentation/presentation-row';
import { usePresentations } from '@/app/presentation/use-presentations';
import { IconButton, ListRow, RowGroup, Section, Sheet, SkeletonList } from '@/components/ui';
import type { LabelledAttachment } from '@/db/attachments';
import type { PresentationWithPhotos } from '@/db/presentations';
import type { ChecklistItem } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';

import { AttachmentList, useAttachments } from './attachment-list';
import { attachPdf, attachPhoto, attachPresentation } from './attachment-storage';

interface AttachmentSheetProps {
  item: ChecklistItem;
  attachments: LabelledAttachment[];
  onClose(): void;
}

function AttachmentSheet({ item, attachments, onClose }: AttachmentSheetProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const presentations = usePresentations(item.projectId).filter(
    ({ id }) => !attachments.some(({ presentationId }) => presentationId === id),
  );
  const photoMutation = useLocalMutation(attachPhoto);
  const pdfMutation = useLocalMutation(attachPdf);
  const presentationMutation = useLocalMutation((services, presentation: PresentationWithPhotos) =>
    attachPresentation(services, item, presentation, i18n),
  );
  const isPending = photoMutation.isPending || pdfMutation.isPending || presentationMutation.isPending;
  return (
    <Sheet title={item.label} onClose={onClose}>
      <AttachmentList attachments={attachments} />
      {isPending && <SkeletonList rowCount={1} />}
      <RowGroup>
        <ListRow
          icon="image-outline"
          title={t('presentation.attachment.photo')}
          disabled={isPending}
          onPress={() => photoMutation.mutate(item)}
        />
        <ListRow
          icon="document-outline"
          title={t('presentation.attachment.pdf')}
          disabled={isPending}
          onPress={() => pdfMutation.mutate(item)}
        />
      </RowGroup>
      {presentations.length > 0 && (
        <Section title={t('presentation.yours')}>
          <RowGroup>
            {presentations.map((presentation) => (
              <PresentationRow
                key={presentation.id}
                presentation={presentation}
                disabled={isPending}
                onPress={() => presentationMutation.mutate(presentation)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}

export function ChecklistAttachmentButton({ item }: { item: ChecklistItem }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const attachments = useAttachments(item.projectId).filter(({ checklistItemId }) => checklistItemId === item.id);
  const hasAttachments = attachments.length > 0;
  return (
    <>
      <IconButton
        icon={hasAttachments ? 'document-attach' : 'attach'}
        color={hasAttachments ? 'accentText' : 'textMuted'}
        label={t('presentation.attachment.attachTo', { item: item.label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AttachmentSheet item={item} attachments={attachments} onClose={() => setIsOpen(false)} />}
    </>
  );
}
