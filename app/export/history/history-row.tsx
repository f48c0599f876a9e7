import { View } from 'react-native';

import { formatExportDetails, getPicturePath } from '@/app/export/export-details';
import { RatioThumbnail } from '@/app/export/ratio-thumbnail';
import { toWrappableName } from '@/lib/file-name/wrappable-name';
import { Badge, Card, Icon, IconButton, mergeClassNames, Text, Touchable } from '@/components/ui';
import type { HistoryEntry } from '@/db/export-history';
import { useI18n } from '@/hooks/use-i18n';

interface HistoryRowProps {
  entry: HistoryEntry;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
  onShare(): void;
}

export function HistoryRow({ entry, isSelected, onPress, onLongPress, onShare }: HistoryRowProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { fileName, verdict } = entry;
  const details = formatExportDetails(entry, i18n);
  const date = i18n.formatDateTime(entry.createdAt);
  const verdictLabel = verdict && t(`exporting.history.verdict.${verdict}`);
  const isSelecting = isSelected !== undefined;
  return (
    <Card className={mergeClassNames('flex-row items-center gap-0 overflow-hidden p-0', isSelected && 'border-accent')}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        label={[fileName, details, date, verdictLabel].filter(Boolean).join(', ')}
        feedback="highlight"
        className="flex-1 flex-row items-center gap-2.5 py-2.5 ps-2.5"
        onPress={onPress}
        onLongPress={onLongPress}
      >
        <RatioThumbnail path={getPicturePath(entry)} aspectRatio={entry.width / entry.height} />
        <View className="flex-1 items-start">
          <Text weight="semibold">{details}</Text>
          <Text variant="secondary" className="max-w-full">
            {toWrappableName(fileName)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {date}
          </Text>
          {verdictLabel && (
            <Badge
              label={verdictLabel}
              tone={verdict === 'meets' ? 'success' : verdict === 'ratio' ? 'neutral' : 'danger'}
              className="mt-1 py-0.5"
            />
          )}
        </View>
        {isSelecting && (
          <View className="-ms-2.5 w-11 items-center">
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accentText' : 'textMuted'}
            />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <IconButton
          icon="share-outline"
          label={t('exporting.history.shareFile', { name: fileName })}
          onPress={onShare}
        />
      )}
    </Card>
  );
}
