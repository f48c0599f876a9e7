import { View } from 'react-native';

import { Thumbnail } from '@/components/thumbnail';
import { Badge, CARD_CLASS_NAME, Icon, mergeClassNames, Text, Touchable } from '@/components/ui';
import type { UploadableExport } from '@/db/uploadable-exports';
import { useI18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';
import { findVideoLimit } from '@/lib/rooms/upload-check';
import { formatTimecode } from '@/shared/format';

import { formatVideoTitle } from './video-title';

interface ExportChoiceProps {
  source: UploadableExport;
  isSelected: boolean;
  onPress(): void;
}

/** An export that exceeds a limit can be selected too, which shows how to make it fit. */
export function ExportChoice({ source, isSelected, onPress }: ExportChoiceProps) {
  const { t, formatSize, formatDateTime, formatFacts } = useI18n();
  const { isNarrow } = useWindowClass();
  const limit = findVideoLimit(source);
  const limitLabel = limit && t(`rooms.upload.${limit}`);
  const title = formatVideoTitle(source);
  const details = formatFacts([formatSize(source.sizeBytes), formatTimecode(source.durationMs)]);
  const origin = source.label === source.projectTitle ? formatDateTime(source.createdAt) : source.projectTitle;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={[title, origin, details, limitLabel].filter(Boolean).join(', ')}
      className={mergeClassNames(
        CARD_CLASS_NAME,
        'items-start gap-2 p-2.5 pe-3.5',
        isSelected ? 'border-accent' : 'border-border',
      )}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3 self-stretch">
        <Thumbnail path={source.thumbnailPath} className={isNarrow ? 'h-14 w-14' : 'h-[60px] w-[88px]'} />
        <View className="flex-1 items-start">
          <Text weight="semibold" className="max-w-full">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted" className="max-w-full">
            {origin}
          </Text>
          <Text variant="secondary" color="textMuted">
            {details}
          </Text>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
      </View>
      {limitLabel && <Badge label={limitLabel} icon="alert-circle-outline" tone="warning" />}
    </Touchable>
  );
}
