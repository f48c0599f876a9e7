import { View } from 'react-native';

import { CARD_CLASS_NAME, Icon, mergeClassNames, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import type { PickerName } from './use-brief-import';

const SOURCE_OPTIONS = [
  { name: 'pdf', icon: 'document-text-outline' },
  { name: 'paste', icon: 'clipboard-outline' },
  { name: 'gallery', icon: 'images-outline' },
  { name: 'camera', icon: 'camera-outline' },
] as const;

export function SourceButtons({ onPick, onPaste }: { onPick(pickerName: PickerName): void; onPaste(): void }) {
  const { t } = useI18n();
  return (
    <View className="flex-row flex-wrap gap-3">
      {SOURCE_OPTIONS.map(({ name, icon }) => (
        <Touchable
          key={name}
          label={t(`brief.import.${name}`)}
          className={mergeClassNames(CARD_CLASS_NAME, 'grow basis-[45%] items-start gap-3 p-4')}
          onPress={() => (name === 'paste' ? onPaste() : onPick(name))}
        >
          <View className="h-11 w-11 items-center justify-center rounded-xl bg-accent/15">
            <Icon name={icon} size={22} color="accentText" />
          </View>
          <Text weight="semibold" className="max-w-full">
            {t(`brief.import.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
