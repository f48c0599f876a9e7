import { RowGroup, SwitchRow } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { RoomSettings } from '@/shared/api/rooms';

export type RoomPermissions = Pick<RoomSettings, 'notesEnabled' | 'downloadEnabled'>;

interface PermissionRowsProps {
  permissions: RoomPermissions;
  onChange(changes: Partial<RoomPermissions>): void;
}

/** What a room's recipients may do. */
export function PermissionRows({ permissions, onChange }: PermissionRowsProps) {
  const { t } = useI18n();
  return (
    <RowGroup>
      <SwitchRow
        icon="chatbox-ellipses-outline"
        title={t('rooms.allowNotes')}
        subtitle={t('rooms.allowNotesHint')}
        value={permissions.notesEnabled}
        onChange={(notesEnabled) => onChange({ notesEnabled })}
      />
      <SwitchRow
        icon="download-outline"
        title={t('rooms.allowDownload')}
        subtitle={t('rooms.allowDownloadHint')}
        value={permissions.downloadEnabled}
        onChange={(downloadEnabled) => onChange({ downloadEnabled })}
      />
    </RowGroup>
  );
}
