import { Thumbnail } from '@/components/thumbnail';
import { IconButton, ListRow, RowGroup, Section } from '@/components/ui';
import { listAttachments, type LabelledAttachment } from '@/db/attachments';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';

import { removeAttachment, toOutgoingAttachment } from './attachment-storage';
import { toWrappableName } from '@/lib/file-name/wrappable-name';

export const useAttachments = (projectId: string) =>
  useLocalQuery(['attachments', projectId], (database) => listAttachments(database, projectId));

export function AttachmentList({ attachments }: { attachments: LabelledAttachment[] }) {
  const { t, formatSize } = useI18n();
  const removal = useLocalMutation(removeAttachment);
  if (attachments.length === 0) return null;
  return (
    <Section title={t('presentation.attachment.title')}>
      <RowGroup>
        {attachments.map((attachment) => {
          const { name } = toOutgoingAttachment(attachment);
          return (
            <ListRow
              key={attachment.id}
              title={toWrappableName(name)}
              subtitle={formatSize(attachment.sizeBytes)}
              leading={
                <Thumbnail
                  path={attachment.kind === 'photo' ? attachment.path : null}
                  fallbackIcon="document-text-outline"
                  className="h-14 w-11 rounded-lg"
                />
              }
              action={
                <IconButton
                  icon="close"
                  color="textMuted"
                  label={t('presentation.removeRow', { name })}
                  onPress={() => removal.mutate(attachment)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function ProjectAttachments({ projectId }: { projectId: string }) {
  return <AttachmentList attachments={useAttachments(projectId)} />;
}
