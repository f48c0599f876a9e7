import { Button, IconButton } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { showToast } from '@/hooks/use-toast';
import type { OutgoingFile } from '@/services/sharing/types';

interface PdfButtonProps {
  /** Undefined disables the button. */
  file: OutgoingFile | undefined;
}

export function SharePdfButton({ file }: PdfButtonProps) {
  const { t } = useI18n();
  const share = useLocalMutation(({ sharing }, sharedFile: OutgoingFile) => sharing.shareFiles([sharedFile]));
  return (
    <IconButton
      icon="share-outline"
      label={t('common.action.share')}
      disabled={!file || share.isPending}
      onPress={() => file && share.mutate(file)}
    />
  );
}

export function SavePdfButton({ file }: PdfButtonProps) {
  const { t } = useI18n();
  const save = useLocalMutation(({ sharing }, savedFile: OutgoingFile) => sharing.saveToDirectory([savedFile]), {
    onSuccess: () => showToast({ message: t('presentation.saved') }),
  });
  return (
    <Button
      label={t('presentation.savePdf')}
      disabled={!file}
      isLoading={save.isPending}
      onPress={() => file && save.mutate(file)}
    />
  );
}
