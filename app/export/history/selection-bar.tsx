import { View } from 'react-native';

import { EmailHint } from '@/app/export/email-hint';
import type { ExportActions } from '@/app/export/use-export-actions';
import { Button, IconButton } from '@/components/ui';
import type { ExportedFile } from '@/db/schema';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useI18n } from '@/hooks/use-i18n';

interface SelectionBarProps {
  selectedFiles: ExportedFile[];
  actions: ExportActions;
  onClose(): void;
}

export function SelectionBar({ selectedFiles, actions, onClose }: SelectionBarProps) {
  const { t } = useI18n();
  const disabled = selectedFiles.length === 0;
  useHardwareBack(onClose);

  function shareSelection() {
    onClose();
    actions.checkAndShare(selectedFiles);
  }

  async function deleteSelection() {
    if (await actions.confirmDeletion(selectedFiles)) onClose();
  }

  return (
    <>
      <EmailHint exportedFiles={selectedFiles} />
      <View className="flex-row flex-wrap items-center gap-2">
        <IconButton
          icon="trash-outline"
          variant="danger"
          label={t('common.action.delete')}
          disabled={disabled}
          onPress={deleteSelection}
        />
        <IconButton
          icon="images-outline"
          variant="secondary"
          label={t('exporting.history.saveToGallery')}
          disabled={disabled}
          onPress={() => actions.saveToGallery(selectedFiles)}
        />
        <IconButton
          icon="folder-outline"
          variant="secondary"
          label={t('exporting.history.saveToDirectory')}
          disabled={disabled}
          onPress={() => actions.saveToDirectory(selectedFiles)}
        />
        <Button label={t('common.action.share')} disabled={disabled} className="grow px-3" onPress={shareSelection} />
      </View>
    </>
  );
}
