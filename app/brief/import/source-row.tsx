import { Image } from 'expo-image';
import { View } from 'react-native';

import { CARD_CLASS_NAME, Icon, IconButton, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { BriefSource } from '@/lib/recognition/types';

const TEXT_PREVIEW_LENGTH = 80;

interface SourceRowProps {
  source: BriefSource;
  index: number;
  onMoveUp(): void;
  onRemove(): void;
}

export function SourceRow({ source, index, onMoveUp, onRemove }: SourceRowProps) {
  const { t, formatNumber } = useI18n();
  const name = source.type === 'text' ? source.text.slice(0, TEXT_PREVIEW_LENGTH) : source.file.name;
  return (
    <View className={`${CARD_CLASS_NAME} flex-row items-center gap-3 py-2.5 pe-1.5 ps-3.5`}>
      <Text weight="bold" color="textMuted" isTabular>
        {formatNumber(index + 1)}
      </Text>
      <View className="h-[72px] w-14 items-center justify-center overflow-hidden rounded-lg border border-border bg-surfaceMuted">
        {source.type === 'image' ? (
          <Image
            source={source.file.uri}
            accessibilityLabel=""
            contentPosition="top left"
            style={{ width: '100%', height: '100%' }}
          />
        ) : (
          <Icon name={source.type === 'pdf' ? 'document-text-outline' : 'clipboard-outline'} size={24} />
        )}
      </View>
      <View className="flex-1 items-start">
        <Text weight="semibold" numberOfLines={2} className="max-w-full">
          {name}
        </Text>
      </View>
      <View className="flex-row">
        {index > 0 && (
          <IconButton icon="arrow-up" color="textMuted" label={t('common.action.moveUp')} onPress={onMoveUp} />
        )}
        <IconButton
          icon="close-circle-outline"
          color="textMuted"
          label={t('brief.edit.remove', { name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
