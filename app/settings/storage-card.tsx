import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

const CATEGORY_CLASS_NAMES = { takes: 'bg-accent', exports: 'bg-info', other: 'bg-success' };

interface StorageCardProps {
  totalBytes: number;
  freeBytes: number;
  categories: { name: keyof typeof CATEGORY_CLASS_NAMES; sizeBytes: number }[];
}

export function StorageCard({ totalBytes, freeBytes, categories }: StorageCardProps) {
  const { t, formatSize } = useI18n();
  return (
    <Card>
      <View className="items-start">
        <Text variant="display" isTabular maxFontSizeMultiplier={1.2}>
          {formatSize(totalBytes)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('settings.storage.free', { size: formatSize(freeBytes) })}
        </Text>
      </View>
      <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-surfaceMuted">
        {categories.map(({ name, sizeBytes }) => (
          <View key={name} className={CATEGORY_CLASS_NAMES[name]} style={{ flexGrow: sizeBytes }} />
        ))}
      </View>
      {categories.map(({ name, sizeBytes }) => (
        <View key={name} className="flex-row items-center gap-2">
          <View className={`h-2 w-2 rounded-full ${CATEGORY_CLASS_NAMES[name]}`} />
          <Text className="flex-1">{t(`settings.storage.${name}`)}</Text>
          <Text color="textMuted" isTabular>
            {formatSize(sizeBytes)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
